import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FindingList } from '@/components/FindingList';
import { FLAG_STYLES } from '@/components/flag-styles';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Pill } from '@/components/ui/Pill';
import { TABULAR_FIGURES, Text } from '@/components/ui/Text';
import {
  formatDecimal,
  formatPressure,
  formatTonnes,
  formatUtilisation,
  joinParts,
} from '@/domain/format';
import { FLAG_LABELS } from '@/domain/labels';
import type { GroundAssessment } from '@/domain/verdict-types';

import { UtilisationGauge } from './UtilisationGauge';

function GroundVerdict({ ground }: { ground: GroundAssessment }): ReactNode {
  const flagStyle = FLAG_STYLES[ground.flag];
  const { utilisation_pct } = ground.bearing;
  return (
    <>
      <View
        accessible
        testID="ground-verdict"
        className="flex-row flex-wrap items-center justify-between gap-x-2"
      >
        <Text variant="display" tone={flagStyle.tone} style={TABULAR_FIGURES}>
          {formatUtilisation(utilisation_pct)}
        </Text>
        <Pill {...flagStyle} />
      </View>
      <UtilisationGauge utilisation_pct={utilisation_pct} result={ground.bearing.result} />
      <FindingList findings={ground.findings} />
    </>
  );
}

interface GroundResultProps {
  ground: GroundAssessment;
  /** false: only the figures that do not depend on the pad are shown. */
  hasValidPad: boolean;
}

export function GroundResult({ ground, hasValidPad }: GroundResultProps): ReactNode {
  const { bearing } = ground;
  const { peakLoad_t, peakUtilisation_pct } = bearing;
  return (
    <Card className="px-3.5 pb-1 pt-3.5">
      <View className="gap-1 pb-2.5">
        <Text variant="caption" tone="muted">
          Utilisation
        </Text>
        {hasValidPad ? (
          <GroundVerdict ground={ground} />
        ) : (
          <Text tone="body">Enter a pad size to see the result.</Text>
        )}
      </View>
      <FigureRow
        label="Leg load"
        value={`${formatDecimal(bearing.legLoad_kN, 2)} kN · ${formatTonnes(bearing.legLoad_t)}`}
      />
      {hasValidPad && (
        <FigureRow label="Contact pressure" value={formatPressure(bearing.pressure_tm2)} />
      )}
      <FigureRow label="Allowable pressure" value={formatPressure(bearing.allowable_tm2)} />
      {peakLoad_t !== null && peakUtilisation_pct !== null && (
        <FigureRow
          label="Worst wheel"
          value={joinParts([
            formatTonnes(peakLoad_t),
            hasValidPad && formatUtilisation(peakUtilisation_pct),
          ])}
        />
      )}
      {hasValidPad && bearing.result !== ground.flag && (
        <FigureRow label="Pad result alone" value={FLAG_LABELS[bearing.result]} />
      )}
      <FigureRow label="Minimum pad" value={`${bearing.minPad_mm} mm`} />
    </Card>
  );
}
