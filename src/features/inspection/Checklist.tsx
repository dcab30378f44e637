import { router } from 'expo-router';
import { useDeferredValue, useRef, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { InfoIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen, type ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { getChecklist, getMethod } from '@/domain/catalogue';
import { findSubmitBlocker, isAnswerAllowed } from '@/domain/inspection-draft';
import type { OutdatedReason } from '@/domain/inspection-validity';
import { RuleError } from '@/domain/rule-error';
import { getInspectionResultRoute } from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import type { OpenedInspection } from '@/state/actions/inspection-draft-actions';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

import { AnswerProgress } from './AnswerProgress';
import { ChecklistItemCard } from './ChecklistItemCard';
import { EquipmentIdField } from './EquipmentIdField';
import { SubmitStatus } from './SubmitStatus';
import { useInspectionDraft } from './use-inspection-draft';

const OUTDATED_CAUSES: Record<OutdatedReason, string> = {
  HeightChanged: 'The tower’s height has changed',
  FiguresChanged: 'The equipment’s figures have changed',
  Expired: 'Your earlier answers have expired',
};

/** As many as fill a phone's screen. The others mount just after. */
const INITIAL_ITEM_COUNT = 4;

interface ChecklistProps {
  inspection: OpenedInspection;
  /** Called when the answers expire while the screen is open. */
  onOutdated: () => void;
}

export function Checklist({ inspection, onOutdated }: ChecklistProps): ReactNode {
  const { haptics } = useServices();
  const { submitInspection } = useActions();
  const { draft, editor, hasSaveFailed } = useInspectionDraft(inspection.draft);
  const disableGuard = useDiscardGuard(hasSaveFailed);
  const method = useAppState((state) => getMethod(state.methods, draft.methodId));
  const items = getChecklist(method.class);
  const mountedItemCount = useDeferredValue(items.length, INITIAL_ITEM_COUNT);

  const scrollRef = useRef<ScreenScrollView>(null);
  const itemOffsets = useRef(new Map<string, number>());

  function recordOffset(itemId: string, y: number): void {
    itemOffsets.current.set(itemId, y);
  }

  const submitCommand = useCommand(async () => {
    const { id, jobId, result } = await submitInspection(draft).catch((error: unknown) => {
      if (error instanceof RuleError && error.code === 'InspectionOutdated') onOutdated();
      throw error;
    });
    haptics.playFeedback(result === 'Pass' ? 'success' : 'error');
    disableGuard();
    router.replace(getInspectionResultRoute({ jobId, inspectionId: id }));
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader exit="back" title="Pre-use inspection" subtitle={method.name} />
          <AnswerProgress values={items.map(({ id }) => draft.values[id])} />
        </>
      }
      footer={
        <>
          <SubmitStatus
            draft={draft}
            method={method}
            onShowItem={(itemId) =>
              scrollRef.current?.scrollTo({ y: itemOffsets.current.get(itemId) })
            }
          />
          <ErrorText message={submitCommand.errorMessage} />
          <Button
            variant="primary"
            label="Submit"
            isDisabled={findSubmitBlocker(draft, method) !== null}
            onPress={submitCommand.run}
          />
        </>
      }
    >
      {inspection.outdatedReason && (
        <Notice
          tone="accent"
          icon={InfoIcon}
          message={`${OUTDATED_CAUSES[inspection.outdatedReason]}, so go through the list again. Notes and Fails are kept.`}
        />
      )}
      <EquipmentIdField
        method={method}
        value={draft.equipmentId}
        onChange={editor.setEquipmentId}
      />
      {items.slice(0, mountedItemCount).map((item) => (
        <ChecklistItemCard
          key={item.id}
          item={item}
          value={draft.values[item.id]}
          note={draft.notes[item.id] ?? ''}
          hasFailedBefore={!isAnswerAllowed(draft, item.id, 'NA')}
          editor={editor}
          onOffsetChange={recordOffset}
        />
      ))}
    </Screen>
  );
}
