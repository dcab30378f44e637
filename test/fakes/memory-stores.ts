import { listRecordFileNames } from '@/db/file-references';
import type { Stores } from '@/db/store-types';

import {
  assertUniqueChildIds,
  listJobs,
  listSupersededJobs,
  replaceFileReferences,
  requireRecord,
  setJob,
  setPhotoDraft,
  updateRecord,
  upsertItem,
  type MemoryData,
} from './memory-stores-data';

export type MemoryStores = Stores & { failNextWrite(): void };

/** As with SQLite, a caller never shares an object with the store. */
function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createMemoryStores(): MemoryStores {
  let shouldFailNextWrite = false;
  let committedData: MemoryData = {
    records: new Map(),
    equipment: new Map(),
    pendingDeletions: new Set(),
    photoDraft: null,
    settings: {},
    activeJobId: null,
  };

  function bindRead<Args extends unknown[], Result>(
    read: (data: MemoryData, ...args: Args) => Result,
  ) {
    return async (...args: Args) => cloneValue(read(committedData, ...args));
  }

  function bindWrite<Argument>(write: (data: MemoryData, argument: Argument) => void) {
    return async (argument: Argument) => {
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error('Simulated write failure');
      }
      const data = {
        ...committedData,
        records: new Map(committedData.records),
        equipment: new Map(committedData.equipment),
        pendingDeletions: new Set(committedData.pendingDeletions),
      };
      write(data, cloneValue(argument));
      committedData = data;
    };
  }

  return {
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    jobStore: {
      getJob: bindRead((data, jobId) => data.records.get(jobId) ?? null),
      listJobs: bindRead(listJobs),
      listSupersededJobs: bindRead(listSupersededJobs),
      listReadyJobs: bindRead((data, methodId) =>
        [...data.records.values()]
          .map((record) => record.job)
          .filter((job) => job.status === 'Ready' && job.chosenMethodId === methodId),
      ),
      findOpenReinspection: bindRead(
        (data, previousJobId) =>
          [...data.records.values()]
            .map((record) => record.job)
            .filter((job) => job.status !== 'Tagged' && job.previousJobId === previousJobId)
            .sort((a, b) => a.createdAt - b.createdAt)
            .at(-1) ?? null,
      ),
      createJob: bindWrite((data, { job, groundCheck, inspectionDraft }) => {
        if (data.records.has(job.id)) throw new Error(`UNIQUE constraint failed for id ${job.id}`);
        setJob(data, job);
        if (groundCheck) {
          updateRecord(data, groundCheck.jobId, () => ({ groundChecks: [groundCheck] }));
        }
        if (inspectionDraft) {
          updateRecord(data, inspectionDraft.jobId, () => ({
            inspectionDrafts: [inspectionDraft],
          }));
        }
        data.activeJobId = job.id;
      }),
      saveJob: bindWrite(setJob),
      deleteJob: bindWrite((data, jobId) => {
        const record = data.records.get(jobId);
        if (record) replaceFileReferences(data, listRecordFileNames(record), []);
        if (data.photoDraft?.jobId === jobId) setPhotoDraft(data, null);
        if (data.activeJobId === jobId) data.activeJobId = null;
        data.records.delete(jobId);
      }),
      saveGroundCheck: bindWrite((data, { groundCheck, job }) => {
        setJob(data, job);
        updateRecord(data, groundCheck.jobId, ({ groundChecks }) => ({
          groundChecks: upsertItem(groundChecks, groundCheck, 'id'),
        }));
      }),
      saveInspection: bindWrite((data, { inspection, job, previousTag }) => {
        setJob(data, job);
        updateRecord(data, inspection.jobId, ({ inspections, inspectionDrafts }) => ({
          inspections: upsertItem(inspections, inspection, 'id'),
          inspectionDrafts: inspections.some(({ id }) => id === inspection.id)
            ? inspectionDrafts
            : inspectionDrafts.filter(({ methodId }) => methodId !== inspection.methodId),
        }));
        if (previousTag) updateRecord(data, previousTag.jobId, () => ({ tag: previousTag }));
      }),
      saveInspectionDraft: bindWrite((data, draft) => {
        updateRecord(data, draft.jobId, ({ inspectionDrafts }) => ({
          inspectionDrafts: upsertItem(inspectionDrafts, draft, 'methodId'),
        }));
      }),
      savePhoto: bindWrite((data, photo) => {
        setPhotoDraft(data, null);
        updateRecord(data, photo.jobId, ({ photos }) => ({
          photos: upsertItem(photos, photo, 'id'),
        }));
      }),
      deletePhoto: bindWrite((data, photoId) => {
        for (const { job, photos } of data.records.values()) {
          if (!photos.some(({ id }) => id === photoId)) continue;
          updateRecord(data, job.id, () => ({ photos: photos.filter(({ id }) => id !== photoId) }));
        }
      }),
      getPhotoDraft: bindRead((data) => data.photoDraft),
      savePhotoDraft: bindWrite(setPhotoDraft),
      saveTag: bindWrite((data, { tag, job, previousTag }) => {
        setJob(data, job);
        const storedTag = requireRecord(data, tag.jobId).tag;
        if (storedTag && storedTag.id !== tag.id) {
          throw new Error(`UNIQUE constraint failed for the tag of jobId ${tag.jobId}`);
        }
        updateRecord(data, tag.jobId, () => ({ tag, inspectionDrafts: [] }));
        if (previousTag) updateRecord(data, previousTag.jobId, () => ({ tag: previousTag }));
      }),
      listEquipment: bindRead((data) =>
        [...data.equipment.values()].sort((a, b) => (a.methodId < b.methodId ? -1 : 1)),
      ),
      saveEquipment: bindWrite((data, { equipmentRecord, jobs }) => {
        data.equipment.set(equipmentRecord.methodId, equipmentRecord);
        jobs.forEach((job) => setJob(data, job));
      }),
      listPendingDeletions: bindRead((data) => [...data.pendingDeletions].sort()),
      addPendingDeletions: bindWrite((data, names) => replaceFileReferences(data, names, [])),
      removePendingDeletions: bindWrite((data, names) => replaceFileReferences(data, [], names)),
    },
    settingsStore: {
      getSettings: bindRead((data) => data.settings),
      saveSettings: bindWrite((data, changes) => {
        data.settings = { ...data.settings, ...changes };
      }),
      getActiveJobId: bindRead((data) => data.activeJobId),
      saveActiveJobId: bindWrite((data, jobId) => {
        data.activeJobId = requireRecord(data, jobId).job.id;
      }),
    },
    bulkStore: {
      listJobIds: bindRead((data) => [...data.records.keys()].sort()),
      getJobs: bindRead((data, jobIds) => jobIds.flatMap((jobId) => data.records.get(jobId) ?? [])),
      saveRecords: bindWrite((data, { records, equipmentRecords, settings, writtenFileNames }) => {
        for (const record of records) {
          setJob(data, record.job);
          updateRecord(data, record.job.id, () => record);
        }
        assertUniqueChildIds(data);
        equipmentRecords.forEach((record) => data.equipment.set(record.methodId, record));
        data.settings = { ...data.settings, ...settings };
        replaceFileReferences(data, [], writtenFileNames);
      }),
    },
  };
}
