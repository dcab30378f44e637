import type { Stores } from '@/db/store-types';
import type { AppServices } from '@/lib/services';

import { BackupError } from './backup-error';

const YIELD_INTERVAL_MS = 50;

export interface BackupDependencies {
  services: AppServices;
  stores: Stores;
}

export type BackupPhase =
  | 'ReadingJobs'
  | 'SavingJobs'
  | 'CopyingPhotos'
  | 'CheckingRecords'
  | 'CheckingPhotos'
  | 'Comparing';

export interface BackupProgress {
  phase: BackupPhase;
  /** 0..1 over the whole call. Never decreases. */
  fraction: number;
}

export interface TaskOptions {
  onProgress(progress: BackupProgress): void;
  signal: Pick<AbortSignal, 'aborted'>;
}

/** Maps the progress of one part of a task onto `start`..`end` of the whole. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: ({ phase, fraction }) =>
      options.onProgress({ phase, fraction: start * (1 - fraction) + end * fraction }),
  };
}

function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal.aborted) throw new BackupError('Cancelled', 'signal was aborted');
}

/** Yields to the event loop, so that the progress is painted and a tap on Cancel is handled. */
export async function reportProgress(
  options: TaskOptions,
  progress: BackupProgress,
): Promise<void> {
  options.onProgress(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(options);
}

/** Yields by elapsed time, not after every item: a timer costs a whole frame in React Native. */
export async function processItems<Item>(
  items: readonly Item[],
  phase: BackupPhase,
  options: TaskOptions,
  processItem: (item: Item) => Promise<void> | void,
): Promise<void> {
  let lastYieldTime = -Infinity;
  for (const [index, item] of items.entries()) {
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await reportProgress(options, { phase, fraction: index / items.length });
      lastYieldTime = performance.now();
    }
    await processItem(item);
    throwIfCancelled(options);
  }
}
