import { getTagDisplayState } from '@/domain/display-state';
import type { RuleContext } from '@/domain/job-status';
import type { Inspection, JobRecord } from '@/domain/record-types';
import { listReinspectionFailures } from '@/domain/reinspection';
import { RuleError } from '@/domain/rule-error';
import { getTagSummary, summariseSetDown } from '@/domain/set-down-summary';
import { formatTagReference } from '@/domain/tag';

import type { ReportSubject } from './report-types';

export function getTagSubject(record: JobRecord, rules: RuleContext): ReportSubject {
  const { job, tag } = record;
  if (!tag?.setDownSnapshot.inspection) {
    throw new RuleError('JobNotTagged', `job ${job.id} has no tag`);
  }
  return {
    reference: formatTagReference(tag.id),
    state: getTagDisplayState(tag, rules.now),
    job,
    summary: getTagSummary(tag),
    inspection: tag.setDownSnapshot.inspection,
    laterFailures: listReinspectionFailures(tag),
    withdrawnAt: tag.reinspectionOutcome?.recordedAt ?? null,
  };
}

/** Describes the job at the height, and with the result, of the failed `inspection`. */
export function getFailureSubject(
  record: JobRecord,
  inspection: Inspection,
  rules: RuleContext,
): ReportSubject {
  const job = { ...record.job, height_m: inspection.height_m };
  const inspections = record.inspections.filter(
    ({ completedAt }) => completedAt <= inspection.completedAt,
  );
  return {
    reference: formatTagReference(inspection.id),
    state: 'DoNotUse',
    job,
    summary: summariseSetDown({ ...record, job, inspections }, inspection.methodId, rules.methods),
    inspection,
    laterFailures: [],
    withdrawnAt: null,
  };
}
