import { createMemoryStores } from './memory-stores';
import { buildJob } from '../support/builders';

it('rejects only the first write after failNextWrite', async () => {
  const stores = createMemoryStores();
  stores.failNextWrite();

  await expect(stores.jobStore.saveJob(buildJob({ id: 'first' }))).rejects.toThrow();
  await stores.jobStore.saveJob(buildJob({ id: 'second' }));

  expect(await stores.bulkStore.listJobIds()).toEqual(['second']);
});
