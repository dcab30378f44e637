import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GO_UTILISATION_PCT, MAX_UTILISATION_PCT } from '@/domain/ground-bearing';
import type { Flag } from '@/domain/verdict-types';

const FULL_SCALE_PCT = 120;

const BANDS: { flag: Flag; start_pct: number; end_pct: number; className: string }[] = [
  { flag: 'Go', start_pct: 0, end_pct: GO_UTILISATION_PCT, className: 'bg-goFill' },
  {
    flag: 'Check',
    start_pct: GO_UTILISATION_PCT,
    end_pct: MAX_UTILISATION_PCT,
    className: 'bg-checkFill',
  },
  {
    flag: 'NotSuitable',
    start_pct: MAX_UTILISATION_PCT,
    end_pct: FULL_SCALE_PCT,
    className: 'bg-dangerFill',
  },
];

function convertToWidth(utilisation_pct: number): DimensionValue {
  return `${(Math.min(utilisation_pct, FULL_SCALE_PCT) / FULL_SCALE_PCT) * 100}%`;
}

interface UtilisationGaugeProps {
  utilisation_pct: number;
  /** The band that contains `utilisation_pct`. */
  result: Flag;
}

export function UtilisationGauge({ utilisation_pct, result }: UtilisationGaugeProps): ReactNode {
  return (
    <View aria-hidden className="mt-1 flex-row">
      {BANDS.map(({ flag, start_pct, end_pct, className }) => (
        <View key={flag} className="gap-2" style={{ width: convertToWidth(end_pct - start_pct) }}>
          <View
            className={clsx('mr-0.5 h-2 rounded-full', className, flag !== result && 'opacity-40')}
          />
          <Text
            variant="mono"
            tone="muted"
            allowFontScaling={false}
            className={clsx(start_pct > 0 && '-ml-2.5')}
          >
            {start_pct}
          </Text>
        </View>
      ))}
      <View
        className="absolute -top-1.5 -ml-2.5 size-5 rounded-full border-[3px] border-card bg-primary"
        style={{ left: convertToWidth(utilisation_pct) }}
      />
    </View>
  );
}
