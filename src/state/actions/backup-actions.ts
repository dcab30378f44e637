import { reloadState, type ActionContext } from '../app-state';
import type { TaskOptions } from '../backup/backup-task';
import { createBackup, type BackupSummary } from '../backup/create-backup';
import { applyRestore, type RestorePlan } from '../backup/restore-backup';
import type { RestoreSummary } from '../backup/restore-changes';

export async function backUpRecords(
  context: ActionContext,
  options: TaskOptions,
): Promise<BackupSummary> {
  const summary = await createBackup(context, options);
  await reloadState(context);
  return summary;
}

export async function restoreRecords(
  context: ActionContext,
  plan: RestorePlan,
  options: TaskOptions,
): Promise<RestoreSummary> {
  const summary = await applyRestore(context, plan, options);
  await reloadState(context);
  return summary;
}
