import { ACCESS_METHODS, getMethod } from './catalogue';
import { assessGround, getAllowablePressure } from './ground-rules';

const podium = getMethod(ACCESS_METHODS, 'podium_step');
const wideTower = getMethod(ACCESS_METHODS, 'tower_wide');
const electricScissor = getMethod(ACCESS_METHODS, 'scissor_electric');
const boomLift = getMethod(ACCESS_METHODS, 'boom_lift');

function assessPad(method, allowable_tm2, chosenPad_mm) {
  return assessGround({ method, allowable_tm2, chosenPad_mm });
}

function matchFinding(flag, pattern) {
  return expect.objectContaining({ flag, reason: expect.stringMatching(pattern) });
}

describe('getAllowablePressure', () => {
  it.each([
    [30, 'concrete_slab', []],
    [30, 'concrete_slab', ['slope']],
    [4, 'concrete_slab', ['soft_ground']],
    [2.5, 'trench_edge', ['soft_ground']],
  ])('returns %p for %s with hazards %j', (expected, surfaceId, hazards) => {
    expect(getAllowablePressure({ surfaceId, hazards })).toBe(expected);
  });
});

describe('assessGround before a pad is chosen', () => {
  it('returns Go with no findings when pad_mm 0 is within 80%', () => {
    expect(assessPad(podium, 30, null)).toMatchObject({
      flag: 'Go',
      findings: [],
      isAwaitingPads: false,
    });
  });

  it.each([
    ['Needs 250 mm pads', electricScissor],
    ['Needs 700 mm pads', boomLift],
  ])('returns only the Check %p when pad_mm 0 exceeds 100%%', (reason, method) => {
    expect(assessPad(method, 30, null)).toMatchObject({
      flag: 'Check',
      findings: [{ reason }],
      isAwaitingPads: true,
    });
  });

  it.each([
    [false, 650],
    [true, 651],
  ])(
    'sets isAwaitingPads to %p for selfMass_kg %p, where 650 is exactly 100%%',
    (isAwaitingPads, selfMass_kg) => {
      expect(assessPad({ ...podium, selfMass_kg }, 30, null)).toMatchObject({
        flag: 'Check',
        isAwaitingPads,
      });
    },
  );

  it('awaits pads when only maxWheelLoad_kg overloads pad_mm 0', () => {
    const method = { ...getMethod(ACCESS_METHODS, 'push_around_lift'), maxWheelLoad_kg: 350 };
    expect(assessPad(method, 30, null)).toMatchObject({ flag: 'Check', isAwaitingPads: true });
  });

  it('keeps the weak ground finding beside the request for pads', () => {
    expect(assessPad(wideTower, 4, null).findings).toEqual([
      matchFinding('Check', /^Needs 300 mm pads$/),
      matchFinding('Check', /weak ground/i),
    ]);
  });
});

describe('assessGround with a chosen pad', () => {
  it.each([
    ['NotSuitable', 0],
    ['NotSuitable', 200],
    ['Check', 230],
    ['Go', 250],
  ])('returns %s for the wide tower on turf with pad_mm %p', (flag, pad_mm) => {
    expect(assessPad(wideTower, 5, pad_mm)).toMatchObject({ flag, isAwaitingPads: false });
  });

  it('reports a utilisation of 100.04% as 101%', () => {
    expect(assessPad({ ...podium, selfMass_kg: 650.32 }, 30, 0).findings).toEqual([
      matchFinding('NotSuitable', /101%/),
    ]);
  });

  it('returns Check when only the estimated peak utilisation exceeds 100%', () => {
    expect(assessPad(boomLift, 30, 550).findings).toEqual([matchFinding('Check', /154%/)]);
  });

  it.each([
    ['Go', 3500],
    ['Check', 3501],
  ])(
    'returns %s for selfMass_kg %p, where 3500 is a peak of exactly 100%%',
    (expected, selfMass_kg) => {
      expect(assessPad({ ...electricScissor, selfMass_kg }, 30, 250).flag).toBe(expected);
    },
  );

  it.each([
    ['Go', 1875],
    ['NotSuitable', 1876],
  ])(
    'returns %s for maxWheelLoad_kg %p on a pad that carries 1875 kg',
    (expected, maxWheelLoad_kg) => {
      expect(assessPad({ ...electricScissor, maxWheelLoad_kg }, 30, 250).flag).toBe(expected);
    },
  );

  it('returns Go for pad_mm 1000', () => {
    expect(assessPad(boomLift, 30, 1000).flag).toBe('Go');
  });

  it('requires a designed mat when pad_mm exceeds 1000', () => {
    expect(assessPad(boomLift, 30, 1001).findings).toEqual([matchFinding('Check', /designed mat/)]);
  });
});

describe('assessGround on weak ground', () => {
  it.each([null, 0, 600, 5000])(
    'returns NotSuitable below minBearing_tm2 with chosenPad_mm %p',
    (chosenPad_mm) => {
      expect(assessPad(electricScissor, 15, chosenPad_mm).flag).toBe('NotSuitable');
    },
  );

  it('returns Go when allowable_tm2 equals minBearing_tm2', () => {
    expect(assessPad(electricScissor, 20, 600).flag).toBe('Go');
  });

  it('warns of sinking when allowable_tm2 is 4', () => {
    expect(assessPad(wideTower, 4, 600).findings).toEqual([
      matchFinding('Check', /watch for sinking/),
    ]);
  });

  it('lists every finding, worst first', () => {
    expect(assessPad(boomLift, 2.5, 2000).findings).toEqual([
      matchFinding('NotSuitable', /10\.0 t\/m²/),
      matchFinding('Check', /140%/),
      matchFinding('Check', /designed mat/),
      matchFinding('Check', /weak ground/i),
    ]);
  });
});
