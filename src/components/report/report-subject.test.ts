import { getFailureSubject, getTagSubject } from './report-subject';
import { buildInspection } from '../../../test/support/builders';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
  FAILED_OUTCOME,
  RULE_CONTEXT,
} from '../../../test/support/record-presets';
import { HOUR_MS, TEST_TIME } from '../../../test/support/time-constants';

describe('getTagSubject', () => {
  it('throws JobNotTagged for a Ready job', () => {
    expect(() => getTagSubject(buildInspectedRecord(), RULE_CONTEXT)).toThrow(
      expect.objectContaining({ code: 'JobNotTagged' }),
    );
  });

  it('reads the snapshot and not the current figures', () => {
    const record = buildTaggedRecord();
    const methods = RULE_CONTEXT.methods.map((method) => ({
      ...method,
      name: 'Renamed',
      maxHeight_m: 1,
    }));
    expect(getTagSubject(record, { ...RULE_CONTEXT, methods })).toEqual(
      getTagSubject(record, RULE_CONTEXT),
    );
  });

  it('carries the answers that failed a re-inspection', () => {
    const record = buildTaggedRecord({ tag: { reinspectionOutcome: FAILED_OUTCOME } });
    expect(getTagSubject(record, RULE_CONTEXT)).toMatchObject({
      state: 'DoNotUse',
      laterFailures: [{ note: 'Latch sheared' }],
    });
  });
});

describe('getFailureSubject', () => {
  const failure = buildInspection({ methodId: 'step_ladder', result: 'Fail', height_m: 3.1 });

  it('describes the inspected method and height, and not the job’s current ones', () => {
    const record = { ...buildSelectedRecord({ height_m: 2.8 }), inspections: [failure] };
    expect(getFailureSubject(record, failure, RULE_CONTEXT)).toMatchObject({
      job: { height_m: 3.1 },
      summary: { method: { id: 'step_ladder' } },
    });
  });

  it('ignores a later Pass', () => {
    const laterPass = buildInspection({
      id: 'inspection-2',
      methodId: 'step_ladder',
      startedAt: TEST_TIME + HOUR_MS,
    });
    const record = { ...buildSelectedRecord(), inspections: [failure, laterPass] };
    expect(getFailureSubject(record, failure, RULE_CONTEXT)).toMatchObject({
      state: 'DoNotUse',
      summary: { verdict: { flag: 'NotSuitable' }, inspection: failure },
    });
  });
});
