import { ACCESS_METHODS, getMethod } from './catalogue';
import { hasSameFigures, resolveMethods } from './own-equipment';
import { assessJobGround, evaluateMethod } from './ranking';
import {
  buildGroundCheck,
  buildJob,
  buildOwnEquipment,
  buildRecord,
} from '../../test/support/builders';

function resolveMethod(methodId, figures) {
  const record = { methodId, revisionId: 'revision-1', equipment: buildOwnEquipment(figures) };
  return getMethod(resolveMethods([record]), methodId);
}

function getFlag(method, conditions) {
  return evaluateMethod(method, buildRecord({ job: buildJob(conditions) })).flag;
}

describe('resolveMethods', () => {
  it('returns the catalogue when there is no record', () => {
    expect(resolveMethods([])).toEqual(ACCESS_METHODS);
  });

  it('replaces the figures of only the recorded method', () => {
    const equipment = buildOwnEquipment({ maxLoad_kg: 300, footprint_m: { w: 2.3, d: 3.6 } });
    const { name, equipmentId, ...figures } = equipment;
    expect(
      resolveMethods([{ methodId: 'boom_lift', revisionId: 'revision-1', equipment }]),
    ).toEqual([
      ...ACCESS_METHODS.slice(0, 11),
      expect.objectContaining({ id: 'boom_lift', ...figures, ownEquipment: { name, equipmentId } }),
    ]);
  });

  it('resizes the outline', () => {
    const method = resolveMethod('boom_lift', { footprint_m: { w: 2.3, d: 3.6 } });
    expect(method.outline).toEqual({ w_m: 3.6, h_m: 25, shape: 'boom_lift' });
  });

  it('returns the typical figures under a new figuresRevisionId after a reset', () => {
    const methods = resolveMethods([
      { methodId: 'boom_lift', revisionId: 'revision-2', equipment: null },
    ]);
    expect(getMethod(methods, 'boom_lift')).toEqual({
      ...getMethod(ACCESS_METHODS, 'boom_lift'),
      figuresRevisionId: 'revision-2',
    });
  });

  it.each([
    ['NotSuitable', 0, { height_m: 5 }],
    ['Check', 0, { height_m: 5, isIndoors: true }],
    ['Check', 20, { height_m: 20 }],
    ['NotSuitable', 20, { height_m: 20.1 }],
    ['NotSuitable', 20, { height_m: 26.1, isIndoors: true }],
  ])(
    'yields %s for a 26 m lift with maxOutdoorHeight_m %p and %j',
    (expected, maxOutdoorHeight_m, conditions) => {
      expect(getFlag(resolveMethod('boom_lift', { maxOutdoorHeight_m }), conditions)).toBe(
        expected,
      );
    },
  );

  it.each([
    ['tower_wide', 14.2, 10],
    ['tower_narrow', 14.2, 10],
    ['tower_wide', 6.2, 6.2],
  ])('limits a %s of maxHeight_m %p to %p m outdoors', (methodId, maxHeight_m, expected) => {
    const method = resolveMethod(methodId, {
      maxHeight_m,
      maxOutdoorHeight_m: null,
      maxWheelLoad_kg: null,
    });
    expect(method.maxOutdoorHeight_m).toBe(expected);
  });
});

describe('a boom of 16,805 kg laden with maxWheelLoad_kg 7,500 over 10 t/m²', () => {
  const method = resolveMethod('boom_lift', {
    selfMass_kg: 16575,
    maxLoad_kg: 230,
    maxWheelLoad_kg: 7500,
  });
  const job = buildJob({ height_m: 15, surfaceId: 'paving' });

  it.each([
    ['NotSuitable', 850],
    ['Go', 900],
  ])('is %s on %p mm pads', (expected, chosenPad_mm) => {
    const groundChecks = [buildGroundCheck({ methodId: 'boom_lift', chosenPad_mm })];
    expect(evaluateMethod(method, buildRecord({ job, groundChecks })).flag).toBe(expected);
  });

  it('has recommendedPad_mm 900', () => {
    expect(assessJobGround(method, buildRecord({ job })).bearing.recommendedPad_mm).toBe(900);
  });
});

describe('hasSameFigures', () => {
  it.each([
    { equipmentId: 'BL-205' },
    { maxHeight_m: 27 },
    { maxOutdoorHeight_m: 0 },
    { selfMass_kg: 16576 },
    { maxLoad_kg: 231 },
    { footprint_m: { w: 2.4, d: 4.2 } },
    { footprint_m: { w: 2.5, d: 4.3 } },
    { maxWheelLoad_kg: null },
  ])('returns false for the change %j', (changes) => {
    expect(hasSameFigures(buildOwnEquipment(), buildOwnEquipment(changes))).toBe(false);
  });

  it.each([
    [true, 'a change of name', buildOwnEquipment(), buildOwnEquipment({ name: 'Yard boom' })],
    [true, 'typical figures on both sides', null, null],
    [false, 'a reset', buildOwnEquipment(), null],
  ])('returns %p for %s', (expected, _name, left, right) => {
    expect(hasSameFigures(left, right)).toBe(expected);
  });
});
