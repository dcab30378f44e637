import { listRecordFileNames } from '@/db/file-references';
import type { EquipmentRecord, Job, JobRecord } from '@/domain/record-types';

import { buildInspection, buildJob, buildRecord, buildTag } from './builders';
import { startApp } from './start-app';
import { createFakeDevice } from '../fakes/fake-device';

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

/** A device that holds `records` and their files, and has no active job. */
export async function createDeviceWithRecords(...records: JobRecord[]) {
  const device = createFakeDevice();
  await device.stores.bulkStore.saveRecords({
    records,
    equipmentRecords: [],
    settings: {},
    writtenFileNames: [],
  });
  for (const fileName of records.flatMap(listRecordFileNames)) {
    device.fileContents.set(fileName, Uint8Array.of(1));
  }
  return device;
}

export async function startAppWithRecords(url: string, ...records: JobRecord[]) {
  return startApp({ device: await createDeviceWithRecords(...records), url });
}

/** Starts the app at `url` with one stored, active job: `buildJob(job)`. */
export async function startAppWithJob({
  job,
  equipmentRecord,
  url,
  ...childRecords
}: JobSeed = {}) {
  const record = buildRecord({ job: buildJob(job), ...childRecords });
  const device = await createDeviceWithRecords(record);
  await device.stores.settingsStore.saveActiveJobId(record.job.id);
  if (equipmentRecord) await device.stores.jobStore.saveEquipment({ equipmentRecord, jobs: [] });
  return startApp({ device, url });
}
