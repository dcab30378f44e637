import { getDisplayState, getPassState } from './display-state';
import { buildInspection, buildInspectionDraft, buildRecord } from '../../test/support/builders';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
  EXPIRED_RULE_CONTEXT,
  FAILED_OUTCOME,
  RULE_CONTEXT,
  SUPERSEDED_OUTCOME,
} from '../../test/support/record-presets';
import { EXPIRY_TIME, HOUR_MS, TEST_TIME } from '../../test/support/time-constants';

const LAST_VALID_RULES = { ...RULE_CONTEXT, now: EXPIRY_TIME - 1 };

const supersededRecord = buildTaggedRecord({ tag: { reinspectionOutcome: SUPERSEDED_OUTCOME } });
const failedTagRecord = buildTaggedRecord({ tag: { reinspectionOutcome: FAILED_OUTCOME } });
const unsubmittedFailRecord = {
  ...buildInspectedRecord(),
  inspectionDrafts: [buildInspectionDraft({ values: { podium_gate: 'Fail' } })],
};

describe('getDisplayState', () => {
  it.each([
    [null, null, 'a job with no method', buildRecord()],
    [null, null, 'an uninspected Go method', buildSelectedRecord()],
    ['Go', 'Expired', 'a Ready job', buildInspectedRecord()],
    [
      'NotSuitable',
      'NotSuitable',
      'a passed method that is too low',
      buildInspectedRecord({ height_m: 9 }),
    ],
    ['DoNotUse', 'DoNotUse', 'a Fail', buildInspectedRecord({ inspection: { result: 'Fail' } })],
    ['DoNotUse', 'DoNotUse', 'an unsubmitted Fail after a Pass', unsubmittedFailRecord],
    [
      'DoNotUse',
      'DoNotUse',
      'an unsubmitted Fail in a first inspection',
      { ...unsubmittedFailRecord, job: buildSelectedRecord().job, inspections: [] },
    ],
    [
      null,
      null,
      'a Fail of another method',
      buildInspectedRecord({ inspection: { methodId: 'step_ladder', result: 'Fail' } }),
    ],
    ['Go', 'Expired', 'a Go tag', buildTaggedRecord()],
    ['Check', 'Expired', 'a Check tag', buildTaggedRecord({ hazards: ['public_area'] })],
    ['Superseded', 'Superseded', 'a superseded tag', supersededRecord],
    ['DoNotUse', 'DoNotUse', 'a tag that failed its re-inspection', failedTagRecord],
  ])('returns %s before 12 hours and %s from then on for %s', (before, after, _, record) => {
    expect(getDisplayState(record, LAST_VALID_RULES)).toBe(before);
    expect(getDisplayState(record, EXPIRED_RULE_CONTEXT)).toBe(after);
  });
});

describe('getPassState', () => {
  it.each([
    ['Go', 'a Ready job', buildInspectedRecord(), LAST_VALID_RULES],
    ['Expired', 'a Ready job after 12 hours', buildInspectedRecord(), EXPIRED_RULE_CONTEXT],
    [
      'NotSuitable',
      'a method that is too low',
      buildInspectedRecord({ height_m: 9 }),
      RULE_CONTEXT,
    ],
    ['Expired', 'a later unsubmitted Fail', unsubmittedFailRecord, RULE_CONTEXT],
    [
      'Expired',
      'changed figures',
      buildInspectedRecord({ inspection: { figuresRevisionId: 'revision-1' } }),
      RULE_CONTEXT,
    ],
    [
      'Expired',
      'a tower at another height',
      buildInspectedRecord({
        chosenMethodId: 'tower_wide',
        height_m: 6,
        inspection: { height_m: 5 },
      }),
      RULE_CONTEXT,
    ],
    ['Go', 'a tag in date', buildTaggedRecord(), LAST_VALID_RULES],
    ['Expired', 'a tag after 12 hours', buildTaggedRecord(), EXPIRED_RULE_CONTEXT],
    ['Expired', 'a superseded tag', supersededRecord, RULE_CONTEXT],
    ['Expired', 'a tag that failed its re-inspection', failedTagRecord, RULE_CONTEXT],
  ])('returns %s for %s', (expected, _, record, rules) => {
    expect(getPassState(record, record.inspections[0], rules)).toBe(expected);
  });

  it.each([buildInspectedRecord(), buildTaggedRecord()])(
    'returns Expired for an earlier Pass of a $job.status job',
    (record) => {
      const earlierPass = buildInspection({ startedAt: TEST_TIME - HOUR_MS });
      const inspections = [earlierPass, ...record.inspections];
      expect(getPassState({ ...record, inspections }, earlierPass, RULE_CONTEXT)).toBe('Expired');
    },
  );
});
