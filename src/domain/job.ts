import { HAZARD_TYPES } from './catalogue-types';
import type { Job, JobConditions, JobInput, Timestamp } from './record-types';

/** Canonical form: hazards in catalogue order, and `isDoorLocked` only with a live doorway. */
function pickConditions(job: JobConditions): JobConditions {
  return {
    height_m: job.height_m,
    duty: job.duty,
    taskKind: job.taskKind,
    surfaceId: job.surfaceId,
    hazards: HAZARD_TYPES.filter((hazard) => job.hazards.includes(hazard)),
    isIndoors: job.isIndoors,
    isDoorLocked: job.isDoorLocked && job.hazards.includes('live_doorway'),
    isLongDuration: job.isLongDuration,
  };
}

function pickInput(job: JobInput): JobInput {
  const { siteLabel, clientName, siteAddress } = job;
  return { siteLabel, clientName, siteAddress, ...pickConditions(job) };
}

/** Takes only the input fields, so passing a Job as `input` duplicates it. */
export function createDraftJob(input: JobInput, identity: { id: string; now: Timestamp }): Job {
  return {
    ...pickInput(input),
    id: identity.id,
    createdAt: identity.now,
    updatedAt: identity.now,
    chosenMethodId: null,
    status: 'Draft',
    previousJobId: null,
  };
}

/** `updatedAt` increases strictly, even if the phone's clock has been set back. */
export function markUpdated(job: Job, now: Timestamp): Job {
  return { ...job, updatedAt: Math.max(now, job.updatedAt + 1) };
}

/** Returns `job` itself when nothing changes. A change of conditions returns it to Draft. */
export function editJob(job: Job, changes: Partial<JobInput>, now: Timestamp): Job {
  const input = pickInput({ ...job, ...changes });
  if (JSON.stringify(input) === JSON.stringify(pickInput(job))) return job;

  const hasSameConditions =
    JSON.stringify(pickConditions(input)) === JSON.stringify(pickConditions(job));
  return markUpdated({ ...job, ...input, status: hasSameConditions ? job.status : 'Draft' }, now);
}
