import { ACCESS_METHODS, getMethod } from './catalogue';
import { createGroundCheck } from './ground-check';
import { buildJob } from '../../test/support/builders';

const method = getMethod(ACCESS_METHODS, 'boom_lift');

describe('createGroundCheck', () => {
  it('records the figures and the result of the equal-share load, ignoring the peak load', () => {
    const job = buildJob({ updatedAt: 1234 });
    expect(createGroundCheck({ id: 'check-1', job, method, pad_mm: 550 })).toEqual({
      id: 'check-1',
      jobId: job.id,
      methodId: 'boom_lift',
      surfaceId: 'concrete_slab',
      legLoad_kN: expect.closeTo(64.12, 2),
      pressure_tm2: expect.closeTo(21.61, 2),
      allowable_tm2: 30,
      utilisation_pct: expect.closeTo(72.02, 2),
      minPad_mm: 500,
      chosenPad_mm: 550,
      result: 'Go',
      createdAt: 1234,
    });
  });

  it('applies the soft_ground hazard of the job', () => {
    const job = buildJob({ hazards: ['soft_ground'] });
    expect(createGroundCheck({ id: 'check-1', job, method, pad_mm: 550 })).toMatchObject({
      allowable_tm2: 4,
      result: 'NotSuitable',
    });
  });
});
