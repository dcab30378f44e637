import type { EquipmentRecord, Job, JobRecord } from '@/domain/record-types';

import { buildInspection, buildJob, buildRecord, buildTag } from './builders';
import { createDeviceWithRecords } from './record-screens';
import { startApp } from './start-app';

interface JobSeed extends Partial<Omit<JobRecord, 'job'>> {
  job?: Partial<Job>;
  equipmentRecord?: EquipmentRecord;
  url?: string;
}

export const READY_JOB = {
  job: { chosenMethodId: 'podium_step', status: 'Ready' },
  inspections: [buildInspection()],
} satisfies JobSeed;

export const TAGGED_JOB = {
  ...READY_JOB,
  job: { ...READY_JOB.job, status: 'Tagged' },
  tag: buildTag(),
} satisfies JobSeed;

/** Starts the app at `url` with one stored, active job: `buildJob(job)`. */
export async function startWithJob({ job, equipmentRecord, url, ...childRecords }: JobSeed = {}) {
  const record = buildRecord({ job: buildJob(job), ...childRecords });
  const device = await createDeviceWithRecords(record);
  await device.stores.settingsStore.saveActiveJobId(record.job.id);
  if (equipmentRecord) await device.stores.jobStore.saveEquipment({ equipmentRecord, jobs: [] });
  return startApp({ device, url });
}
