import { useEffect, useMemo, useState } from 'react';

import { answerItem } from '@/domain/inspection-draft';
import type { AnswerValue, InspectionDraft } from '@/domain/record-types';
import { useServices } from '@/lib/services-context';
import { useErrorToast } from '@/lib/use-error-toast';
import { useActions } from '@/state/hooks/use-app-store';

export interface DraftEditor {
  setAnswer: (itemId: string, value: AnswerValue) => void;
  setNote: (itemId: string, note: string) => void;
  setEquipmentId: (equipmentId: string) => void;
}

interface InspectionDraftState {
  draft: InspectionDraft;
  editor: DraftEditor;
  /** The latest save failed, so `draft` exists only in memory. */
  hasSaveFailed: boolean;
}

/** Saves the draft after every change, so that it survives leaving the screen or a kill. */
export function useInspectionDraft(initialDraft: InspectionDraft): InspectionDraftState {
  const { haptics, getCurrentTime } = useServices();
  const { saveInspectionDraft } = useActions();
  const showError = useErrorToast();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    if (draft === initialDraft) return;
    saveInspectionDraft(draft).then(
      () => setHasSaveFailed(false),
      (error: unknown) => {
        setHasSaveFailed(true);
        showError(error);
      },
    );
  }, [draft, initialDraft, saveInspectionDraft, showError]);

  const editor = useMemo<DraftEditor>(
    () => ({
      setAnswer: (itemId, value) => {
        haptics.playFeedback(value === 'Fail' ? 'warning' : 'step');
        const now = getCurrentTime();
        setDraft((previous) => answerItem(previous, { itemId, value, now }));
      },
      setNote: (itemId, note) =>
        setDraft((previous) => ({ ...previous, notes: { ...previous.notes, [itemId]: note } })),
      setEquipmentId: (equipmentId) => setDraft((previous) => ({ ...previous, equipmentId })),
    }),
    [haptics, getCurrentTime],
  );

  return { draft, editor, hasSaveFailed };
}
