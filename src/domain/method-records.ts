import type { MethodId } from './catalogue-types';

/** `records` must be oldest first. */
export function findLatestForMethod<T extends { methodId: MethodId }>(
  records: readonly T[],
  methodId: MethodId,
): T | null {
  return records.filter((record) => record.methodId === methodId).at(-1) ?? null;
}
