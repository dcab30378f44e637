import { ACCESS_METHODS, getChecklist, getMethod } from './catalogue';
import { completeInspection, formatInspectionResult } from './inspection';
import { buildInspection, buildInspectionDraft, buildJob } from '../../test/support/builders';
import { HOUR_MS, TEST_TIME } from '../../test/support/time-constants';

const inspector = { name: 'Sam Reid', position: 'Site supervisor', company: 'Reid & Sons' };

/** Completes a podium draft whose first answer was at TEST_TIME. */
function completeDraft({
  defaultValue = 'Pass',
  values,
  now = TEST_TIME,
  updatedAt = now,
  ...draftFields
} = {}) {
  const defaultValues = Object.fromEntries(
    getChecklist('podium').map(({ id }) => [id, defaultValue]),
  );
  return completeInspection({
    id: 'inspection-1',
    job: buildJob({ updatedAt }),
    method: getMethod(ACCESS_METHODS, 'podium_step'),
    draft: buildInspectionDraft({
      values: { ...defaultValues, ...values },
      startedAt: TEST_TIME,
      ...draftFields,
    }),
    inspector,
    now,
  });
}

describe('completeInspection', () => {
  it.each([
    ['Pass', {}],
    ['Pass', { podium_stabilisers: 'NA' }],
    ['Fail', { podium_gate: 'Fail' }],
  ])('returns %s when every answer is Pass except %j', (expected, values) => {
    expect(completeDraft({ values }).result).toBe(expected);
  });

  it('copies the checklist wording in order', () => {
    expect(completeDraft().answers.map(({ itemId, text }) => ({ id: itemId, text }))).toEqual(
      getChecklist('podium'),
    );
  });

  it('records the inspector, equipmentId and height_m', () => {
    expect(completeDraft({ equipmentId: ' P-07 ' })).toMatchObject({
      inspector,
      equipmentId: 'P-07',
      height_m: 2.8,
    });
  });

  it('attaches a trimmed note to its item', () => {
    const { answers } = completeDraft({ notes: { podium_gate: ' Latch is stiff ' } });
    expect(answers.filter(({ note }) => note !== '')).toMatchObject([
      { itemId: 'podium_gate', note: 'Latch is stiff' },
    ]);
  });

  it('counts validUntil from the first answer', () => {
    expect(completeDraft({ now: TEST_TIME + 3 * HOUR_MS })).toMatchObject({
      startedAt: TEST_TIME,
      completedAt: TEST_TIME + 3 * HOUR_MS,
      validUntil: TEST_TIME + 12 * HOUR_MS,
    });
  });

  it.each([
    ['InspectionIncomplete', 'an unanswered item', { values: { podium_gate: undefined } }],
    ['InspectionIncomplete', 'NA throughout', { defaultValue: 'NA' }],
    [
      'InspectionIncomplete',
      'NA on a previously failed item',
      { values: { podium_gate: 'NA' }, previouslyFailedItemIds: ['podium_gate'] },
    ],
    ['InspectionOutdated', 'an expired Pass', { now: TEST_TIME + 12 * HOUR_MS }],
    ['InspectionOutdated', 'a Pass of other figures', { figuresRevisionId: 'revision-1' }],
  ])('throws %s for %s', (code, _name, options) => {
    expect(() => completeDraft(options)).toThrow(expect.objectContaining({ code }));
  });

  it('keeps completedAt at updatedAt when the clock has been set back', () => {
    expect(completeDraft({ updatedAt: TEST_TIME + HOUR_MS }).completedAt).toBe(TEST_TIME + HOUR_MS);
  });

  it('records a Fail even when the draft has expired', () => {
    expect(
      completeDraft({ values: { podium_gate: 'Fail' }, now: TEST_TIME + 24 * HOUR_MS }).result,
    ).toBe('Fail');
  });
});

describe('formatInspectionResult', () => {
  it.each([
    ['Pass · 3 of 3', 'Pass', ['Pass', 'Pass', 'Pass']],
    ['Pass · 2 of 3 · 1 N/A', 'Pass', ['Pass', 'NA', 'Pass']],
    ['Fail · 1 of 3 failed · 1 N/A', 'Fail', ['Pass', 'NA', 'Fail']],
  ])('returns %p', (expected, result, values) => {
    const inspection = buildInspection({ result, answers: values.map((value) => ({ value })) });
    expect(formatInspectionResult(inspection)).toBe(expected);
  });
});
