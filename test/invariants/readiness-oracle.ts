// A second implementation of the rules in docs/rules.md. It imports data and types only, so that
// a defect in src/domain cannot affect both sides of an assertion.

import methods from '@/domain/data/methods.json';
import surfaces from '@/domain/data/surfaces.json';
import type { Inspection, Job, JobRecord, OwnEquipment } from '@/domain/record-types';

const DUTY_ORDER = ['Light', 'Medium', 'Heavy'];

/** The default foot plate of 0.01 m². */
const FOOT_SIDE_MM = 100;

type Figures = ReturnType<typeof getFigures>;

function getFigures(methodId: string, equipment: OwnEquipment | null) {
  const typical = methods.find(({ id }) => id === methodId)!;
  const figures = { ...typical, maxWheelLoad_kg: null, ...equipment };
  if (typical.class !== 'tower') return figures;
  const outdoorLimit_m = typical.maxOutdoorHeight_m ?? typical.maxHeight_m;
  return { ...figures, maxOutdoorHeight_m: Math.min(figures.maxHeight_m, outdoorLimit_m) };
}

function listTrueKeys(conditions: Record<string, boolean>) {
  return Object.keys(conditions).filter((key) => conditions[key]);
}

function listSiteViolations(job: Job, figures: Figures) {
  const heightLimit_m = (job.isIndoors ? null : figures.maxOutdoorHeight_m) ?? figures.maxHeight_m;
  return listTrueKeys({
    excluded: job.hazards
      .filter((hazard) => !(hazard === 'slope' && figures.hasAdjusters))
      .filter((hazard) => !(hazard === 'live_doorway' && job.isDoorLocked))
      .some((hazard) => figures.excludedBy.includes(hazard)),
    aboveHeightLimit: job.height_m > heightLimit_m,
    belowMinimumHeight: job.height_m < figures.minHeight_m - 0.5,
    aboveDuty: DUTY_ORDER.indexOf(job.duty) > DUTY_ORDER.indexOf(figures.dutyMax),
  });
}

/** Bare feet that overload the ground cover both a chosen pad of 0 and waiting for pads. */
function listGroundViolations({ job, groundChecks }: JobRecord, figures: Figures) {
  const surface_tm2 = surfaces.find(({ id }) => id === job.surfaceId)!.allowable_tm2;
  const allowable_tm2 = Math.min(surface_tm2, job.hazards.includes('soft_ground') ? 4 : Infinity);
  const groundCheck = groundChecks.filter(({ methodId }) => methodId === figures.id).at(-1);
  const capacity_kg = (allowable_tm2 * (groundCheck?.chosenPad_mm || FOOT_SIDE_MM) ** 2) / 1000;
  const legLoad_kg = ((figures.selfMass_kg + figures.maxLoad_kg) * 1.5) / figures.legCount;
  return listTrueKeys({
    groundTooWeak: allowable_tm2 < figures.minBearing_tm2,
    legOverload: legLoad_kg > capacity_kg,
    wheelOverload: (figures.maxWheelLoad_kg ?? 0) > capacity_kg,
  });
}

export function findChosenInspection({ job, inspections }: JobRecord) {
  return inspections.filter(({ methodId }) => methodId === job.chosenMethodId).at(-1);
}

export function calculateExpiryTime(inspection: Inspection) {
  const start = new Date(inspection.startedAt);
  return inspection.class === 'tower'
    ? start.setDate(start.getDate() + 7)
    : start.setUTCHours(start.getUTCHours() + 12);
}

/** The reasons, other than expiry, for which `record` must not be Ready or become Tagged. */
export function listViolations(
  record: JobRecord,
  equipment: OwnEquipment | null,
  voidedInspectionIds: ReadonlySet<string>,
) {
  const { job } = record;
  const inspection = findChosenInspection(record);
  if (!inspection) return ['notInspected'];

  const figures = getFigures(inspection.methodId, equipment);
  const values = inspection.answers.map(({ value }) => value);
  return [
    ...listSiteViolations(job, figures),
    ...listGroundViolations(record, figures),
    ...listTrueKeys({
      inspectionNotPassed: values.includes('Fail') || !values.includes('Pass'),
      inspectionVoided: voidedInspectionIds.has(inspection.id),
      towerHeightChanged: figures.class === 'tower' && inspection.height_m !== job.height_m,
    }),
  ];
}
