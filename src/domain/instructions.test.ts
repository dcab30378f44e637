import { ACCESS_METHODS, getMethod } from './catalogue';
import { getSetUpHeight, listInstructions } from './instructions';
import { buildJob } from '../../test/support/builders';

function joinInstructions(method, conditions) {
  return listInstructions(method, buildJob(conditions)).join('\n');
}

describe('listInstructions', () => {
  describe.each(ACCESS_METHODS)('for $id', (method) => {
    it('substitutes every placeholder', () => {
      expect(joinInstructions(method)).not.toMatch(/[{}]/);
    });

    it('states no mass other than maxLoad_kg', () => {
      expect(joinInstructions({ ...method, maxLoad_kg: 123 }).match(/[\d,]+ kg/g)).toEqual([
        '123 kg',
      ]);
    });

    it('states a standoff exactly when standoffRatio is set', () => {
      expect(method.instructions.join().includes('{standoff}')).toBe(method.standoffRatio !== null);
    });
  });

  it.each([
    ['leaning_ladder', 6.1, '1.5 m out'],
    ['combination_ladder', 4, '1.0 m out'],
    ['tower_narrow', 9, 'platform near 7.0 m'],
  ])('gives %s at height_m %p the text %p', (methodId, height_m, expected) => {
    expect(joinInstructions(getMethod(ACCESS_METHODS, methodId), { height_m })).toContain(expected);
  });

  it.each(['tower_narrow', 'tower_wide'])(
    'requires stabilisers on %s even within baseRatioMax',
    (methodId) => {
      expect(joinInstructions(getMethod(ACCESS_METHODS, methodId), { height_m: 3 })).toContain(
        'stabilisers as the maker’s manual says',
      );
    },
  );
});

describe('getSetUpHeight', () => {
  it.each([
    [10, 'tower_wide', { height_m: 20 }],
    [14, 'tower_wide', { height_m: 20, isIndoors: true }],
    [3, 'tower_wide', { height_m: 2.6 }],
    [2.6, 'leaning_ladder', { height_m: 2.6 }],
  ])('returns %p for %s with %j', (expected, methodId, conditions) => {
    expect(getSetUpHeight(getMethod(ACCESS_METHODS, methodId), buildJob(conditions))).toBe(
      expected,
    );
  });
});
