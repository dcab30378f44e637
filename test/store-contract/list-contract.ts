import type { JobStore, Stores } from '@/db/store-types';

import { findJobIds, getJobIds, NO_FILTER, saveTaggedJob } from './list-helpers';
import { buildJob } from '../support/builders';
import { HOUR_MS } from '../support/time-constants';

export function describeListContract(openStores: () => Promise<Stores>) {
  let store: JobStore;

  beforeEach(async () => {
    store = (await openStores()).jobStore;
  });

  it('orders by finalisedAt for a tag and by createdAt otherwise', async () => {
    await store.saveJob(buildJob({ id: 'oldest', createdAt: 1 }));
    await store.saveJob(buildJob({ id: 'newest', createdAt: 3 }));
    await saveTaggedJob(store, 'tagged', { finalisedAt: 2 });

    expect(await findJobIds(store)).toEqual(['newest', 'tagged', 'oldest']);
  });

  it('pages through jobs with equal sort times and ends with a null cursor', async () => {
    for (const id of ['b', 'd', 'a', 'c']) await store.saveJob(buildJob({ id }));

    const first = await store.listJobs({ filter: NO_FILTER, cursor: null, limit: 2 });
    const second = await store.listJobs({ filter: NO_FILTER, cursor: first.nextCursor, limit: 2 });

    expect(getJobIds([...first.items, ...second.items])).toEqual(['d', 'c', 'b', 'a']);
    expect(second.nextCursor).toBeNull();
  });

  it('filters by the current status', async () => {
    await store.saveJob(buildJob({ id: 'draft' }));
    await store.saveJob(buildJob({ id: 'ready' }));
    await store.saveJob(buildJob({ id: 'ready', status: 'Ready' }));

    expect(await findJobIds(store, { status: 'Ready' })).toEqual(['ready']);
  });

  it('matches inDateAt only for unexpired tags without an outcome', async () => {
    const reinspectionOutcome = { result: 'Superseded', recordedAt: 1 } as const;
    await store.saveJob(buildJob());
    await saveTaggedJob(store, 'valid', { finalisedAt: 0, validUntil: 101 });
    await saveTaggedJob(store, 'expired', { finalisedAt: 0, validUntil: 100 });
    await saveTaggedJob(store, 'superseded', {
      finalisedAt: 0,
      validUntil: 101,
      reinspectionOutcome,
    });

    expect(await findJobIds(store, { inDateAt: 100 })).toEqual(['valid']);
  });

  it('does not match inDateAt when the clock is over an hour before finalisedAt', async () => {
    const validUntil = 12 * HOUR_MS;
    await saveTaggedJob(store, 'tolerated', { finalisedAt: HOUR_MS, validUntil });
    await saveTaggedJob(store, 'future', { finalisedAt: HOUR_MS + 1, validUntil });

    expect(await findJobIds(store, { inDateAt: 0 })).toEqual(['tolerated']);
  });

  it('lists the Ready jobs of one method', async () => {
    const expected = buildJob({ status: 'Ready', chosenMethodId: 'hop_up' });
    await store.saveJob(expected);
    await store.saveJob({ ...expected, id: 'draft', status: 'Draft' });
    await store.saveJob({ ...expected, id: 'boom', chosenMethodId: 'boom_lift' });

    expect(await store.listReadyJobs('hop_up')).toEqual([expected]);
  });

  it('finds the newest untagged re-inspection', async () => {
    const job = buildJob({ previousJobId: 'old' });
    await store.saveJob({ ...job, id: 'a', createdAt: 1 });
    await store.saveJob({ ...job, id: 'b', createdAt: 2, status: 'Ready' });
    await store.saveJob({ ...job, id: 'c', createdAt: 3, status: 'Tagged' });

    expect((await store.findOpenReinspection('old'))?.id).toBe('b');
    expect(await store.findOpenReinspection('other')).toBeNull();
  });

  describe('with a chain of three tags', () => {
    beforeEach(async () => {
      await saveTaggedJob(store, 'first', { finalisedAt: 1, successorJobId: 'second' });
      await saveTaggedJob(store, 'second', { finalisedAt: 2, successorJobId: 'third' });
      await saveTaggedJob(store, 'third', { finalisedAt: 3 });
    });

    it('lists only the last tag, with hasSupersededTags', async () => {
      const { items } = await store.listJobs({ filter: NO_FILTER, cursor: null, limit: 9 });

      expect(items).toMatchObject([{ listedAt: 3, hasSupersededTags: true }]);
    });

    it('lists a superseded tag whose successor does not match the filter', async () => {
      expect(await findJobIds(store, { searchText: 'first' })).toEqual(['first']);
    });

    it('lists a superseded tag whose successor was deleted', async () => {
      await store.deleteJob('second');

      expect(await findJobIds(store)).toEqual(['third', 'first']);
    });

    it('returns the superseded tags newest first', async () => {
      expect(await store.listSupersededJobs({ successorJobId: 'third', limit: 9 })).toMatchObject([
        { listedAt: 2, hasSupersededTags: true },
        { listedAt: 1, hasSupersededTags: false },
      ]);
    });

    it('returns at most limit superseded tags', async () => {
      const items = await store.listSupersededJobs({ successorJobId: 'third', limit: 1 });

      expect(getJobIds(items)).toEqual(['second']);
    });
  });
}
