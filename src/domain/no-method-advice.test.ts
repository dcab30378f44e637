import { ACCESS_METHODS } from './catalogue';
import { getNoMethodAdvice } from './no-method-advice';
import { rankMethods } from './ranking';
import { buildInspection, buildJob } from '../../test/support/builders';

function getAdvice(conditions, inspections = []) {
  const job = buildJob(conditions);
  return getNoMethodAdvice(
    job,
    rankMethods({ job, methods: ACCESS_METHODS, groundChecks: [], inspections }),
  );
}

describe('getNoMethodAdvice', () => {
  it.each([
    ['Go', 2.8],
    ['Check', 22],
  ])('returns null when the best flag is %s', (_flag, height_m) => {
    expect(getAdvice({ height_m })).toBeNull();
  });

  it.each([
    [{ height_m: 30 }, /30\.0 m.* all 12/, /^Stop and get a specialist’s advice/],
    [{ surfaceId: 'trench_edge' }, /trench edge.* all 12/, /^Move back from the trench edge/],
    [{ height_m: 22, surfaceId: 'turf' }, /22\.0 m.* 11 of the 12/, /^Find firmer ground/],
    [{ height_m: 5, hazards: ['overhead_lines'] }, / 8 of the 12/, /specialist’s advice/],
    [{ height_m: 30, duty: 'Heavy' }, /30\.0 m.* all 12/, /^Stop and get a specialist’s advice/],
  ])('names the main blocker and a remedy for %j', (conditions, cause, remedy) => {
    expect(getAdvice(conditions)).toEqual({
      cause: expect.stringMatching(cause),
      remedy: expect.stringMatching(remedy),
    });
  });

  it('names the hazard that excludes most methods', () => {
    const { cause } = getAdvice({ height_m: 5, hazards: ['overhead_lines', 'public_area'] });
    expect(cause).toMatch(/overhead lines/i);
  });

  it('advises a replacement when a failed inspection blocks the only suitable method', () => {
    const inspections = [buildInspection({ methodId: 'boom_lift', result: 'Fail' })];
    expect(getAdvice({ height_m: 22 }, inspections).remedy).toMatch(/^Replace the equipment/);
  });
});
