import { publishSettings, publishUserData, type ActionContext } from '../app-state';
import type { TaskOptions } from '../backup/backup-task';
import { createBackup, type BackupSummary } from '../backup/create-backup';
import { applyRestore, type RestorePlan } from '../backup/restore-backup';
import type { RestoreSummary } from '../backup/restore-changes';

export async function backUpRecords(
  context: ActionContext,
  options: TaskOptions,
): Promise<BackupSummary> {
  const summary = await createBackup(context, options);
  publishSettings(context, { lastBackupAt: summary.createdAt });
  return summary;
}

export async function restoreRecords(
  context: ActionContext,
  plan: RestorePlan,
  options: TaskOptions,
): Promise<RestoreSummary> {
  const { summary, changedData } = await applyRestore(context, plan, options);
  publishUserData(context, changedData);
  return summary;
}
