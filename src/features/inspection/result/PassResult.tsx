import type { ReactNode } from 'react';

import { FindingList } from '@/components/FindingList';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { getMethod } from '@/domain/catalogue';
import { getPassState } from '@/domain/display-state';
import { listOpenFindings } from '@/domain/flags';
import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatInspectionResult } from '@/domain/inspection';
import { evaluateMethod } from '@/domain/ranking';
import type { Inspection, JobRecord } from '@/domain/record-types';
import { useRuleContext } from '@/state/hooks/use-rule-context';

import { AnswerList } from './AnswerList';
import { PassActions } from './PassActions';
import { ResultBanner } from './ResultBanner';

export function PassResult({
  record,
  inspection,
}: {
  record: JobRecord;
  inspection: Inspection;
}): ReactNode {
  const rules = useRuleContext();
  const method = getMethod(rules.methods, inspection.methodId);
  const state = getPassState(record, inspection, rules);
  const isOpen = record.job.status !== 'Tagged' && state !== 'Expired';
  const openFindings = isOpen ? listOpenFindings(evaluateMethod(method, record)) : [];

  const bannerTexts = {
    Go: { title: 'Passed', message: `Valid until ${formatDateTime(inspection.validUntil)}` },
    NotSuitable: {
      title: 'Not Suitable',
      message: 'It passed its inspection, but it does not suit this job.',
    },
    Expired: {
      title: 'No longer valid',
      message: `It passed on ${formatDateTime(inspection.startedAt)}.`,
    },
  };

  return (
    <Screen
      header={
        <ScreenHeader
          exit="back"
          title="Inspection"
          subtitle={joinParts([method.name, inspection.equipmentId])}
        />
      }
      footer={
        isOpen && (
          <DoubleTapGuard>
            <PassActions record={record} method={method} rules={rules} />
          </DoubleTapGuard>
        )
      }
    >
      <ResultBanner state={state} {...bannerTexts[state]} />
      {openFindings.length > 0 && (
        <Section title="Still to deal with">
          <FindingList findings={openFindings} />
        </Section>
      )}
      <AnswerList
        title="Answers"
        summary={formatInspectionResult(inspection)}
        answers={inspection.answers}
      />
    </Screen>
  );
}
