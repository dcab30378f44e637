import { getChecklist } from './catalogue';
import type { AccessMethod, ChecklistItem } from './catalogue-types';
import {
  calculateValidUntil,
  findOutdatedReason,
  type OutdatedReason,
} from './inspection-validity';
import type {
  AnswerValue,
  InspectionAnswer,
  InspectionDraft,
  Job,
  Timestamp,
} from './record-types';

export interface InspectionSubject {
  job: Job;
  method: AccessMethod;
  now: Timestamp;
}

export function createInspectionDraft(input: {
  job: Job;
  method: AccessMethod;
  equipmentId: string;
  previouslyFailedAnswers: InspectionAnswer[];
}): InspectionDraft {
  return {
    jobId: input.job.id,
    methodId: input.method.id,
    height_m: input.job.height_m,
    figuresRevisionId: input.method.figuresRevisionId ?? null,
    equipmentId: input.equipmentId,
    values: {},
    notes: {},
    previouslyFailedItemIds: input.previouslyFailedAnswers.map(({ itemId }) => itemId),
    startedAt: null,
  };
}

export function findDraftOutdatedReason(
  draft: InspectionDraft,
  subject: InspectionSubject,
): OutdatedReason | null {
  if (draft.startedAt === null) return null;
  const validUntil = calculateValidUntil(subject.method.class, draft.startedAt);
  return findOutdatedReason({ ...draft, startedAt: draft.startedAt, validUntil }, subject);
}

/** An outdated draft keeps its notes and Fail answers; every other item must be answered again. */
export function refreshInspectionDraft(
  draft: InspectionDraft,
  subject: InspectionSubject,
): InspectionDraft {
  const { figuresRevisionId = null, ownEquipment } = subject.method;
  const isSameEquipment = draft.figuresRevisionId === figuresRevisionId;
  const current = {
    ...draft,
    height_m: subject.job.height_m,
    figuresRevisionId,
    equipmentId: isSameEquipment ? draft.equipmentId : (ownEquipment?.equipmentId ?? ''),
  };
  if (findDraftOutdatedReason(draft, subject) === null) return current;
  const failedEntries = Object.entries(draft.values).filter(([, value]) => value === 'Fail');
  return { ...current, values: Object.fromEntries(failedEntries), startedAt: null };
}

export function isAnswerAllowed(
  draft: InspectionDraft,
  itemId: string,
  value: AnswerValue,
): boolean {
  return value !== 'NA' || !draft.previouslyFailedItemIds.includes(itemId);
}

export function answerItem(
  draft: InspectionDraft,
  answer: { itemId: string; value: AnswerValue; now: Timestamp },
): InspectionDraft {
  return {
    ...draft,
    values: { ...draft.values, [answer.itemId]: answer.value },
    startedAt: draft.startedAt ?? answer.now,
  };
}

export function listUnansweredItems(draft: InspectionDraft, method: AccessMethod): ChecklistItem[] {
  return getChecklist(method.class).filter(({ id }) => {
    const value = draft.values[id];
    return value === undefined || !isAnswerAllowed(draft, id, value);
  });
}

export function findSubmitBlocker(
  draft: InspectionDraft,
  method: AccessMethod,
): 'Unanswered' | 'AllNotApplicable' | null {
  if (listUnansweredItems(draft, method).length > 0) return 'Unanswered';
  const isAllNotApplicable = getChecklist(method.class).every(
    ({ id }) => draft.values[id] === 'NA',
  );
  return isAllNotApplicable ? 'AllNotApplicable' : null;
}
