import { openSqlStores } from './open-sql-stores';
import type { JobFilter, JobStore } from './store-types';
import { buildInspection, buildJob, buildPhoto, buildTag } from '../../test/support/builders';
import { createSqlJsDatabase } from '../../test/support/sql-js';

const NO_FILTER: JobFilter = { searchText: '', status: null, inDateAt: null };

/** Any scan other than that of a single-row table or of the recursive query's own result. */
const UNBOUNDED_SCAN = /^SCAN (?!chain|photo_drafts|active_job)/;

type StoreCall = (store: JobStore) => Promise<unknown>;

/** The app never runs ANALYZE, so the plans are the same at every table size. */
async function explainCall(call: StoreCall) {
  const { sqlite, database } = await createSqlJsDatabase();
  const { jobStore } = await openSqlStores(database);
  for (let index = 0; index < 30; index++) await jobStore.saveJob(buildJob({ id: `job-${index}` }));

  const prepare = jest.spyOn(sqlite, 'prepare');
  await call(jobStore);
  const sources = prepare.mock.calls.map(([source]) => source);
  // Drizzle's sql.js driver prepares each multi-row query twice.
  const statements = [...new Set(sources)];
  const steps = statements
    .flatMap((source) => sqlite.exec(`explain query plan ${source}`)[0]?.values ?? [])
    .map((row) => String(row[3]));
  return { prepareCount: sources.length, steps };
}

describe('listJobs', () => {
  it.each<Partial<JobFilter>>([{}, { searchText: 'unit 4' }, { status: 'Draft' }])(
    'scans only the covering index, with no full sort, for the filter %j',
    async (filter) => {
      const { steps } = await explainCall((store) =>
        store.listJobs({ filter: { ...NO_FILTER, ...filter }, cursor: null, limit: 20 }),
      );

      expect(steps.filter((step) => /SCAN|TEMP B-TREE FOR ORDER BY|AUTOMATIC/.test(step))).toEqual([
        'SCAN job_listings USING COVERING INDEX job_listings_order_index',
      ]);
    },
  );

  it.each([
    ['the cursor', NO_FILTER, { listedAt: 1, jobId: 'job-1' }],
    ['inDateAt', { ...NO_FILTER, inDateAt: 1 }, null],
  ])('seeks to %s in the covering index', async (_name, filter, cursor) => {
    const { steps } = await explainCall((store) => store.listJobs({ filter, cursor, limit: 20 }));

    expect(steps[0]).toMatch(/^SEARCH job_listings USING COVERING INDEX job_listings_order_index/);
  });

  it('runs as many queries for a page of 30 as for a page of 1', async () => {
    function explainPage(limit: number) {
      return explainCall((store) => store.listJobs({ filter: NO_FILTER, cursor: null, limit }));
    }

    expect((await explainPage(30)).prepareCount).toBe((await explainPage(1)).prepareCount);
  });
});

it.each<[string, StoreCall]>([
  ['getJob', (store) => store.getJob('job-1')],
  [
    'listSupersededJobs',
    (store) => store.listSupersededJobs({ successorJobId: 'job-1', limit: 9 }),
  ],
  ['listReadyJobs', (store) => store.listReadyJobs('hop_up')],
  ['findOpenReinspection', (store) => store.findOpenReinspection('job-1')],
  [
    'saveInspection',
    (store) => store.saveInspection({ job: buildJob(), inspection: buildInspection() }),
  ],
  ['savePhoto', (store) => store.savePhoto(buildPhoto())],
  ['saveTag', (store) => store.saveTag({ job: buildJob(), tag: buildTag() })],
  ['deleteJob', (store) => store.deleteJob('job-1')],
])('%s scans no table that grows with the job count', async (_name, call) => {
  const { steps } = await explainCall(call);

  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => UNBOUNDED_SCAN.test(step))).toEqual([]);
});
