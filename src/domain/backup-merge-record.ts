import type {
  AccessTag,
  Inspection,
  InspectionDraft,
  Job,
  JobRecord,
  ReinspectionOutcome,
  WorkfacePhoto,
} from './record-types';

/** Two copies of one job. `primary` is whichever of them supplies the job's own fields. */
interface Copies {
  local: JobRecord;
  backup: JobRecord;
  primary: JobRecord;
}

function includesId(items: readonly { id: string }[], id: string): boolean {
  return items.some((item) => item.id === id);
}

function unionById<Item extends { id: string }>(
  localItems: Item[],
  backupItems: Item[],
  resolveConflict: (local: Item, backup: Item) => Item,
): Item[] {
  const mergedItems = localItems.map((local) => {
    const backup = backupItems.find(({ id }) => id === local.id);
    return backup ? resolveConflict(local, backup) : local;
  });
  return [...mergedItems, ...backupItems.filter(({ id }) => !includesId(localItems, id))];
}

/** A tag outranks any edit, since its card prints the job's fields. */
function selectPrimaryCopy(local: JobRecord, backup: JobRecord): JobRecord {
  if (local.tag) return local;
  return backup.tag || backup.job.updatedAt > local.job.updatedAt ? backup : local;
}

function mergeInspections({ local, backup, primary }: Copies): Inspection[] {
  const inspections = unionById(local.inspections, backup.inspections, (localCopy, backupCopy) => {
    const [first, second] = primary === local ? [localCopy, backupCopy] : [backupCopy, localCopy];
    return {
      ...localCopy,
      actionTaken: first.actionTaken || second.actionTaken,
      furtherAction: first.furtherAction || second.furtherAction,
    };
  });
  // Of two inspections at the same time, the Fail is last and therefore counts.
  return inspections.sort(
    (a, b) =>
      a.completedAt - b.completedAt || Number(a.result === 'Fail') - Number(b.result === 'Fail'),
  );
}

/** The drafts of `record` that were not submitted in `otherCopy`. */
function listUnsubmittedDrafts(record: JobRecord, otherCopy: JobRecord): InspectionDraft[] {
  const unseenInspections = otherCopy.inspections.filter(
    ({ id }) => !includesId(record.inspections, id),
  );
  return record.inspectionDrafts.filter(
    (draft) =>
      !unseenInspections.some(
        ({ methodId, completedAt }) =>
          methodId === draft.methodId && completedAt >= (draft.startedAt ?? 0),
      ),
  );
}

function mergeDrafts({ local, backup, primary }: Copies): InspectionDraft[] {
  if (primary.tag) return [];
  const localDrafts = listUnsubmittedDrafts(local, backup);
  const backupDrafts = listUnsubmittedDrafts(backup, local).filter(
    (draft) => !localDrafts.some(({ methodId }) => methodId === draft.methodId),
  );
  return [...localDrafts, ...backupDrafts];
}

function mergePhotos({ local, backup, primary }: Copies): WorkfacePhoto[] {
  return unionById(local.photos, backup.photos, (localCopy, backupCopy) =>
    backupCopy.createdAt > localCopy.createdAt ? backupCopy : localCopy,
  )
    .map((photo) => {
      const isNewToTag =
        primary.tag && !primary.photos.some(({ fileName }) => fileName === photo.fileName);
      return isNewToTag ? { ...photo, isAddedAfterTagging: true } : photo;
    })
    .sort((a, b) => a.createdAt - b.createdAt);
}

function isLaterOutcome(
  outcome: ReinspectionOutcome | null,
  other: ReinspectionOutcome | null,
): boolean {
  if (!outcome || !other) return outcome !== null;
  if (outcome.recordedAt !== other.recordedAt) return outcome.recordedAt > other.recordedAt;
  return outcome.result === 'DoNotUse' && other.result !== 'DoNotUse';
}

function mergeTags(local: AccessTag | null, backup: AccessTag | null): AccessTag | null {
  if (!local || !backup) return local ?? backup;
  const [first, second] = isLaterOutcome(backup.reinspectionOutcome, local.reinspectionOutcome)
    ? [backup, local]
    : [local, backup];
  // Two phones can each finalise the job; the other tag's card is no export of this one.
  const hasLaterExport =
    backup.id === local.id && (backup.exportedAt ?? 0) > (local.exportedAt ?? 0);
  const { exportedAt, imageFileName } = hasLaterExport ? backup : local;
  return {
    ...local,
    exportedAt,
    imageFileName,
    reinspectionOutcome: first.reinspectionOutcome,
    successorJobId: first.successorJobId ?? second.successorJobId,
  };
}

/**
 * A job that became Ready without knowledge of a Fail returns to Draft even if its Pass is dated
 * later, since the clocks of two phones can disagree.
 */
function demoteForUnseenFail(primary: JobRecord, inspections: Inspection[]): Job {
  const { job } = primary;
  const hasUnseenFail = inspections.some(
    ({ id, methodId, result }) =>
      result === 'Fail' && methodId === job.chosenMethodId && !includesId(primary.inspections, id),
  );
  return job.status === 'Ready' && hasUnseenFail ? { ...job, status: 'Draft' } : job;
}

/** Combines two copies of one job. The caller evaluates the result's status. */
export function mergeRecordCopies(local: JobRecord, backup: JobRecord): JobRecord {
  const copies = { local, backup, primary: selectPrimaryCopy(local, backup) };
  const inspections = mergeInspections(copies);
  const groundChecks = unionById(local.groundChecks, backup.groundChecks, (localCopy) => localCopy);
  return {
    ...local,
    job: demoteForUnseenFail(copies.primary, inspections),
    groundChecks: groundChecks.sort((a, b) => a.createdAt - b.createdAt),
    inspections,
    inspectionDrafts: mergeDrafts(copies),
    photos: mergePhotos(copies),
    tag: mergeTags(local.tag, backup.tag),
  };
}
