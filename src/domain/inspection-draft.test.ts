import { ACCESS_METHODS, getChecklist, getMethod } from './catalogue';
import {
  answerItem,
  createInspectionDraft,
  findDraftOutdatedReason,
  findSubmitBlocker,
  isAnswerAllowed,
  listUnansweredItems,
  refreshInspectionDraft,
} from './inspection-draft';
import { buildInspectionDraft, buildJob } from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const tower = getMethod(ACCESS_METHODS, 'tower_narrow');

function buildAnsweredDraft(defaultValue, values = {}) {
  const defaultValues = Object.fromEntries(
    getChecklist('tower').map(({ id }) => [id, defaultValue]),
  );
  return buildInspectionDraft({
    methodId: tower.id,
    height_m: 6,
    values: { ...defaultValues, ...values },
    startedAt: TEST_TIME,
  });
}

describe('createInspectionDraft', () => {
  const draft = createInspectionDraft({
    job: buildJob(),
    method: tower,
    equipmentId: 'T-12',
    previouslyFailedAnswers: [{ itemId: 'tower_castors', value: 'Fail' }],
  });

  it('pre-answers no item', () => {
    expect(listUnansweredItems(draft, tower)).toEqual(getChecklist('tower'));
  });

  it('leaves startedAt null', () => {
    expect(draft.startedAt).toBeNull();
  });

  it.each([
    ['tower_castors', 'NA', false],
    ['tower_castors', 'Pass', true],
    ['tower_castors', 'Fail', true],
    ['tower_wind', 'NA', true],
  ])('makes isAnswerAllowed(%s, %s) %p after tower_castors failed', (itemId, value, expected) => {
    expect(isAnswerAllowed(draft, itemId, value)).toBe(expected);
  });
});

describe('answerItem', () => {
  const firstDraft = answerItem(buildInspectionDraft(), {
    itemId: 'podium_gate',
    value: 'Pass',
    now: TEST_TIME,
  });
  const secondDraft = answerItem(firstDraft, {
    itemId: 'podium_gate',
    value: 'Fail',
    now: TEST_TIME + 1000,
  });

  it('keeps startedAt at the time of the first answer', () => {
    expect(secondDraft.startedAt).toBe(TEST_TIME);
  });

  it('replaces an earlier answer to the item', () => {
    expect(secondDraft.values).toEqual({ podium_gate: 'Fail' });
  });
});

describe('listUnansweredItems', () => {
  it('includes a previously failed item that is answered NA', () => {
    const draft = {
      ...buildAnsweredDraft('Pass', { tower_castors: 'NA' }),
      previouslyFailedItemIds: ['tower_castors'],
    };
    expect(listUnansweredItems(draft, tower)).toMatchObject([{ id: 'tower_castors' }]);
  });
});

describe('findSubmitBlocker', () => {
  it.each([
    [null, 'Pass', {}],
    [null, 'NA', { tower_wind: 'Fail' }],
    ['Unanswered', 'Pass', { tower_wind: undefined }],
    ['AllNotApplicable', 'NA', {}],
    ['AllNotApplicable', 'NA', { removed_item: 'Pass' }],
  ])('returns %p when every answer is %s except %j', (expected, defaultValue, values) => {
    expect(findSubmitBlocker(buildAnsweredDraft(defaultValue, values), tower)).toBe(expected);
  });
});

describe('a resumed draft', () => {
  const subject = { job: buildJob({ height_m: 6 }), method: tower, now: TEST_TIME + WEEK_MS - 1 };
  const draft = {
    ...buildAnsweredDraft('Pass', { tower_castors: 'Fail', tower_wind: 'NA' }),
    notes: { tower_castors: 'Brake seized' },
  };

  it('is unchanged while it is current', () => {
    expect(refreshInspectionDraft(draft, subject)).toEqual(draft);
  });

  it('takes the equipmentId of new figures on refresh', () => {
    const ownEquipment = { name: 'Hired tower', equipmentId: 'T-13' };
    const method = { ...tower, figuresRevisionId: 'revision-1', ownEquipment };
    expect(refreshInspectionDraft(draft, { ...subject, method }).equipmentId).toBe('T-13');
  });

  describe.each([
    ['HeightChanged', { ...subject, job: buildJob({ height_m: 8 }) }],
    ['FiguresChanged', { ...subject, method: { ...tower, figuresRevisionId: 'revision-1' } }],
    ['Expired', { ...subject, now: TEST_TIME + WEEK_MS }],
  ])('that is outdated by %s', (reason, changedSubject) => {
    it('reports the reason', () => {
      expect(findDraftOutdatedReason(draft, changedSubject)).toBe(reason);
    });

    it('keeps only its Fail answers and notes on refresh', () => {
      const { values, notes } = refreshInspectionDraft(draft, changedSubject);
      expect({ values, notes }).toEqual({ values: { tower_castors: 'Fail' }, notes: draft.notes });
    });

    it('is current after a refresh and a new answer', () => {
      const answer = { itemId: 'tower_wind', value: 'Pass', now: changedSubject.now };
      const answeredDraft = answerItem(refreshInspectionDraft(draft, changedSubject), answer);
      expect(findDraftOutdatedReason(answeredDraft, changedSubject)).toBeNull();
    });
  });
});
