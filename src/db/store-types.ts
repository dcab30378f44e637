import type { MethodId } from '@/domain/catalogue-types';
import type {
  AccessTag,
  EquipmentRecord,
  GroundCheck,
  Inspection,
  InspectionDraft,
  Job,
  JobRecord,
  JobStatus,
  PhotoDraft,
  Timestamp,
  WorkfacePhoto,
} from '@/domain/record-types';
import type { Settings } from '@/domain/settings';

export interface JobFilter {
  /**
   * Every whitespace-separated term must occur in the site label, client, address, chosen
   * method's name or an inspection's equipment ID, ignoring case and accents. '' matches all.
   */
  searchText: string;
  status: JobStatus | null;
  /** When set, only tags for which `getTagState` gives 'InDate' at that time match. */
  inDateAt: Timestamp | null;
}

/** Keyset position: the sort key of the last item of the previous page. */
export interface JobCursor {
  listedAt: Timestamp;
  jobId: string;
}

export interface JobListItem {
  record: JobRecord;
  /** Sort key: `tag.finalisedAt` of a Tagged job, else `job.createdAt`. */
  listedAt: Timestamp;
  /** Some tag's `successorJobId` is this job. */
  hasSupersededTags: boolean;
}

export interface JobPage {
  items: JobListItem[];
  /** null on the last page. */
  nextCursor: JobCursor | null;
}

/**
 * Every call is one transaction, and rejects with nothing changed if it fails. Saves are upserts.
 *
 * The pending-deletion list keeps files and rows in step. A call that stores a row removes the
 * row's file names from the list, and a call that drops a reference to a file adds its name.
 */
export interface JobStore {
  getJob(jobId: string): Promise<JobRecord | null>;
  /**
   * Newest first. A tag whose successor exists and also matches `filter` is omitted, since
   * `listSupersededJobs` returns it under that successor.
   */
  listJobs(query: { filter: JobFilter; cursor: JobCursor | null; limit: number }): Promise<JobPage>;
  /** The chain of tags that `successorJobId` superseded, newest first. */
  listSupersededJobs(query: { successorJobId: string; limit: number }): Promise<JobListItem[]>;
  listReadyJobs(chosenMethodId: MethodId): Promise<Job[]>;
  /** The newest Draft or Ready job with this `previousJobId`. */
  findOpenReinspection(previousJobId: string): Promise<Job | null>;

  /** Inserts `job` with its initial child records, and makes it the active job. */
  createJob(change: {
    job: Job;
    groundCheck?: GroundCheck;
    inspectionDraft?: InspectionDraft;
  }): Promise<void>;
  saveJob(job: Job): Promise<void>;
  /** Also deletes the child records and photo draft, and clears a matching active job id. */
  deleteJob(jobId: string): Promise<void>;

  saveGroundCheck(change: { groundCheck: GroundCheck; job: Job }): Promise<void>;

  /** Inserting a new inspection deletes the job's draft for its method; updating one does not. */
  saveInspection(change: {
    inspection: Inspection;
    job: Job;
    previousTag?: AccessTag;
  }): Promise<void>;
  saveInspectionDraft(draft: InspectionDraft): Promise<void>;

  /** Also deletes the photo draft. */
  savePhoto(photo: WorkfacePhoto): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
  getPhotoDraft(): Promise<PhotoDraft | null>;
  /** Replaces the photo draft; null deletes it. */
  savePhotoDraft(draft: PhotoDraft | null): Promise<void>;

  /** Also deletes the job's inspection drafts. */
  saveTag(change: { tag: AccessTag; job: Job; previousTag?: AccessTag }): Promise<void>;

  listEquipment(): Promise<EquipmentRecord[]>;
  saveEquipment(change: { equipmentRecord: EquipmentRecord; jobs: Job[] }): Promise<void>;

  listPendingDeletions(): Promise<string[]>;
  addPendingDeletions(fileNames: string[]): Promise<void>;
  removePendingDeletions(fileNames: string[]): Promise<void>;
}

export interface SettingsStore {
  /** Only the keys that have been saved. */
  getSettings(): Promise<Partial<Settings>>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  getActiveJobId(): Promise<string | null>;
  saveActiveJobId(jobId: string): Promise<void>;
}

export interface RecordImport {
  /** Each replaces the stored job and all of its child records. */
  records: JobRecord[];
  equipmentRecords: EquipmentRecord[];
  settings: Partial<Settings>;
  /** Removed from the pending-deletion list, as are the file names of `records`. */
  writtenFileNames: string[];
}

/** Bulk access for backup and restore, with the guarantees of `JobStore`. */
interface BulkStore {
  listJobIds(): Promise<string[]>;
  /** In the order of `jobIds`, without the ids that match no job. */
  getJobs(jobIds: string[]): Promise<JobRecord[]>;
  /** Rejects when the id of a child record belongs to another job. */
  saveRecords(change: RecordImport): Promise<void>;
}

export interface Stores {
  jobStore: JobStore;
  settingsStore: SettingsStore;
  bulkStore: BulkStore;
}
