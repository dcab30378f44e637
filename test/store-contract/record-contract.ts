import type { JobStore, Stores } from '@/db/store-types';
import type { EquipmentRecord } from '@/domain/record-types';

import {
  buildGroundCheck,
  buildInspection,
  buildInspectionDraft,
  buildJob,
  buildOwnEquipment,
  buildPhoto,
  buildRecord,
  buildTag,
} from '../support/builders';

export function describeRecordContract(openStores: () => Promise<Stores>) {
  const job = buildJob({ hazards: ['slope'], isIndoors: true, clientName: 'O’Neill & Sons 🏗' });
  let store: JobStore;

  beforeEach(async () => {
    store = (await openStores()).jobStore;
    await store.createJob({ job });
  });

  it('returns null for an unknown job id', async () => {
    expect(await store.getJob('unknown')).toBeNull();
  });

  it('returns every kind of record as it was saved', async () => {
    const [groundCheck, inspection, photo, tag] = [
      buildGroundCheck(),
      buildInspection(),
      buildPhoto(),
      buildTag(),
    ];
    await store.saveGroundCheck({ groundCheck, job });
    await store.saveInspection({ inspection, job });
    await store.savePhoto(photo);
    await store.saveTag({ tag, job });

    expect(await store.getJob(job.id)).toEqual(
      buildRecord({
        job,
        groundChecks: [groundCheck],
        inspections: [inspection],
        photos: [photo],
        tag,
      }),
    );
  });

  it('creates a job with its initial child records', async () => {
    const groundCheck = buildGroundCheck({ jobId: 'job-2' });
    const inspectionDraft = buildInspectionDraft({ jobId: 'job-2' });
    await store.createJob({ job: buildJob({ id: 'job-2' }), groundCheck, inspectionDraft });

    expect(await store.getJob('job-2')).toMatchObject({
      groundChecks: [groundCheck],
      inspectionDrafts: [inspectionDraft],
    });
  });

  it('rejects createJob for an existing id', async () => {
    await expect(store.createJob({ job })).rejects.toThrow('UNIQUE');
  });

  it('keeps the child records when the job is saved again', async () => {
    await store.savePhoto(buildPhoto());
    await store.saveJob({ ...job, height_m: 9 });

    expect(await store.getJob(job.id)).toMatchObject({
      job: { height_m: 9 },
      photos: [buildPhoto()],
    });
  });

  it('returns child records oldest first', async () => {
    for (const time of [2, 3, 1]) {
      const id = `id-${9 - time}`;
      await store.saveGroundCheck({ job, groundCheck: buildGroundCheck({ id, createdAt: time }) });
      await store.saveInspection({ job, inspection: buildInspection({ id, completedAt: time }) });
      await store.savePhoto(buildPhoto({ id, createdAt: time }));
    }

    const expected = [{ id: 'id-8' }, { id: 'id-7' }, { id: 'id-6' }];
    expect(await store.getJob(job.id)).toMatchObject({
      groundChecks: expected,
      inspections: expected,
      photos: expected,
    });
  });

  it('rolls back the whole call when its last write fails', async () => {
    const change = {
      job: { ...job, height_m: 9 },
      inspection: buildInspection(),
      previousTag: buildTag({ jobId: 'unknown' }),
    };

    await expect(store.saveInspection(change)).rejects.toThrow('FOREIGN KEY');
    expect(await store.getJob(job.id)).toEqual(buildRecord({ job }));
  });

  it('keeps one inspection draft for each method', async () => {
    const otherDraft = buildInspectionDraft({ methodId: 'hop_up' });
    const editedDraft = buildInspectionDraft({
      values: { frame: 'Fail' },
      notes: { frame: 'Bent' },
    });
    for (const draft of [buildInspectionDraft(), otherDraft, editedDraft])
      await store.saveInspectionDraft(draft);

    expect((await store.getJob(job.id))?.inspectionDrafts).toEqual([editedDraft, otherDraft]);
  });

  it('deletes only the draft of the method of a new inspection', async () => {
    const otherDraft = buildInspectionDraft({ methodId: 'hop_up' });
    await store.saveInspectionDraft(buildInspectionDraft());
    await store.saveInspectionDraft(otherDraft);
    await store.saveInspection({ inspection: buildInspection(), job });

    expect((await store.getJob(job.id))?.inspectionDrafts).toEqual([otherDraft]);
  });

  it('keeps the draft when an inspection is updated', async () => {
    await store.saveInspection({ inspection: buildInspection(), job });
    await store.saveInspectionDraft(buildInspectionDraft());
    await store.saveInspection({ inspection: buildInspection({ actionTaken: 'Removed' }), job });

    expect(await store.getJob(job.id)).toMatchObject({
      inspections: [{ actionTaken: 'Removed' }],
      inspectionDrafts: [buildInspectionDraft()],
    });
  });

  it('deletes the inspection drafts when the tag is saved', async () => {
    await store.saveInspectionDraft(buildInspectionDraft({ methodId: 'hop_up' }));
    await store.saveTag({ tag: buildTag(), job });

    expect((await store.getJob(job.id))?.inspectionDrafts).toEqual([]);
  });

  it('saves previousTag with an inspection', async () => {
    await store.saveTag({ tag: buildTag(), job });
    const previousTag = buildTag({
      reinspectionOutcome: { result: 'DoNotUse', recordedAt: 1, failedAnswers: [] },
    });
    await store.saveInspection({
      job: buildJob({ id: 'job-2' }),
      inspection: buildInspection({ jobId: 'job-2' }),
      previousTag,
    });

    expect((await store.getJob(job.id))?.tag).toEqual(previousTag);
  });

  it('rejects a second tag for one job', async () => {
    await store.saveTag({ tag: buildTag(), job });

    await expect(store.saveTag({ tag: buildTag({ id: 'tag-2' }), job })).rejects.toThrow('UNIQUE');
  });

  it('deletes the child records with the job', async () => {
    await store.saveGroundCheck({ groundCheck: buildGroundCheck(), job });
    await store.saveInspection({ inspection: buildInspection(), job });
    await store.savePhoto(buildPhoto());
    await store.saveTag({ tag: buildTag(), job });
    await store.saveInspectionDraft(buildInspectionDraft());

    await store.deleteJob(job.id);
    await store.createJob({ job });

    expect(await store.getJob(job.id)).toEqual(buildRecord({ job }));
  });

  it('replaces the equipment record of a method and saves its jobs', async () => {
    const reset: EquipmentRecord = { methodId: 'boom_lift', revisionId: 'b', equipment: null };
    await store.saveEquipment({
      equipmentRecord: { ...reset, revisionId: 'a', equipment: buildOwnEquipment() },
      jobs: [],
    });
    await store.saveEquipment({ equipmentRecord: reset, jobs: [{ ...job, updatedAt: 7 }] });

    expect(await store.listEquipment()).toEqual([reset]);
    expect((await store.getJob(job.id))?.job.updatedAt).toBe(7);
  });
}
