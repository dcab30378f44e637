import { getMethod } from './catalogue';
import { getInspectionState } from './inspection-validity';
import type { RuleContext } from './job-status';
import { findLatestForMethod } from './method-records';
import { evaluateMethod } from './ranking';
import type { AccessTag, Inspection, JobRecord, Timestamp } from './record-types';
import { getTagState } from './tag';
import type { DisplayState } from './verdict-types';

export function getTagDisplayState(tag: AccessTag, now: Timestamp): DisplayState {
  const tagState = getTagState(tag, now);
  return tagState === 'InDate' ? tag.verdictSnapshot.flag : tagState;
}

/** null for a Draft with nothing against it: Go and Check would read as permission to climb. */
export function getDisplayState(
  record: JobRecord,
  { methods, now }: RuleContext,
): DisplayState | null {
  const { job, tag } = record;
  if (tag) return getTagDisplayState(tag, now);
  if (job.chosenMethodId === null) return null;

  const method = getMethod(methods, job.chosenMethodId);
  const inspectionState = getInspectionState(record, method, now);
  if (inspectionState === 'Failed' || inspectionState === 'FailNotSubmitted') return 'DoNotUse';
  const { flag } = evaluateMethod(method, record);
  if (flag === 'NotSuitable') return flag;
  if (inspectionState === 'Expired') return 'Expired';
  return job.status === 'Draft' ? null : flag;
}

/** 'Go' only while a passed `inspection` permits use; 'Expired' once it has stopped counting. */
export function getPassState(
  record: JobRecord,
  inspection: Inspection,
  { methods, now }: RuleContext,
): 'Go' | 'NotSuitable' | 'Expired' {
  const { tag } = record;
  if (tag) {
    const isTaggedInspection = tag.setDownSnapshot.inspection?.id === inspection.id;
    return isTaggedInspection && getTagState(tag, now) === 'InDate' ? 'Go' : 'Expired';
  }

  const method = getMethod(methods, inspection.methodId);
  const isLatest = findLatestForMethod(record.inspections, method.id)?.id === inspection.id;
  if (!isLatest || getInspectionState(record, method, now) !== 'Passed') return 'Expired';
  return evaluateMethod(method, record).flag === 'NotSuitable' ? 'NotSuitable' : 'Go';
}
