import { deepStrictEqual, ok } from 'node:assert';

import type { JobRecord } from '@/domain/record-types';

import { calculateExpiryTime, findChosenInspection, listViolations } from './readiness-oracle';
import type { FakeDevice } from '../fakes/fake-device';

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

export async function takeSnapshot({ stores, fileContents, now }: FakeDevice) {
  const equipmentRecords = await stores.jobStore.listEquipment();
  return {
    /** Oldest first, since the fake device's ids ascend. */
    records: await stores.bulkStore.getJobs(await stores.bulkStore.listJobIds()),
    equipment: new Map(equipmentRecords.map(({ methodId, equipment }) => [methodId, equipment])),
    photoDraft: await stores.jobStore.getPhotoDraft(),
    fileNames: [...fileContents.keys()],
    now,
  };
}

export function findRecord({ records }: Snapshot, jobId: string | null) {
  return records.find(({ job }) => job.id === jobId);
}

/** The inspections of every method whose figures differ between the snapshots. */
export function listVoidedInspectionIds(before: Snapshot, after: Snapshot) {
  return before.records
    .flatMap(({ inspections }) => inspections)
    .filter(
      ({ methodId }) =>
        JSON.stringify(before.equipment.get(methodId) ?? null) !==
        JSON.stringify(after.equipment.get(methodId) ?? null),
    )
    .map(({ id }) => id);
}

/** Expiry is derived from the time, so it is asserted only when the status changes. */
export function assertJobsQualify(before: Snapshot, after: Snapshot, voidedIds: Set<string>) {
  for (const record of after.records) {
    const { id, status, chosenMethodId } = record.job;
    const previousStatus = findRecord(before, id)?.job.status;
    ok(
      (status === 'Tagged') === (record.tag !== null),
      `tag of ${status} job ${id} is inconsistent`,
    );
    if (status === 'Draft' || previousStatus === 'Tagged') continue;

    const violations = listViolations(
      record,
      after.equipment.get(chosenMethodId!) ?? null,
      voidedIds,
    );
    ok(violations.length === 0, `job ${id} is ${status} with violations [${violations}]`);
    if (status === previousStatus) continue;

    const expiryTime = calculateExpiryTime(findChosenInspection(record)!);
    ok(after.now < expiryTime, `job ${id} became ${status} with an expired inspection`);
    if (record.tag === null) continue;

    ok(previousStatus === 'Ready', `job ${id} went from ${previousStatus} to Tagged`);
    ok(record.tag.verdictSnapshot.flag !== 'NotSuitable', `tag of job ${id} is NotSuitable`);
    deepStrictEqual(record.tag.validUntil, expiryTime);
  }
}

/** Blanks the fields that may change after Finalise. */
function maskMutableFields(record: JobRecord, missingPhotoIds: string[]) {
  return {
    ...record,
    photos: Object.fromEntries(
      record.photos.map((photo) => [photo.id, missingPhotoIds.includes(photo.id) ? null : photo]),
    ),
    tag: {
      ...record.tag,
      exportedAt: null,
      imageFileName: null,
      reinspectionOutcome: null,
      successorJobId: null,
    },
  };
}

export function assertTaggedJobsUnchanged(
  before: Snapshot,
  after: Snapshot,
  lostFileNames: Set<string>,
) {
  for (const record of after.records) {
    const previous = findRecord(before, record.job.id);
    if (!previous?.tag) continue;

    const missingIds = previous.photos
      .filter(({ fileName }) => lostFileNames.has(fileName))
      .map(({ id }) => id);
    deepStrictEqual(maskMutableFields(record, missingIds), maskMutableFields(previous, missingIds));
    ok(
      previous.tag.reinspectionOutcome === null || record.tag?.reinspectionOutcome,
      `reinspectionOutcome of job ${record.job.id} was cleared`,
    );
  }
}

function listReferencedFileNames({ records, photoDraft }: Snapshot) {
  return [
    photoDraft?.source?.fileName,
    ...records.map(({ tag }) => tag?.imageFileName),
    ...records.flatMap(({ photos }) =>
      photos.flatMap((photo) => [photo.fileName, photo.thumbnailFileName]),
    ),
  ].filter((fileName) => typeof fileName === 'string');
}

export function assertRowsHaveFiles(snapshot: Snapshot, lostFileNames: Set<string>) {
  for (const fileName of listReferencedFileNames(snapshot)) {
    ok(
      snapshot.fileNames.includes(fileName) || lostFileNames.has(fileName),
      `file ${fileName} is missing`,
    );
  }
}

export function assertFilesHaveRows(snapshot: Snapshot) {
  const referencedNames = listReferencedFileNames(snapshot);
  for (const fileName of snapshot.fileNames) {
    ok(referencedNames.includes(fileName), `file ${fileName} has no row`);
  }
}
