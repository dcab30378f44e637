import { ACCESS_METHODS } from './catalogue';
import { getJobSummary, summariseSetDown } from './set-down-summary';
import {
  buildGroundCheck,
  buildInspection,
  buildJob,
  buildRecord,
  buildTag,
} from '../../test/support/builders';

function summariseMethod(methodId, recordFields) {
  return summariseSetDown(buildRecord(recordFields), methodId, ACCESS_METHODS);
}

describe('summariseSetDown', () => {
  it('resolves the conditions to display text', () => {
    const job = buildJob({ hazards: ['overhead_lines'] });
    expect(summariseMethod('podium_step', { job })).toMatchObject({
      dutyName: 'Light',
      taskName: 'Painting/Finishing',
      surfaceName: 'Concrete slab',
      hazardNames: ['Overhead lines'],
      warnings: [expect.stringContaining('Within 10 m of power lines')],
    });
  });

  it.each([
    ['podium_step', []],
    ['step_ladder', ['Podium step', 'Low-level platform']],
  ])('lists the methods ranked above %s as %j', (methodId, expected) => {
    expect(
      summariseMethod(methodId).higherRankedMethods.map(({ methodName }) => methodName),
    ).toEqual(expected);
  });

  it.each([
    ['podium_step', [/ground after moving/]],
    ['tower_narrow', [/ground after moving/, /alteration or bad weather/]],
  ])('gives %s the reminders %p', (methodId, patterns) => {
    expect(summariseMethod(methodId).reminders).toEqual(
      patterns.map((pattern) => expect.stringMatching(pattern)),
    );
  });

  it('omits the inspection and pad of another method', () => {
    const records = {
      inspections: [buildInspection()],
      groundChecks: [buildGroundCheck({ chosenPad_mm: 300 })],
    };
    expect(summariseMethod('step_ladder', records)).toMatchObject({
      inspection: null,
      ground: { bearing: { pad_mm: 0 } },
    });
  });

  it('recomputes the saved pad on the current surface', () => {
    const records = {
      job: buildJob({ surfaceId: 'turf' }),
      groundChecks: [buildGroundCheck({ chosenPad_mm: 250 })],
    };
    expect(summariseMethod('podium_step', records).ground.bearing.utilisation_pct).toBeCloseTo(
      22.8,
      9,
    );
  });
});

describe('getJobSummary', () => {
  const changedMethods = ACCESS_METHODS.map((method) => ({
    ...method,
    name: 'Renamed',
    maxHeight_m: 2.5,
  }));

  it('returns null when chosenMethodId is null', () => {
    expect(getJobSummary(buildRecord(), ACCESS_METHODS)).toBeNull();
  });

  it('uses the current figures for an untagged job', () => {
    const record = buildRecord({ job: buildJob({ chosenMethodId: 'podium_step' }) });
    expect(getJobSummary(record, changedMethods).verdict.flag).toBe('NotSuitable');
  });

  it('uses the snapshot for a Tagged job', () => {
    const record = buildRecord({
      job: buildJob({ chosenMethodId: 'podium_step', status: 'Tagged' }),
      tag: buildTag(),
    });
    expect(getJobSummary(record, changedMethods)).toMatchObject({
      method: { name: 'Podium step', maxHeight_m: 3.5 },
      verdict: { flag: 'Go' },
    });
  });
});
