import { splitIntoBatches } from '@/db/batches';
import type { Stores } from '@/db/store-types';
import type { UserData } from '@/domain/backup-merge';
import type { JobRecord } from '@/domain/record-types';

import { processItems, type TaskOptions } from './backup-task';

export async function readUserData(stores: Stores, options: TaskOptions): Promise<UserData> {
  const records: JobRecord[] = [];
  const jobIds = await stores.bulkStore.listJobIds();
  await processItems(splitIntoBatches(jobIds), 'ReadingJobs', options, async (batch) => {
    records.push(...(await stores.bulkStore.getJobs(batch)));
  });
  return {
    records,
    equipmentRecords: await stores.jobStore.listEquipment(),
    settings: await stores.settingsStore.getSettings(),
  };
}
