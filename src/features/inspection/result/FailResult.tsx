import { useState, type ReactNode } from 'react';

import { getFailureSubject } from '@/components/report/report-subject';
import { shareReport } from '@/components/report/share-report';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { getMethod } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { listAnswers } from '@/domain/inspection';
import type { CorrectiveActions, Inspection, JobRecord } from '@/domain/record-types';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import { useErrorToast } from '@/lib/use-error-toast';
import { useActions } from '@/state/hooks/use-app-store';
import { useRuleContext } from '@/state/hooks/use-rule-context';

import { NoteInput } from '../NoteInput';
import { AnswerList } from './AnswerList';
import { NextBestMethod } from './NextBestMethod';
import { ResultBanner } from './ResultBanner';

const ACTION_FIELDS = [
  { name: 'actionTaken', label: 'Action taken', placeholder: 'Taken out of use, for example' },
  {
    name: 'furtherAction',
    label: 'Further action needed',
    placeholder: 'Repair or replace, for example',
  },
] as const;

export function FailResult({
  record,
  inspection,
}: {
  record: JobRecord;
  inspection: Inspection;
}): ReactNode {
  const services = useServices();
  const rules = useRuleContext();
  const { saveCorrectiveActions } = useActions();
  const showError = useErrorToast();
  const { actionTaken, furtherAction } = inspection;
  const [actions, setActions] = useState<CorrectiveActions>({ actionTaken, furtherAction });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const disableGuard = useDiscardGuard(hasSaveFailed);

  /** Saves on every keystroke, so that the screen needs no Save button. */
  async function changeActions(nextActions: CorrectiveActions): Promise<void> {
    setActions(nextActions);
    try {
      await saveCorrectiveActions(inspection, nextActions);
      setHasSaveFailed(false);
    } catch (error) {
      setHasSaveFailed(true);
      showError(error);
    }
  }

  const doneCommand = useCommand(async () => {
    if (hasSaveFailed) await saveCorrectiveActions(inspection, actions);
    disableGuard();
    navigateBack();
  });
  const shareCommand = useCommand(
    () =>
      shareReport(
        services,
        record,
        getFailureSubject(record, { ...inspection, ...actions }, rules),
      ),
    'Could not make the report. Check that the phone has space, then try again.',
  );

  const isEditable = record.job.status !== 'Tagged';
  const { name: methodName } = getMethod(rules.methods, inspection.methodId);
  const failedAnswers = listAnswers(inspection, 'Fail');
  return (
    <Screen
      header={
        <ScreenHeader
          exit="back"
          title="Inspection"
          subtitle={formatDateTime(inspection.startedAt)}
        />
      }
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            <Button
              label="Share report"
              isPending={shareCommand.isPending}
              onPress={shareCommand.run}
            />
            <Button variant="primary" label="Done" onPress={doneCommand.run} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      <ResultBanner
        state="DoNotUse"
        title="Do not use"
        message={`${joinParts([methodName, inspection.equipmentId])}\nIt failed. Keep everyone off it.`}
      />
      <AnswerList
        title="What failed"
        summary={`${failedAnswers.length} of ${inspection.answers.length}`}
        answers={failedAnswers}
      />
      {isEditable && <NextBestMethod record={record} failedMethodId={inspection.methodId} />}
      {ACTION_FIELDS.map(({ name, label, placeholder }) => (
        <Field key={name} label={label}>
          <NoteInput
            label={label}
            placeholder={isEditable ? placeholder : 'Not recorded'}
            readOnly={!isEditable}
            value={actions[name]}
            onChangeText={(text) => changeActions({ ...actions, [name]: text })}
          />
        </Field>
      ))}
    </Screen>
  );
}
