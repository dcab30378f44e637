import type { JobStore, Stores } from '@/db/store-types';

import { findJobIds, saveTaggedJob } from './list-helpers';
import { buildInspection, buildJob, buildTag } from '../support/builders';

export function describeSearchContract(openStores: () => Promise<Stores>) {
  let store: JobStore;

  beforeEach(async () => {
    store = (await openStores()).jobStore;
    await store.saveJob(buildJob({ id: 'other', siteLabel: '500 axb' }));
  });

  it.each([
    ['Café Müller', 'CAFE muller'],
    ['Cafe', 'cafe\u0301'],
    ['SØREN', 'soren'],
    ['Łódź', 'lodz'],
    ['Hauptstraße', 'STRASSE'],
    ['İzmir', 'izmir'],
    ['Tŷ Gwyn', 'ty'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['Київ', 'КИЇВ'],
    ['O’Neill', "o'neill"],
    ["O'Neill", 'o’neill'],
    ['50% done', '50%'],
    ['a_b', 'a_b'],
    ['a\\b', '\\'],
    ['North gable', '  gab   orth '],
  ])('finds only the label %j for %j', async (siteLabel, searchText) => {
    await store.saveJob(buildJob({ siteLabel }));

    expect(await findJobIds(store, { searchText })).toEqual(['job-1']);
  });

  it.each(['acme', 'mill lane', 'podium', 'ps-204', 'ps204'])(
    'finds a job by %j, outside its label',
    async (searchText) => {
      await store.saveInspection({
        job: buildJob({
          clientName: 'Acme',
          siteAddress: 'Mill Lane',
          chosenMethodId: 'podium_step',
        }),
        inspection: buildInspection({ equipmentId: 'PS-204' }),
      });

      expect(await findJobIds(store, { searchText })).toEqual(['job-1']);
    },
  );

  it.each(['retired name', 'blue', '7A2F-91CD'])('finds a tag by %j', async (searchText) => {
    const { setDownSnapshot } = buildTag();
    const method = {
      ...setDownSnapshot.method,
      name: 'Retired name',
      ownEquipment: { name: 'Blue podium', equipmentId: '' },
    };
    await saveTaggedJob(store, 'job-1', {
      id: '7a2f91cd-0000',
      setDownSnapshot: { ...setDownSnapshot, method },
    });

    expect(await findJobIds(store, { searchText })).toEqual(['job-1']);
  });

  it('requires every term', async () => {
    expect(await findJobIds(store, { searchText: '500 gable' })).toEqual([]);
  });

  it('stops matching the old label after an edit', async () => {
    await store.saveJob(buildJob({ id: 'other', siteLabel: 'Gable' }));

    expect(await findJobIds(store, { searchText: '500' })).toEqual([]);
  });
}
