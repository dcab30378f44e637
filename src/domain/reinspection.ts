import { listAnswers } from './inspection';
import type { AccessTag, Inspection, InspectionAnswer } from './record-types';

/** The answers that failed the tag's re-inspection, if it failed. */
export function listReinspectionFailures(tag: AccessTag): InspectionAnswer[] {
  return tag.reinspectionOutcome?.result === 'DoNotUse'
    ? tag.reinspectionOutcome.failedAnswers
    : [];
}

/** A Fail of the tagged method marks the previous tag at once; any other result leaves it. */
export function recordReinspectionResult(
  previousTag: AccessTag,
  inspection: Inspection,
): AccessTag {
  const isTaggedMethod = inspection.methodId === previousTag.verdictSnapshot.methodId;
  if (inspection.result === 'Pass' || !isTaggedMethod) return previousTag;
  return {
    ...previousTag,
    reinspectionOutcome: {
      result: 'DoNotUse',
      recordedAt: inspection.completedAt,
      failedAnswers: listAnswers(inspection, 'Fail'),
    },
  };
}

function isSameEquipment(left: AccessTag, right: AccessTag): boolean {
  return (
    left.verdictSnapshot.methodId === right.verdictSnapshot.methodId &&
    left.setDownSnapshot.inspection?.equipmentId === right.setDownSnapshot.inspection?.equipmentId
  );
}

/** "Do not use" is lifted only when the same equipment has since passed. */
export function supersedeTag(previousTag: AccessTag, newTag: AccessTag): AccessTag {
  const isStillFailed =
    previousTag.reinspectionOutcome?.result === 'DoNotUse' && !isSameEquipment(previousTag, newTag);
  return {
    ...previousTag,
    successorJobId: newTag.jobId,
    reinspectionOutcome: isStillFailed
      ? previousTag.reinspectionOutcome
      : { result: 'Superseded', recordedAt: newTag.finalisedAt },
  };
}
