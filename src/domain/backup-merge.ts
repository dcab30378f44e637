import { mergeRecordCopies } from './backup-merge-record';
import { demoteIfUnqualified, type RuleContext } from './job-status';
import { resolveMethods } from './own-equipment';
import type { AccessTag, EquipmentRecord, Inspection, JobRecord } from './record-types';
import { recordReinspectionResult } from './reinspection';
import type { Settings } from './settings';

/** The contents of the phone, or of a backup. */
export interface UserData {
  records: JobRecord[];
  equipmentRecords: EquipmentRecord[];
  settings: Partial<Settings>;
}

/** One job's record on each side. */
export type RecordPair =
  { local: JobRecord; backup: JobRecord | null } | { local: null; backup: JobRecord };

export interface MergeContext extends RuleContext {
  addedEquipment: EquipmentRecord[];
  /** The failed inspections of every re-inspection job, keyed by its `previousJobId`. */
  reinspectionFails: Map<string, Inspection[]>;
}

function listMissingEquipment(local: UserData, backup: UserData): EquipmentRecord[] {
  return backup.equipmentRecords.filter((record) => {
    const localRecord = local.equipmentRecords.find(({ methodId }) => methodId === record.methodId);
    return !localRecord || (localRecord.equipment === null && record.equipment !== null);
  });
}

function groupReinspectionFails(records: JobRecord[]): Map<string, Inspection[]> {
  const failsByJobId = new Map<string, Inspection[]>();
  for (const { job, inspections } of records) {
    if (job.previousJobId === null) continue;
    const fails = inspections.filter(({ result }) => result === 'Fail');
    failsByJobId.set(job.previousJobId, [...(failsByJobId.get(job.previousJobId) ?? []), ...fails]);
  }
  return failsByJobId;
}

export function createMergeContext(local: UserData, backup: UserData, now: number): MergeContext {
  const addedEquipment = listMissingEquipment(local, backup);
  const keptEquipment = local.equipmentRecords.filter(
    (record) => !addedEquipment.some(({ methodId }) => methodId === record.methodId),
  );
  return {
    now,
    addedEquipment,
    methods: resolveMethods([...keptEquipment, ...addedEquipment]),
    reinspectionFails: groupReinspectionFails([...local.records, ...backup.records]),
  };
}

export function pairRecords(local: UserData, backup: UserData): RecordPair[] {
  const localJobIds = new Set(local.records.map(({ job }) => job.id));
  const backupRecords = new Map(backup.records.map((record) => [record.job.id, record]));
  return [
    ...local.records.map((record) => ({
      local: record,
      backup: backupRecords.get(record.job.id) ?? null,
    })),
    ...backup.records
      .filter(({ job }) => !localJobIds.has(job.id))
      .map((record) => ({ local: null, backup: record })),
  ];
}

/** Marks a tag that has no outcome when its method has failed since the tag's inspection. */
function recordLaterFails(
  { tag, inspections }: JobRecord,
  context: MergeContext,
): AccessTag | null {
  if (!tag || tag.reinspectionOutcome) return tag;
  const inspectedAt = tag.setDownSnapshot.inspection?.completedAt ?? tag.finalisedAt;
  return inspections
    .filter(({ completedAt }) => completedAt >= inspectedAt)
    .concat(context.reinspectionFails.get(tag.jobId) ?? [])
    .sort((a, b) => a.completedAt - b.completedAt)
    .reduce(recordReinspectionResult, tag);
}

/** Relies on the merge keeping the key order of every local object that it does not change. */
function isUnchanged(merged: JobRecord, local: JobRecord | null): boolean {
  return local !== null && JSON.stringify(merged) === JSON.stringify(local);
}

function combinePair(pair: RecordPair): JobRecord {
  if (pair.local === null) return pair.backup;
  return pair.backup ? mergeRecordCopies(pair.local, pair.backup) : pair.local;
}

/** The record to store, or null when the local one stays as it is. */
export function mergeRecordPair(pair: RecordPair, context: MergeContext): JobRecord | null {
  const combined = combinePair(pair);
  const merged = { ...combined, tag: recordLaterFails(combined, context) };

  // A job that the backup does not affect is not evaluated, or time alone would change it.
  const hasNewFigures = context.addedEquipment.some(
    ({ methodId }) => methodId === merged.job.chosenMethodId,
  );
  if (!hasNewFigures && isUnchanged(merged, pair.local)) return null;

  const evaluated = { ...merged, job: demoteIfUnqualified(merged, context) };
  return isUnchanged(evaluated, pair.local) ? null : evaluated;
}

function hasInspector({ inspector }: Partial<Settings>): boolean {
  return Object.values(inspector ?? {}).some((value) => value !== '');
}

/** Never includes `lastBackupAt`: the backup does not cover this phone's own jobs. */
export function selectMissingSettings(
  local: Partial<Settings>,
  backup: Partial<Settings>,
): Partial<Settings> {
  const { appearance, defaultTaskKind, inspector } = backup;
  return {
    ...(appearance && !local.appearance && { appearance }),
    ...(defaultTaskKind && !local.defaultTaskKind && { defaultTaskKind }),
    ...(hasInspector(backup) && !hasInspector(local) && { inspector }),
  };
}
