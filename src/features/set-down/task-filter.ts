import type { AccessMethod, TaskKind } from '@/domain/catalogue-types';

/** The selected task chip, or null. It only hides rows and bars: ranks keep their numbers. */
export type TaskFilter = TaskKind | null;

export function isMethodVisible(method: AccessMethod, taskFilter: TaskFilter): boolean {
  return taskFilter === null || method.taskKinds.includes(taskFilter);
}
