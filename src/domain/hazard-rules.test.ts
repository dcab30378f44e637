import { ACCESS_METHODS, getMethod } from './catalogue';
import { checkHazards, listHazardNames, listSiteWarnings } from './hazard-rules';
import { buildJob } from '../../test/support/builders';

function listFindings(methodId, conditions) {
  return checkHazards(getMethod(ACCESS_METHODS, methodId), buildJob(conditions)).filter(Boolean);
}

describe('checkHazards', () => {
  const liftIds = ['push_around_lift', 'scissor_electric', 'scissor_rough_terrain', 'boom_lift'];

  it.each([
    [
      'overhead_lines',
      ['leaning_ladder', 'combination_ladder', 'tower_narrow', 'tower_wide', ...liftIds],
    ],
    [
      'slope',
      [
        'step_ladder',
        'hop_up',
        'podium_step',
        'low_level_platform',
        'tower_narrow',
        'push_around_lift',
        'scissor_electric',
      ],
    ],
    ['live_doorway', ['step_ladder', 'leaning_ladder', 'combination_ladder']],
    ['soft_ground', liftIds],
    ['confined_space', ['tower_wide', 'scissor_rough_terrain', 'boom_lift']],
    ['public_area', []],
  ])('excludes exactly the listed methods for %s', (hazard, expectedIds) => {
    const excludedIds = ACCESS_METHODS.map(({ id }) => id).filter((id) =>
      listFindings(id, { hazards: [hazard] }).some(({ rule }) => rule === 'exclusion'),
    );
    expect(excludedIds).toEqual(expectedIds);
  });

  it('returns one NotSuitable finding for each excluding hazard', () => {
    expect(
      listFindings('leaning_ladder', { hazards: ['overhead_lines', 'live_doorway'] }),
    ).toMatchObject([
      { flag: 'NotSuitable', reason: 'excluded: overhead lines' },
      { flag: 'NotSuitable', reason: 'excluded: live doorway' },
    ]);
  });

  it.each(['tower_wide', 'scissor_rough_terrain'])(
    'returns Check for slope on %s, which has adjusters',
    (methodId) => {
      expect(listFindings(methodId, { hazards: ['slope'] })).toMatchObject([{ flag: 'Check' }]);
    },
  );

  it.each([
    ['overhead_lines', 'podium_step', /^Overhead lines: /],
    ['slope', 'leaning_ladder', /^Slope: /],
    ['live_doorway', 'podium_step', /^Live doorway: /],
    ['confined_space', 'hop_up', /^Confined space: /],
    ['public_area', 'boom_lift', /^Public area: fence off the ground below$/],
  ])('returns Check with a precaution for %s on %s', (hazard, methodId, pattern) => {
    expect(listFindings(methodId, { hazards: [hazard] })).toMatchObject([
      { flag: 'Check', reason: expect.stringMatching(pattern) },
    ]);
  });

  it('returns no finding for soft_ground when it does not exclude the method', () => {
    expect(listFindings('tower_wide', { hazards: ['soft_ground'] })).toEqual([]);
  });

  it.each(['step_ladder', 'podium_step'])(
    'returns no finding for a locked door on %s',
    (methodId) => {
      expect(listFindings(methodId, { hazards: ['live_doorway'], isDoorLocked: true })).toEqual([]);
    },
  );

  it('keeps other hazards when isDoorLocked is true', () => {
    const conditions = { hazards: ['slope', 'live_doorway'], isDoorLocked: true };
    expect(listFindings('step_ladder', conditions)).toMatchObject([{ reason: 'excluded: slope' }]);
  });
});

describe('listSiteWarnings', () => {
  it('returns the power line warning for overhead_lines', () => {
    expect(listSiteWarnings(buildJob({ hazards: ['overhead_lines'] }))).toEqual([
      'Within 10 m of power lines, stop and call the network operator.',
    ]);
  });

  it('returns no warning for other hazards', () => {
    expect(listSiteWarnings(buildJob({ hazards: ['slope'] }))).toEqual([]);
  });
});

describe('listHazardNames', () => {
  it('marks a locked doorway', () => {
    const job = buildJob({ hazards: ['slope', 'live_doorway'], isDoorLocked: true });
    expect(listHazardNames(job)).toEqual(['Slope', 'Live doorway (locked)']);
  });
});
