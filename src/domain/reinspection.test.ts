import { listReinspectionFailures, recordReinspectionResult, supersedeTag } from './reinspection';
import { buildInspection, buildTag } from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const failedInspection = buildInspection({ result: 'Fail', startedAt: TEST_TIME + 1000 });

function buildEquipmentTag({ methodId = 'podium_step', equipmentId = 'P-07', ...tagFields } = {}) {
  const tag = buildTag(tagFields);
  return {
    ...tag,
    verdictSnapshot: { ...tag.verdictSnapshot, methodId },
    setDownSnapshot: {
      ...tag.setDownSnapshot,
      inspection: buildInspection({ methodId, equipmentId }),
    },
  };
}

const tag = buildEquipmentTag();

describe('recordReinspectionResult', () => {
  it('records DoNotUse outside the snapshot for a Fail', () => {
    expect(recordReinspectionResult(tag, failedInspection)).toEqual({
      ...tag,
      reinspectionOutcome: {
        result: 'DoNotUse',
        recordedAt: TEST_TIME + 1000,
        failedAnswers: [failedInspection.answers[0]],
      },
    });
  });

  it.each([
    ['a Pass', buildInspection()],
    ['a Fail of another method', buildInspection({ methodId: 'step_ladder', result: 'Fail' })],
  ])('leaves the tag unchanged for %s', (_name, inspection) => {
    expect(recordReinspectionResult(tag, inspection)).toEqual(tag);
  });

  it('keeps DoNotUse after a later Pass that is not finalised', () => {
    const failedTag = recordReinspectionResult(tag, failedInspection);
    expect(recordReinspectionResult(failedTag, buildInspection())).toEqual(failedTag);
  });
});

describe('supersedeTag', () => {
  it('records Superseded and the successor outside the snapshot', () => {
    const newTag = buildEquipmentTag({ jobId: 'job-2', finalisedAt: TEST_TIME + 2000 });
    expect(supersedeTag(tag, newTag)).toEqual({
      ...tag,
      successorJobId: 'job-2',
      reinspectionOutcome: { result: 'Superseded', recordedAt: TEST_TIME + 2000 },
    });
  });

  it.each([
    ['Superseded', 'the same equipment', {}],
    ['DoNotUse', 'another equipmentId', { equipmentId: 'P-08' }],
    ['DoNotUse', 'another method', { methodId: 'step_ladder' }],
  ])('returns %s for a failed tag when the new tag is for %s', (expected, _name, fields) => {
    const failedTag = recordReinspectionResult(tag, failedInspection);
    const newTag = buildEquipmentTag({ jobId: 'job-2', ...fields });
    expect(supersedeTag(failedTag, newTag).reinspectionOutcome.result).toBe(expected);
  });
});

describe('listReinspectionFailures', () => {
  it('returns the failed answers of a DoNotUse tag', () => {
    expect(listReinspectionFailures(recordReinspectionResult(tag, failedInspection))).toEqual([
      failedInspection.answers[0],
    ]);
  });

  it('returns no answers when reinspectionOutcome is null', () => {
    expect(listReinspectionFailures(tag)).toEqual([]);
  });
});
