import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FindingList } from '@/components/FindingList';
import { FLAG_STYLES } from '@/components/flag-styles';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { UnknownRoute } from '@/components/UnknownRoute';
import { getMethod } from '@/domain/catalogue';
import { formatDecimal, formatExactMetres } from '@/domain/format';
import { listInstructions } from '@/domain/instructions';
import { rankMethods } from '@/domain/ranking';
import { useAppState } from '@/state/hooks/use-app-store';

import { FigureSource } from './FigureSource';
import { InstructionList } from './InstructionList';
import { MethodActions } from './MethodActions';
import { MethodDrawing } from './MethodDrawing';
import { MethodFigures } from './MethodFigures';
import { Sheet } from './Sheet';

export function MethodDetailScreen(): ReactNode {
  const { methodId } = useLocalSearchParams<{ methodId: string }>();
  const record = useAppState((state) => state.activeRecord);
  const methods = useAppState((state) => state.methods);

  const verdicts = record ? rankMethods({ ...record, methods }) : [];
  const verdict = verdicts.find((candidate) => candidate.methodId === methodId);
  if (!record || !verdict) return <UnknownRoute />;

  const { job } = record;
  const method = getMethod(methods, verdict.methodId);
  const range = `${formatDecimal(method.minHeight_m, 1)} to ${formatExactMetres(method.maxHeight_m)}`;

  return (
    <Sheet
      title={method.name}
      footer={<MethodActions record={record} method={method} flag={verdict.flag} />}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Pill {...FLAG_STYLES[verdict.flag]} />
        <Text variant="small" tone="muted">
          Ranked {verdicts.indexOf(verdict) + 1} of {verdicts.length} · {range}
        </Text>
      </View>
      <FindingList findings={verdict.findings} />
      <MethodDrawing method={method} job={job} />
      <MethodFigures method={method} record={record} />
      <DeferredContent>
        <FigureSource method={method} />
        <InstructionList instructions={listInstructions(method, job)} />
      </DeferredContent>
    </Sheet>
  );
}
