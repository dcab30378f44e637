import { listPhotoDraftFileNames, listRecordFileNames } from '@/db/file-references';
import { createJobListing, type JobListing } from '@/db/job-listing';
import { parseSearchTerms } from '@/db/search-text';
import type { JobCursor, JobFilter, JobListItem, JobPage } from '@/db/store-types';
import { hasExpired } from '@/domain/inspection-validity';
import type { EquipmentRecord, Job, JobRecord, PhotoDraft } from '@/domain/record-types';
import type { Settings } from '@/domain/settings';

/** Records are immutable, so a shallow copy of the collections is a snapshot. */
export interface MemoryData {
  records: Map<string, JobRecord>;
  equipment: Map<string, EquipmentRecord>;
  pendingDeletions: Set<string>;
  photoDraft: PhotoDraft | null;
  settings: Partial<Settings>;
  activeJobId: string | null;
}

export function upsertItem<Item>(items: Item[], item: Item, key: keyof Item) {
  return items.some((other) => other[key] === item[key])
    ? items.map((other) => (other[key] === item[key] ? item : other))
    : [...items, item];
}

export function replaceFileReferences(
  data: MemoryData,
  oldFileNames: string[],
  newFileNames: string[],
) {
  oldFileNames.forEach((fileName) => data.pendingDeletions.add(fileName));
  newFileNames.forEach((fileName) => data.pendingDeletions.delete(fileName));
}

export function requireRecord(data: MemoryData, jobId: string) {
  const record = data.records.get(jobId);
  if (!record) throw new Error(`FOREIGN KEY constraint failed for jobId ${jobId}`);
  return record;
}

export function setJob(data: MemoryData, job: Job) {
  const children = {
    groundChecks: [],
    inspections: [],
    inspectionDrafts: [],
    photos: [],
    tag: null,
  };
  data.records.set(job.id, { ...children, ...data.records.get(job.id), job });
}

export function updateRecord(
  data: MemoryData,
  jobId: string,
  getChanges: (record: JobRecord) => Partial<JobRecord>,
) {
  const storedRecord = requireRecord(data, jobId);
  const record = { ...storedRecord, ...getChanges(storedRecord) };
  data.records.set(jobId, {
    ...record,
    groundChecks: [...record.groundChecks].sort((a, b) => a.createdAt - b.createdAt),
    inspections: [...record.inspections].sort((a, b) => a.completedAt - b.completedAt),
    photos: [...record.photos].sort((a, b) => a.createdAt - b.createdAt),
  });
  replaceFileReferences(data, listRecordFileNames(storedRecord), listRecordFileNames(record));
}

export function setPhotoDraft(data: MemoryData, draft: PhotoDraft | null) {
  if (draft) requireRecord(data, draft.jobId);
  const oldFileNames = listPhotoDraftFileNames(data.photoDraft);
  data.photoDraft = draft;
  replaceFileReferences(data, oldFileNames, listPhotoDraftFileNames(draft));
}

export function assertUniqueChildIds(data: MemoryData) {
  const keys = [...data.records.values()].flatMap((record) => [
    ...record.groundChecks.map(({ id }) => `ground_checks ${id}`),
    ...record.inspections.map(({ id }) => `inspections ${id}`),
    ...record.photos.map(({ id }) => `photos ${id}`),
    ...(record.tag ? [`tags ${record.tag.id}`] : []),
  ]);
  if (new Set(keys).size < keys.length) throw new Error('UNIQUE constraint failed for a child id');
}

function isInDate({ listedAt, inDateUntil }: JobListing, now: number) {
  return inDateUntil !== null && !hasExpired({ startedAt: listedAt, validUntil: inDateUntil }, now);
}

function matchesFilter(listing: JobListing, { searchText, status, inDateAt }: JobFilter) {
  return (
    (status === null || listing.status === status) &&
    (inDateAt === null || isInDate(listing, inDateAt)) &&
    parseSearchTerms(searchText).every((term) => listing.searchText.includes(term))
  );
}

function compareNewestFirst(a: JobCursor, b: JobCursor) {
  return b.listedAt - a.listedAt || Number(a.jobId < b.jobId) - Number(a.jobId > b.jobId);
}

function createListings(data: MemoryData) {
  return [...data.records.values()].map(createJobListing).sort(compareNewestFirst);
}

function createListItem(data: MemoryData, { jobId, listedAt }: JobListing): JobListItem {
  const hasSupersededTags = [...data.records.values()].some(
    ({ tag }) => tag?.successorJobId === jobId,
  );
  return { record: requireRecord(data, jobId), listedAt, hasSupersededTags };
}

export function listJobs(
  data: MemoryData,
  { filter, cursor, limit }: { filter: JobFilter; cursor: JobCursor | null; limit: number },
): JobPage {
  const matches = createListings(data).filter((listing) => matchesFilter(listing, filter));
  const matchingIds = new Set<string | null>(matches.map((listing) => listing.jobId));
  const listings = matches
    .filter((listing) => !matchingIds.has(listing.successorJobId))
    .filter((listing) => cursor === null || compareNewestFirst(cursor, listing) < 0);
  const last = listings.length > limit ? listings[limit - 1] : undefined;
  return {
    items: listings.slice(0, limit).map((listing) => createListItem(data, listing)),
    nextCursor: last ? { listedAt: last.listedAt, jobId: last.jobId } : null,
  };
}

export function listSupersededJobs(
  data: MemoryData,
  { successorJobId, limit }: { successorJobId: string; limit: number },
) {
  const listings = createListings(data);
  const chain = new Set(listings.filter((listing) => listing.successorJobId === successorJobId));
  // Iterating a Set also visits the entries added during the loop.
  for (const { jobId } of chain) {
    for (const listing of listings) if (listing.successorJobId === jobId) chain.add(listing);
  }
  return [...chain]
    .sort(compareNewestFirst)
    .slice(0, limit)
    .map((listing) => createListItem(data, listing));
}
