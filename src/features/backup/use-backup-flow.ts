import { useEffect, useRef, useState } from 'react';

import { useCommand } from '@/lib/use-command';
import { BackupError, type BackupErrorCode } from '@/state/backup/backup-error';
import type { BackupProgress, TaskOptions } from '@/state/backup/backup-task';
import type { BackupSummary } from '@/state/backup/create-backup';
import { discardRestore } from '@/state/backup/restore-backup';
import type { RestoreSummary } from '@/state/backup/restore-changes';
import { useActions } from '@/state/hooks/use-app-store';

export type BackupOutcome =
  | { kind: 'backedUp'; summary: BackupSummary }
  | { kind: 'restored'; summary: RestoreSummary }
  | { kind: 'failed'; code: BackupErrorCode };

interface BackupFlow {
  /** null while no task is running. */
  progress: BackupProgress | null;
  outcome: BackupOutcome | null;
  startBackup: () => void;
  startRestore: () => void;
  cancelTask: () => void;
}

type Task = (options: TaskOptions) => Promise<BackupOutcome | null>;

function convertErrorToOutcome(error: unknown): BackupOutcome {
  if (!(error instanceof BackupError)) throw error;
  return { kind: 'failed', code: error.code };
}

/** Runs one task at a time, and cancels it if the screen closes. */
export function useBackupFlow(
  confirmPlan: (summary: RestoreSummary) => Promise<boolean>,
): BackupFlow {
  const { backUpRecords, planRestore, restoreRecords } = useActions();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const taskCommand = useCommand(async (task: Task) => {
    controllerRef.current = new AbortController();
    setOutcome(null);
    await task({ signal: controllerRef.current.signal, onProgress: setProgress })
      .catch(convertErrorToOutcome)
      .then(setOutcome)
      .finally(() => setProgress(null));
  });

  async function runBackup(options: TaskOptions): Promise<BackupOutcome> {
    return { kind: 'backedUp', summary: await backUpRecords(options) };
  }

  async function runRestore(options: TaskOptions): Promise<BackupOutcome | null> {
    const plan = await planRestore(options);
    if (plan === null) return null;
    setProgress(null);
    const { summary } = plan;
    if (summary.hasChanges && (await confirmPlan(summary))) {
      return { kind: 'restored', summary: await restoreRecords(plan, options) };
    }
    await discardRestore(plan);
    return summary.hasChanges
      ? { kind: 'failed', code: 'Cancelled' }
      : { kind: 'restored', summary };
  }

  return {
    progress,
    outcome,
    startBackup: () => taskCommand.run(runBackup),
    startRestore: () => taskCommand.run(runRestore),
    cancelTask: () => controllerRef.current?.abort(),
  };
}
