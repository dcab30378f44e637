import { useFocusEffect, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';

import { isMethodId } from '@/domain/catalogue';
import type { AccessMethod, MethodId } from '@/domain/catalogue-types';
import { rankMethods } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import { useAppState } from '@/state/hooks/use-app-store';

import { GroundCalculator } from './GroundCalculator';

type GroundParams = { methodId?: string };

/** With no job, the calculator opens on a case in which pads matter. */
const CALCULATOR_DEFAULTS = { methodId: 'tower_narrow', surfaceId: 'turf' } as const;

function getDefaultMethodId(record: JobRecord | null, methods: readonly AccessMethod[]): MethodId {
  const jobMethodId =
    record && (record.job.chosenMethodId ?? rankMethods({ ...record, methods })[0]?.methodId);
  return jobMethodId ?? CALCULATOR_DEFAULTS.methodId;
}

export function GroundScreen(): ReactNode {
  const { methodId: linkedMethodId } = useLocalSearchParams<GroundParams>();
  const navigation = useNavigation<NavigationProp<{ ground: GroundParams }>>();
  const isFocused = useIsFocused();
  const record = useAppState((state) => state.activeRecord);
  const methods = useAppState((state) => state.methods);

  // A tab keeps its parameters. Clear them, so that the next visit opens on the chosen method.
  useFocusEffect(
    useCallback(() => () => navigation.setParams({ methodId: undefined }), [navigation]),
  );

  // Each visit opens with the job's stored values, so that an unapplied input never looks saved.
  if (record && !isFocused) return null;

  const methodId = isMethodId(linkedMethodId)
    ? linkedMethodId
    : getDefaultMethodId(record, methods);
  const surfaceId = record?.job.surfaceId ?? CALCULATOR_DEFAULTS.surfaceId;

  return (
    <GroundCalculator
      // Excludes `methodId` and `surfaceId`: Apply can change both, and its result must stay.
      key={[record?.job.id, linkedMethodId].join()}
      record={record}
      initialMethodId={methodId}
      initialSurfaceId={surfaceId}
    />
  );
}
