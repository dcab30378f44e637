import { ACCESS_METHODS } from './catalogue';
import { createTag, formatTagReference, getTagState } from './tag';
import { buildInspection, buildJob, buildRecord, buildTag } from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const SHIFT_MS = 12 * 60 * 60 * 1000;

function createPodiumTag({
  now = TEST_TIME,
  inspections = [buildInspection()],
  ...jobFields
} = {}) {
  const job = buildJob({ chosenMethodId: 'podium_step', status: 'Ready', ...jobFields });
  return createTag('tag-1', buildRecord({ job, inspections }), { methods: ACCESS_METHODS, now });
}

describe('createTag', () => {
  it('returns an unexported tag with no re-inspection', () => {
    expect(createPodiumTag()).toMatchObject({
      exportedAt: null,
      imageFileName: null,
      reinspectionOutcome: null,
      successorJobId: null,
    });
  });

  it('takes validUntil from the inspection, not from finalisedAt', () => {
    expect(createPodiumTag({ now: TEST_TIME + 5000 })).toMatchObject({
      finalisedAt: TEST_TIME + 5000,
      validUntil: TEST_TIME + SHIFT_MS,
    });
  });

  it('stores every open Check point', () => {
    expect(
      createPodiumTag({ height_m: 3.2, hazards: ['public_area'] }).verdictSnapshot,
    ).toMatchObject({
      flag: 'Check',
      reasons: ['Public area: fence off the ground below', 'Close to its 3.5 m limit'],
    });
  });

  it('stores the names, figures and checklist wording', () => {
    expect(createPodiumTag().setDownSnapshot).toMatchObject({
      method: { name: 'Podium step', maxLoad_kg: 150 },
      surfaceName: 'Concrete slab',
      ground: { bearing: { allowable_tm2: 30, ladenMass_kg: 190 } },
      inspection: buildInspection(),
    });
  });

  it('returns a tag that survives JSON serialisation', () => {
    const tag = createPodiumTag();
    expect(JSON.parse(JSON.stringify(tag))).toEqual(tag);
  });

  it.each([
    ['a Draft job', { status: 'Draft' }],
    ['a Tagged job', { status: 'Tagged' }],
    ['no chosen method', { chosenMethodId: null }],
    ['a NotSuitable method', { height_m: 9 }],
    ['a method that awaits pads', { surfaceId: 'turf' }],
    ['no inspection', { inspections: [] }],
    ['a failed inspection', { inspections: [buildInspection({ result: 'Fail' })] }],
    ['an expired inspection', { now: TEST_TIME + SHIFT_MS }],
  ])('throws JobNotReady for %s', (_name, options) => {
    expect(() => createPodiumTag(options)).toThrow(
      expect.objectContaining({ code: 'JobNotReady' }),
    );
  });
});

describe('getTagState', () => {
  it.each([
    ['InDate', SHIFT_MS - 1, null],
    ['Expired', SHIFT_MS, null],
    ['Expired', -SHIFT_MS, null],
    ['Superseded', 0, { result: 'Superseded' }],
    ['Superseded', SHIFT_MS, { result: 'Superseded' }],
    ['DoNotUse', 0, { result: 'DoNotUse' }],
    ['DoNotUse', SHIFT_MS, { result: 'DoNotUse' }],
  ])(
    'returns %s after %p ms with reinspectionOutcome %j',
    (expected, elapsed_ms, reinspectionOutcome) => {
      expect(getTagState(buildTag({ reinspectionOutcome }), TEST_TIME + elapsed_ms)).toBe(expected);
    },
  );
});

describe('formatTagReference', () => {
  it('groups the first eight hexadecimal digits in upper case', () => {
    expect(formatTagReference('7a2f91cd-0b1e-4c55-9d3a-5e6f7a8b9c0d')).toBe('7A2F-91CD');
  });
});
