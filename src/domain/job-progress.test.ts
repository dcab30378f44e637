import { getJobProgress, JOB_STEPS } from './job-progress';
import type { JobRecord } from './record-types';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  EXPIRED_RULE_CONTEXT,
  RULE_CONTEXT,
} from '../../test/support/record-presets';

const BOOM_JOB = { chosenMethodId: 'boom_lift', height_m: 22 } as const;

function summariseProgress(record: JobRecord, rules = RULE_CONTEXT) {
  const { isComplete, nextStep } = getJobProgress(record, record.job.chosenMethodId!, rules);
  return { completedSteps: JOB_STEPS.filter((step) => isComplete[step]), nextStep };
}

it.each([
  ['a method that needs no pads', ['Ground'], 'Inspect', buildSelectedRecord()],
  ['a method waiting for pads', [], 'Ground', buildSelectedRecord(BOOM_JOB)],
  ['an overloaded pad', [], 'Ground', buildSelectedRecord({ ...BOOM_JOB, pad_mm: 450 })],
  [
    'a pad whose result is Check',
    ['Ground'],
    'Inspect',
    buildSelectedRecord({ ...BOOM_JOB, pad_mm: 500 }),
  ],
  ['a Pass with no pads yet', ['Inspect'], 'Ground', buildInspectedRecord(BOOM_JOB)],
  ['a Fail', ['Ground'], 'Inspect', buildInspectedRecord({ inspection: { result: 'Fail' } })],
  ['a Pass with no photo', ['Ground', 'Inspect'], 'Tag', buildInspectedRecord()],
  ['a photo', ['Ground', 'Photo'], 'Inspect', buildSelectedRecord({ photos: [{}] })],
  [
    'a photo of another method',
    ['Ground'],
    'Inspect',
    buildSelectedRecord({ photos: [{ methodId: 'step_ladder' }] }),
  ],
])('for %s, completes %j and returns nextStep %s', (_, completedSteps, nextStep, record) => {
  expect(summariseProgress(record)).toEqual({ completedSteps, nextStep });
});

it('returns to Inspect when the Pass of a Ready job expires', () => {
  expect(summariseProgress(buildInspectedRecord(), EXPIRED_RULE_CONTEXT).nextStep).toBe('Inspect');
});
