import { saveRecords } from './bulk-writes';
import * as jobWrites from './job-writes';
import { listJobs, listSupersededJobs } from './list-queries';
import { migrateDatabase } from './migrate-database';
import {
  addPendingDeletions,
  listPendingDeletions,
  removePendingDeletions,
} from './pending-deletions';
import { deletePhoto, savePhoto, savePhotoDraft } from './photo-writes';
import * as recordQueries from './record-queries';
import { getActiveJobId, getSettings, saveActiveJobId, saveSettings } from './settings-queries';
import type { SqlDatabase } from './sql-database';
import type { Stores } from './store-types';

type Operation<Args extends unknown[], Result> = (database: SqlDatabase, ...args: Args) => Result;
type StoreCall<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/** Rejects, with no record changed, when `database` cannot be migrated or its schema is newer. */
export async function openSqlStores(database: SqlDatabase): Promise<Stores> {
  await migrateDatabase(database);

  function bindRead<Args extends unknown[], Result>(
    read: Operation<Args, Result>,
  ): StoreCall<Args, Result> {
    return async (...args) => read(database, ...args);
  }

  /** `write` must be synchronous: Drizzle commits as soon as the callback returns. */
  function bindWrite<Args extends unknown[]>(write: Operation<Args, void>): StoreCall<Args, void> {
    return async (...args) => database.transaction((transaction) => write(transaction, ...args));
  }

  return {
    jobStore: {
      getJob: bindRead(recordQueries.getJob),
      listJobs: bindRead(listJobs),
      listSupersededJobs: bindRead(listSupersededJobs),
      listReadyJobs: bindRead(recordQueries.listReadyJobs),
      findOpenReinspection: bindRead(recordQueries.findOpenReinspection),
      createJob: bindWrite(jobWrites.createJob),
      saveJob: bindWrite(jobWrites.saveJob),
      deleteJob: bindWrite(jobWrites.deleteJob),
      saveGroundCheck: bindWrite(jobWrites.saveGroundCheck),
      saveInspection: bindWrite(jobWrites.saveInspection),
      saveInspectionDraft: bindWrite(jobWrites.saveInspectionDraft),
      savePhoto: bindWrite(savePhoto),
      deletePhoto: bindWrite(deletePhoto),
      getPhotoDraft: bindRead(recordQueries.getPhotoDraft),
      savePhotoDraft: bindWrite(savePhotoDraft),
      saveTag: bindWrite(jobWrites.saveTag),
      listEquipment: bindRead(recordQueries.listEquipment),
      saveEquipment: bindWrite(jobWrites.saveEquipment),
      listPendingDeletions: bindRead(listPendingDeletions),
      addPendingDeletions: bindWrite(addPendingDeletions),
      removePendingDeletions: bindWrite(removePendingDeletions),
    },
    settingsStore: {
      getSettings: bindRead(getSettings),
      saveSettings: bindWrite(saveSettings),
      getActiveJobId: bindRead(getActiveJobId),
      saveActiveJobId: bindWrite(saveActiveJobId),
    },
    bulkStore: {
      listJobIds: bindRead(recordQueries.listJobIds),
      getJobs: bindRead(recordQueries.getJobs),
      saveRecords: bindWrite(saveRecords),
    },
  };
}
