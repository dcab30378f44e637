import { getMethod, getSurface } from './catalogue';
import type { AccessMethod, MethodId } from './catalogue-types';
import { listHazardNames, listSiteWarnings } from './hazard-rules';
import { TASK_LABELS } from './labels';
import { findLatestForMethod } from './method-records';
import { assessJobGround, evaluateMethod, rankMethods } from './ranking';
import type {
  AccessTag,
  JobConditions,
  JobRecord,
  RankedAlternative,
  SetDownSummary,
} from './record-types';

function listReminders(method: AccessMethod): string[] {
  const groundReminder = 'Recheck the ground after moving.';
  return method.class === 'tower'
    ? [groundReminder, 'Inspect the tower again after any alteration or bad weather.']
    : [groundReminder];
}

function listHigherRankedMethods(
  record: JobRecord,
  methodId: MethodId,
  methods: readonly AccessMethod[],
): RankedAlternative[] {
  const verdicts = rankMethods({ ...record, methods });
  const rankIndex = verdicts.findIndex((verdict) => verdict.methodId === methodId);
  return verdicts.slice(0, rankIndex).map((verdict) => ({
    methodName: getMethod(methods, verdict.methodId).name,
    flag: verdict.flag,
    reasons: verdict.reasons,
  }));
}

export function describeJob(
  job: JobConditions,
): Pick<SetDownSummary, 'dutyName' | 'taskName' | 'surfaceName' | 'hazardNames'> {
  return {
    dutyName: job.duty,
    taskName: TASK_LABELS[job.taskKind],
    surfaceName: getSurface(job.surfaceId).name,
    hazardNames: listHazardNames(job),
  };
}

/** Evaluates `methodId` under the current rules and figures. */
export function summariseSetDown(
  record: JobRecord,
  methodId: MethodId,
  methods: readonly AccessMethod[],
): SetDownSummary {
  const { job } = record;
  const method = getMethod(methods, methodId);
  return {
    method,
    verdict: evaluateMethod(method, record),
    higherRankedMethods: listHigherRankedMethods(record, methodId, methods),
    ...describeJob(job),
    ground: assessJobGround(method, record),
    inspection: findLatestForMethod(record.inspections, methodId),
    warnings: listSiteWarnings(job),
    reminders: listReminders(method),
  };
}

export function getTagSummary(tag: AccessTag): SetDownSummary {
  return { ...tag.setDownSnapshot, verdict: tag.verdictSnapshot };
}

/** The tag's snapshot, else the chosen method evaluated now, else null. */
export function getJobSummary(
  record: JobRecord,
  methods: readonly AccessMethod[],
): SetDownSummary | null {
  if (record.tag) return getTagSummary(record.tag);
  const { chosenMethodId } = record.job;
  return chosenMethodId === null ? null : summariseSetDown(record, chosenMethodId, methods);
}
