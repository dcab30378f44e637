import { createDraftJob, editJob, markUpdated } from './job';
import { buildJob, buildJobInput } from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const now = TEST_TIME + 60_000;

describe('createDraftJob', () => {
  it('copies only the inputs of a Tagged job', () => {
    const input = buildJobInput({
      clientName: 'O’Neill & Sons',
      hazards: ['slope', 'live_doorway'],
      isDoorLocked: true,
      isIndoors: true,
      isLongDuration: true,
    });
    const taggedJob = buildJob({
      ...input,
      status: 'Tagged',
      chosenMethodId: 'tower_wide',
      previousJobId: 'job-0',
    });

    expect(createDraftJob(taggedJob, { id: 'job-2', now })).toEqual({
      ...input,
      id: 'job-2',
      createdAt: now,
      updatedAt: now,
      status: 'Draft',
      chosenMethodId: null,
      previousJobId: null,
    });
  });

  it('clears isDoorLocked when hazards has no live_doorway', () => {
    expect(
      createDraftJob(buildJobInput({ isDoorLocked: true }), { id: 'job-2', now }).isDoorLocked,
    ).toBe(false);
  });
});

describe('editJob', () => {
  const readyJob = buildJob({
    status: 'Ready',
    chosenMethodId: 'podium_step',
    hazards: ['live_doorway', 'public_area'],
  });

  it.each([
    { height_m: 2.9 },
    { duty: 'Medium' },
    { taskKind: 'Inspection' },
    { surfaceId: 'tarmac' },
    { hazards: ['public_area'] },
    { isIndoors: true },
    { isDoorLocked: true },
    { isLongDuration: true },
  ])('returns a Ready job to Draft for the change %j', (changes) => {
    expect(editJob(readyJob, changes, now)).toEqual({
      ...readyJob,
      ...changes,
      status: 'Draft',
      updatedAt: now,
    });
  });

  it.each([{ siteLabel: 'Unit 5' }, { clientName: 'Reid' }, { siteAddress: '1 Mill Lane' }])(
    'keeps a job Ready for the change %j',
    (changes) => {
      expect(editJob(readyJob, changes, now)).toEqual({ ...readyJob, ...changes, updatedAt: now });
    },
  );

  it.each([{}, { height_m: 2.8 }, { hazards: ['public_area', 'live_doorway'] }])(
    'returns the same job for the equivalent input %j',
    (changes) => {
      expect(editJob(readyJob, changes, now)).toBe(readyJob);
    },
  );
});

describe('markUpdated', () => {
  it.each([0, -60_000])('increases updatedAt when the clock has moved by %p ms', (offset_ms) => {
    expect(markUpdated(buildJob(), TEST_TIME + offset_ms).updatedAt).toBeGreaterThan(TEST_TIME);
  });
});
