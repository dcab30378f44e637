import { resolveMethods } from '@/domain/own-equipment';
import { summariseSetDown } from '@/domain/set-down-summary';

import { listGroundWorking } from './ground-working';
import { buildOwnEquipment } from '../../../test/support/builders';
import { buildSelectedRecord, RULE_CONTEXT } from '../../../test/support/record-presets';

const SCISSOR_JOB = { chosenMethodId: 'scissor_rough_terrain', surfaceId: 'trench_edge' };

function getSteps(options, methods = RULE_CONTEXT.methods) {
  const record = buildSelectedRecord(options);
  const rows = listGroundWorking(summariseSetDown(record, record.job.chosenMethodId, methods));
  return Object.fromEntries(
    rows.map(([quantity, working, result]) => [quantity, { working, result }]),
  );
}

it('gives the leg load and pad sizes of a rough-terrain scissor on a trench edge', () => {
  expect(getSteps({ ...SCISSOR_JOB, pad_mm: 800 })).toMatchObject({
    'Leg load': {
      working: expect.stringContaining('× 9.81 ÷ 1,000 ÷ 4 legs × 1.5 dynamic factor'),
      result: '14.76 kN (1.50 t)',
    },
    'Contact area': { working: '800 mm × 800 mm pad', result: '0.6400 m²' },
    Utilisation: { result: '95%' },
    'Minimum pad': { result: '800 mm' },
    'Recommended pad': { result: '900 mm' },
  });
});

it.each([770, 800])(
  'prints a division that gives the printed utilisation on %p mm pads',
  (pad_mm) => {
    const { working, result } = getSteps({ ...SCISSOR_JOB, pad_mm }).Utilisation;
    const [pressure_tm2, allowable_tm2] = working.match(/[\d.]+/g).map(Number);
    expect(`${Math.ceil((100 * pressure_tm2) / allowable_tm2)}%`).toBe(result);
  },
);

it('uses the foot plate of 0.01 m² when pad_mm is 0', () => {
  expect(getSteps({ pad_mm: 0 })['Contact area'].result).toBe('0.0100 m²');
});

it('limits the allowable pressure to 4 t/m² with soft_ground', () => {
  expect(getSteps({ hazards: ['soft_ground'] })['Allowable pressure'].result).toBe('4.0 t/m²');
});

it('has no wheel load for a podium', () => {
  expect(getSteps({})['Worst wheel']).toBeUndefined();
});

it('marks the peak load of a typical boom as an estimate', () => {
  expect(getSteps({ chosenMethodId: 'boom_lift', pad_mm: 550 })).toMatchObject({
    'Worst wheel': { working: expect.stringContaining('an estimate') },
    'Worst wheel utilisation': { result: '154%' },
  });
});

it('takes the peak load from maxWheelLoad_kg where there is one', () => {
  const methods = resolveMethods([
    { methodId: 'boom_lift', revisionId: 'revision-1', equipment: buildOwnEquipment() },
  ]);
  const steps = getSteps(
    { chosenMethodId: 'boom_lift', surfaceId: 'paving', pad_mm: 850 },
    methods,
  );
  expect(steps).toMatchObject({
    'Laden mass': { result: '16,805 kg' },
    'Worst wheel': { working: 'From the machine’s plate', result: '7.50 t' },
    'Worst wheel utilisation': { result: '104%' },
    'Recommended pad': { result: '900 mm' },
  });
});
