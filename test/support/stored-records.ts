import type { Stores } from '@/db/store-types';

export async function listStoredRecords({ stores }: { stores: Stores }) {
  const records = await stores.bulkStore.getJobs(await stores.bulkStore.listJobIds());
  return records.sort((left, right) => left.job.createdAt - right.job.createdAt);
}

/** Throws unless exactly one job is stored. */
export async function getOnlyRecord(device: { stores: Stores }) {
  const records = await listStoredRecords(device);
  if (records.length !== 1) throw new Error(`expected 1 stored job, found ${records.length}`);
  return records[0];
}
