import { hasExpired } from './inspection-validity';
import { listReadinessBlockers, type RuleContext } from './job-status';
import type { AccessTag, JobRecord, Timestamp } from './record-types';
import { RuleError } from './rule-error';
import { getJobSummary } from './set-down-summary';

export type TagState = 'InDate' | 'Expired' | 'Superseded' | 'DoNotUse';

/** Evaluates the rules once more, and throws unless the job is Ready and still qualifies. */
export function createTag(id: string, record: JobRecord, context: RuleContext): AccessTag {
  const { job } = record;
  const blockers = listReadinessBlockers(record, context);
  const summary = getJobSummary(record, context.methods);
  if (job.status !== 'Ready' || blockers.length > 0 || !summary?.inspection) {
    throw new RuleError('JobNotReady', `job ${job.id} is ${job.status}, blockers: [${blockers}]`);
  }

  const { verdict, ...setDownSnapshot } = summary;
  return {
    id,
    jobId: job.id,
    finalisedAt: context.now,
    validUntil: summary.inspection.validUntil,
    verdictSnapshot: verdict,
    setDownSnapshot,
    exportedAt: null,
    imageFileName: null,
    reinspectionOutcome: null,
    successorJobId: null,
  };
}

export function getTagState(tag: AccessTag, now: Timestamp): TagState {
  if (tag.reinspectionOutcome) return tag.reinspectionOutcome.result;
  return hasExpired({ startedAt: tag.finalisedAt, validUntil: tag.validUntil }, now)
    ? 'Expired'
    : 'InDate';
}

/** The reference printed on a card or report: the first 32 bits of a UUID, as "7A2F-91CD". */
export function formatTagReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
