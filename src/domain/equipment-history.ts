import type { MethodId } from './catalogue-types';
import { listAnswers } from './inspection';
import type { Inspection, InspectionAnswer, Job, JobRecord, Timestamp } from './record-types';

export interface EquipmentResult {
  job: Job;
  recordedAt: Timestamp;
  /** Empty for a Pass. */
  failedAnswers: InspectionAnswer[];
}

/** The form in which IDs are compared: "TW-1", "tw 1" and "TW1" are one ID. */
export function compactEquipmentId(equipmentId: string): string {
  return equipmentId.toLowerCase().replace(/[\s./–-]/g, '');
}

function listResults(
  { job, inspections, tag }: JobRecord,
  isSameEquipment: (inspection: Inspection) => boolean,
): EquipmentResult[] {
  const results = inspections.filter(isSameEquipment).map((inspection) => ({
    job,
    recordedAt: inspection.completedAt,
    failedAnswers: listAnswers(inspection, 'Fail'),
  }));
  // A failed re-inspection is also on the tag, where it survives the deletion of its own job.
  const taggedInspection = tag?.setDownSnapshot.inspection;
  if (
    taggedInspection &&
    isSameEquipment(taggedInspection) &&
    tag.reinspectionOutcome?.result === 'DoNotUse'
  ) {
    const { recordedAt, failedAnswers } = tag.reinspectionOutcome;
    results.push({ job, recordedAt, failedAnswers });
  }
  return results;
}

/** The equipment's latest result in `records` if it is a Fail, else null. */
export function findUnresolvedFailure(
  records: JobRecord[],
  equipment: { methodId: MethodId; equipmentId: string },
): EquipmentResult | null {
  const compactId = compactEquipmentId(equipment.equipmentId);
  if (compactId === '') return null;

  function isSameEquipment({ methodId, equipmentId }: Inspection): boolean {
    return methodId === equipment.methodId && compactEquipmentId(equipmentId) === compactId;
  }

  const [latest] = records
    .flatMap((record) => listResults(record, isSameEquipment))
    .sort((left, right) => right.recordedAt - left.recordedAt);
  return latest && latest.failedAnswers.length > 0 ? latest : null;
}
