import { useState, type ReactNode } from 'react';

import { FLAG_STYLES } from '@/components/flag-styles';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTabDiscardGuard } from '@/components/ui/TabDiscardGuard';
import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { assessGround, getAllowablePressure } from '@/domain/ground-rules';
import { parsePadInput } from '@/domain/measurement-input';
import { findLatestForMethod } from '@/domain/method-records';
import { suggestPad } from '@/domain/pad-choice';
import type { JobRecord } from '@/domain/record-types';
import { useAppState } from '@/state/hooks/use-app-store';

import { ApplyFooter } from './ApplyFooter';
import { GroundResult } from './GroundResult';
import { GroundSelectors } from './GroundSelectors';
import { PadCard } from './PadCard';
import { UnsuitableMethodNotice } from './UnsuitableMethodNotice';

interface GroundCalculatorProps {
  /** null: there is no job to apply the result to. */
  record: JobRecord | null;
  initialMethodId: MethodId;
  initialSurfaceId: string;
}

export function GroundCalculator({
  record,
  initialMethodId,
  initialSurfaceId,
}: GroundCalculatorProps): ReactNode {
  const methods = useAppState((state) => state.methods);
  const [selection, setSelection] = useState({
    methodId: initialMethodId,
    surfaceId: initialSurfaceId,
  });
  const [editedPadText, setEditedPadText] = useState<string | null>(null);

  const { methodId, surfaceId } = selection;
  const method = getMethod(methods, methodId);
  const allowable_tm2 = getAllowablePressure({ surfaceId, hazards: record?.job.hazards ?? [] });
  const savedPad_mm = findLatestForMethod(record?.groundChecks ?? [], methodId)?.chosenPad_mm;
  const initialPad_mm = savedPad_mm ?? suggestPad(method, allowable_tm2);
  const padText = editedPadText ?? String(initialPad_mm);
  const pad = parsePadInput(padText);
  const ground = assessGround({ method, allowable_tm2, chosenPad_mm: pad.ok ? pad.value : null });

  const isEditable = record !== null && record.job.status !== 'Tagged';
  const isPadChanged = !pad.ok || pad.value !== initialPad_mm;
  useTabDiscardGuard(isEditable && (isPadChanged || surfaceId !== record.job.surfaceId));

  return (
    <Screen
      header={
        <ScreenHeader title="Ground">
          {/* The keyboard, or a small screen, hides the full result. */}
          {pad.ok && <Pill {...FLAG_STYLES[ground.flag]} />}
        </ScreenHeader>
      }
      footer={
        <ApplyFooter
          job={record?.job ?? null}
          method={method}
          surfaceId={surfaceId}
          ground={pad.ok ? ground : null}
        />
      }
    >
      <GroundSelectors
        selection={selection}
        allowable_tm2={allowable_tm2}
        onChange={(nextSelection) => {
          setSelection(nextSelection);
          if (nextSelection.methodId !== methodId) setEditedPadText(null);
        }}
      />
      {record && <UnsuitableMethodNotice record={record} method={method} />}
      <PadCard
        text={padText}
        pad={pad}
        recommendedPad_mm={ground.bearing.recommendedPad_mm}
        onChangeText={setEditedPadText}
      />
      <GroundResult ground={ground} hasValidPad={pad.ok} />
    </Screen>
  );
}
