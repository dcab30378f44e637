import type { JobListItem } from '@/db/store-types';
import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { getDisplayState } from '@/domain/display-state';
import { joinParts } from '@/domain/format';
import { formatTime } from '@/domain/format-date';
import type { RuleContext } from '@/domain/job-status';
import type { JobStatus } from '@/domain/record-types';
import type { DisplayState } from '@/domain/verdict-types';

/** Primitives only, so that reloading the list renders only the rows that changed. */
export interface JobRowModel {
  id: string;
  siteLabel: string;
  details: string;
  methodId: MethodId | null;
  status: JobStatus;
  state: DisplayState | null;
}

export function createJobRowModel(
  { record, listedAt }: JobListItem,
  rules: RuleContext,
): JobRowModel {
  const { id, siteLabel, status, chosenMethodId: methodId } = record.job;
  const snapshot = record.tag?.setDownSnapshot;
  const method = snapshot?.method ?? (methodId && getMethod(rules.methods, methodId));
  const details = joinParts([
    method?.name ?? 'No method yet',
    snapshot?.inspection?.equipmentId,
    formatTime(listedAt),
  ]);
  return { id, siteLabel, details, methodId, status, state: getDisplayState(record, rules) };
}
