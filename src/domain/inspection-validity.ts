import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import type { AccessMethod, EquipmentClass } from './catalogue-types';
import { findLatestForMethod } from './method-records';
import type {
  Inspection,
  InspectionDraft,
  JobConditions,
  JobRecord,
  Timestamp,
} from './record-types';

const TOWER_VALIDITY_DAYS = 7;
const SHIFT_HOURS = 12;
/** One hour, which allows for a clock that is put back by hand in autumn. */
export const CLOCK_TOLERANCE_MS = 3_600_000;

/** Why answers given earlier no longer describe the equipment. */
export type OutdatedReason = 'HeightChanged' | 'FiguresChanged' | 'Expired';

export type InspectionState = 'Missing' | 'Failed' | 'FailNotSubmitted' | OutdatedReason | 'Passed';

/** Days are calendar days in the phone's time zone, so the time of day survives a clock change. */
export function calculateValidUntil(
  equipmentClass: EquipmentClass,
  startedAt: Timestamp,
): Timestamp {
  const validUntil =
    equipmentClass === 'tower'
      ? addDays(startedAt, TOWER_VALIDITY_DAYS)
      : addHours(startedAt, SHIFT_HOURS);
  return validUntil.getTime();
}

/** Also true when the clock has been set back to before `startedAt`, which leaves the age unknown. */
export function hasExpired(
  period: { startedAt: Timestamp; validUntil: Timestamp },
  now: Timestamp,
): boolean {
  return now >= period.validUntil || period.startedAt - now > CLOCK_TOLERANCE_MS;
}

export function findOutdatedReason(
  inspection: Pick<Inspection, 'height_m' | 'figuresRevisionId' | 'startedAt' | 'validUntil'>,
  current: { method: AccessMethod; job: JobConditions; now: Timestamp },
): OutdatedReason | null {
  const { method, job, now } = current;
  // A tower at another height is another build.
  if (method.class === 'tower' && inspection.height_m !== job.height_m) return 'HeightChanged';
  if (inspection.figuresRevisionId !== (method.figuresRevisionId ?? null)) return 'FiguresChanged';
  return hasExpired(inspection, now) ? 'Expired' : null;
}

export function hasFailedAnswer(draft: InspectionDraft): boolean {
  return Object.values(draft.values).includes('Fail');
}

/** The latest inspection of `method` counts. A Fail never becomes outdated. */
export function getInspectionState(
  record: JobRecord,
  method: AccessMethod,
  now: Timestamp,
): InspectionState {
  const inspection = findLatestForMethod(record.inspections, method.id);
  if (inspection?.result === 'Fail') return 'Failed';

  const draft = findLatestForMethod(record.inspectionDrafts, method.id);
  if (draft && hasFailedAnswer(draft)) return 'FailNotSubmitted';

  if (inspection === null) return 'Missing';
  return findOutdatedReason(inspection, { method, job: record.job, now }) ?? 'Passed';
}
