import { mergeRecordCopies } from './backup-merge-record';
import type { AccessTag, JobRecord, ReinspectionOutcome } from './record-types';
import {
  buildGroundCheck,
  buildInspection,
  buildInspectionDraft,
  buildJob,
  buildPhoto,
  buildRecord,
  buildTag,
} from '../../test/support/builders';

function buildTaggedCopy(overrides: Partial<AccessTag> = {}) {
  return buildRecord({
    job: buildJob({ status: 'Tagged', updatedAt: 1 }),
    tag: buildTag(overrides),
  });
}

function buildDoNotUseOutcome(recordedAt: number): ReinspectionOutcome {
  return { result: 'DoNotUse', recordedAt, failedAnswers: [] };
}

describe.each([
  ['local', (first: JobRecord, second: JobRecord) => mergeRecordCopies(first, second)],
  ['in the backup', (first: JobRecord, second: JobRecord) => mergeRecordCopies(second, first)],
])('when the first copy is %s', (_side, mergeCopies) => {
  it('takes the job with the later updatedAt', () => {
    const job = buildJob({ height_m: 9, updatedAt: 2 });

    expect(
      mergeCopies(buildRecord({ job }), buildRecord({ job: buildJob({ updatedAt: 1 }) })).job,
    ).toEqual(job);
  });

  it('keeps a Tagged record over a later edit and its drafts', () => {
    const edited = buildRecord({
      job: buildJob({ height_m: 9, updatedAt: 2 }),
      inspectionDrafts: [buildInspectionDraft()],
    });

    expect(mergeCopies(buildTaggedCopy(), edited)).toEqual(buildTaggedCopy());
  });

  it('combines the child records oldest first', () => {
    function buildCopy(times: number[]) {
      return buildRecord({
        groundChecks: times.map((time) => buildGroundCheck({ id: `${time}`, createdAt: time })),
        inspections: times.map((time) => buildInspection({ id: `${time}`, completedAt: time })),
        photos: times.map((time) => buildPhoto({ id: `${time}`, createdAt: time })),
      });
    }

    expect(mergeCopies(buildCopy([1, 3]), buildCopy([1, 2]))).toEqual(buildCopy([1, 2, 3]));
  });

  it('orders a Fail after a Pass with the same completedAt', () => {
    const failed = buildRecord({ inspections: [buildInspection({ id: 'fail', result: 'Fail' })] });
    const passed = buildRecord({ inspections: [buildInspection()] });

    expect(mergeCopies(failed, passed).inspections.at(-1)?.result).toBe('Fail');
  });

  it('keeps corrective actions that only one copy has', () => {
    const first = buildRecord({ inspections: [buildInspection({ actionTaken: 'Removed' })] });
    const second = buildRecord({ inspections: [buildInspection({ furtherAction: 'Repair' })] });

    expect(mergeCopies(first, second).inspections).toMatchObject([
      { actionTaken: 'Removed', furtherAction: 'Repair' },
    ]);
  });

  it.each([
    [1, 0],
    [3, 1],
  ])(
    'of a draft started at %i and an inspection completed at 2, keeps %i drafts',
    (startedAt, expectedCount) => {
      const drafted = buildRecord({ inspectionDrafts: [buildInspectionDraft({ startedAt })] });
      const submitted = buildRecord({ inspections: [buildInspection({ completedAt: 2 })] });

      expect(mergeCopies(drafted, submitted).inspectionDrafts).toHaveLength(expectedCount);
    },
  );

  it('takes the later version of a retaken photo', () => {
    const photos = [buildPhoto({ fileName: 'retake.jpg', createdAt: 2 })];
    const original = buildRecord({ photos: [buildPhoto({ createdAt: 1 })] });

    expect(mergeCopies(buildRecord({ photos }), original).photos).toEqual(photos);
  });

  it('marks a photo that the Tagged copy lacks as added after tagging', () => {
    const merged = mergeCopies(buildTaggedCopy(), buildRecord({ photos: [buildPhoto()] }));

    expect(merged.photos).toEqual([buildPhoto({ isAddedAfterTagging: true })]);
  });

  it.each<[string, ReinspectionOutcome, ReinspectionOutcome | null]>([
    ['an outcome over none', buildDoNotUseOutcome(1), null],
    ['a later DoNotUse', buildDoNotUseOutcome(2), { result: 'Superseded', recordedAt: 1 }],
    ['a later Superseded', { result: 'Superseded', recordedAt: 2 }, buildDoNotUseOutcome(1)],
    ['DoNotUse on a tie', buildDoNotUseOutcome(1), { result: 'Superseded', recordedAt: 1 }],
  ])('takes %s', (_title, expected, other) => {
    const merged = mergeCopies(
      buildTaggedCopy({ reinspectionOutcome: expected }),
      buildTaggedCopy({ reinspectionOutcome: other }),
    );

    expect(merged.tag?.reinspectionOutcome).toEqual(expected);
  });

  it('takes the later export and the known successor of one tag', () => {
    const first = buildTaggedCopy({ exportedAt: 2, imageFileName: 'new.png' });
    const second = buildTaggedCopy({
      exportedAt: 1,
      imageFileName: 'old.png',
      successorJobId: 'job-2',
    });

    expect(mergeCopies(first, second).tag).toEqual({ ...first.tag, successorJobId: 'job-2' });
  });
});

it('keeps the local tag when the backup has another tag for the job', () => {
  const verdictSnapshot = { ...buildTag().verdictSnapshot, score: 1 };
  const backup = buildTaggedCopy({
    id: 'tag-2',
    verdictSnapshot,
    exportedAt: 5,
    imageFileName: 'card.png',
  });

  expect(mergeRecordCopies(buildTaggedCopy(), backup).tag).toEqual(buildTag());
});

it('keeps the local draft when both copies have one for a method', () => {
  const local = buildRecord({ inspectionDrafts: [buildInspectionDraft({ equipmentId: 'local' })] });
  const backup = buildRecord({ inspectionDrafts: [buildInspectionDraft()] });

  expect(mergeRecordCopies(local, backup)).toEqual(local);
});
