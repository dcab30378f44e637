import { getMethod } from './catalogue';
import type { MethodId } from './catalogue-types';
import { getInspectionState } from './inspection-validity';
import { listReadinessBlockers, type RuleContext } from './job-status';
import { findLatestForMethod } from './method-records';
import { listMethodPhotos } from './photo';
import { assessJobGround } from './ranking';
import type { JobRecord } from './record-types';

export const JOB_STEPS = ['Ground', 'Inspect', 'Photo', 'Tag'] as const;
export type JobStep = (typeof JOB_STEPS)[number];

export interface JobProgress {
  isComplete: Record<JobStep, boolean>;
  /** The first step that the job cannot be tagged without. A photo is never required. */
  nextStep: JobStep;
}

/** For a Draft or Ready job. */
export function getJobProgress(
  record: JobRecord,
  chosenMethodId: MethodId,
  context: RuleContext,
): JobProgress {
  const method = getMethod(context.methods, chosenMethodId);
  const needsPads = listReadinessBlockers(record, context).includes('PadsNeeded');
  const hasGroundCheck = findLatestForMethod(record.groundChecks, chosenMethodId) !== null;
  const isComplete = {
    Ground: hasGroundCheck ? !needsPads : assessJobGround(method, record).flag === 'Go',
    Inspect: getInspectionState(record, method, context.now) === 'Passed',
    Photo: listMethodPhotos(record, chosenMethodId).length > 0,
    Tag: false,
  };

  if (needsPads) return { isComplete, nextStep: 'Ground' };
  return { isComplete, nextStep: isComplete.Inspect ? 'Tag' : 'Inspect' };
}
