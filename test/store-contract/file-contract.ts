import type { JobStore, Stores } from '@/db/store-types';
import type { PhotoDraft } from '@/domain/record-types';

import { buildJob, buildPhoto, buildTag } from '../support/builders';

const job = buildJob();
const photo = buildPhoto({ fileName: 'a.jpg', thumbnailFileName: 'b.jpg' });

function buildPhotoDraft(fileName: string): PhotoDraft {
  const source = { fileName, width_px: 3, height_px: 4 };
  return { jobId: job.id, methodId: 'hop_up', replacedPhotoId: null, source };
}

export function describeFileContract(openStores: () => Promise<Stores>) {
  let store: JobStore;

  beforeEach(async () => {
    store = (await openStores()).jobStore;
    await store.createJob({ job });
  });

  it('lists each pending file name once until it is removed', async () => {
    await store.addPendingDeletions(['b.jpg', 'a.jpg', 'c.jpg']);
    await store.addPendingDeletions(['a.jpg']);
    await store.removePendingDeletions(['c.jpg', 'unknown.jpg']);

    expect(await store.listPendingDeletions()).toEqual(['a.jpg', 'b.jpg']);
  });

  it.each([0, 33_000])('accepts %i pending file names in one call', async (length) => {
    await store.addPendingDeletions(Array.from({ length }, (_, index) => `${index}.jpg`));

    expect(await store.listPendingDeletions()).toHaveLength(length);
  });

  it('removes the file names of each stored row from the list', async () => {
    await store.addPendingDeletions(['a.jpg', 'b.jpg', 'card.png', 'draft.jpg', 'other.jpg']);
    await store.savePhoto(photo);
    await store.saveTag({ job, tag: buildTag({ imageFileName: 'card.png' }) });
    await store.savePhotoDraft(buildPhotoDraft('draft.jpg'));

    expect(await store.listPendingDeletions()).toEqual(['other.jpg']);
  });

  it('lists only the replaced file of an updated photo', async () => {
    await store.savePhoto(photo);
    await store.savePhoto({ ...photo, fileName: 'c.jpg' });

    expect(await store.listPendingDeletions()).toEqual(['a.jpg']);
  });

  it('lists the files of a deleted photo', async () => {
    await store.savePhoto(photo);
    await store.deletePhoto(photo.id);

    expect((await store.getJob(job.id))?.photos).toEqual([]);
    expect(await store.listPendingDeletions()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('lists the replaced image of a tag', async () => {
    await store.saveTag({ job, tag: buildTag({ imageFileName: 'old.png' }) });
    await store.saveTag({ job, tag: buildTag({ imageFileName: 'new.png' }) });

    expect(await store.listPendingDeletions()).toEqual(['old.png']);
  });

  it('replaces the photo draft and lists its file', async () => {
    const draft = { ...buildPhotoDraft('old.jpg'), source: null };
    await store.savePhotoDraft(buildPhotoDraft('old.jpg'));
    await store.savePhotoDraft(draft);

    expect(await store.getPhotoDraft()).toEqual(draft);
    expect(await store.listPendingDeletions()).toEqual(['old.jpg']);
  });

  it('deletes the photo draft when a photo is saved', async () => {
    await store.savePhotoDraft(buildPhotoDraft('draft.jpg'));
    await store.savePhoto(photo);

    expect(await store.getPhotoDraft()).toBeNull();
    expect(await store.listPendingDeletions()).toEqual(['draft.jpg']);
  });

  it('lists every file of a deleted job', async () => {
    await store.savePhoto(photo);
    await store.saveTag({ job, tag: buildTag({ imageFileName: 'card.png' }) });
    await store.savePhotoDraft(buildPhotoDraft('draft.jpg'));
    await store.deleteJob(job.id);

    expect(await store.listPendingDeletions()).toEqual(['a.jpg', 'b.jpg', 'card.png', 'draft.jpg']);
  });

  it('keeps the photo draft when another job is deleted', async () => {
    await store.saveJob(buildJob({ id: 'job-2' }));
    await store.savePhotoDraft(buildPhotoDraft('draft.jpg'));
    await store.deleteJob('job-2');

    expect(await store.getPhotoDraft()).toEqual(buildPhotoDraft('draft.jpg'));
  });

  it('keeps the file names listed when the row is rejected', async () => {
    await store.addPendingDeletions(['a.jpg', 'b.jpg']);

    await expect(store.savePhoto({ ...photo, jobId: 'unknown' })).rejects.toThrow('FOREIGN KEY');
    expect(await store.listPendingDeletions()).toEqual(['a.jpg', 'b.jpg']);
  });
}
