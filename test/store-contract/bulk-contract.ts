import type { RecordImport, Stores } from '@/db/store-types';

import { findJobIds } from './list-helpers';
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

export function describeBulkContract(openStores: () => Promise<Stores>) {
  let stores: Stores;

  function saveRecords(change: Partial<RecordImport>) {
    return stores.bulkStore.saveRecords({
      records: [],
      equipmentRecords: [],
      settings: {},
      writtenFileNames: [],
      ...change,
    });
  }

  beforeEach(async () => {
    stores = await openStores();
    await stores.jobStore.createJob({ job: buildJob() });
    await stores.jobStore.savePhoto(buildPhoto());
  });

  it('returns records in the order of jobIds and skips unknown ids', async () => {
    const jobIds = Array.from({ length: 250 }, (_, index) => `bulk-${250 - index}`);
    const records = jobIds.map((id) => buildRecord({ job: buildJob({ id }) }));
    await saveRecords({ records });

    expect(await stores.bulkStore.getJobs(['unknown', ...jobIds])).toEqual(records);
  });

  it('replaces a job and its child records, keeping the order of equal times', async () => {
    const record = buildRecord({
      job: buildJob({ height_m: 3 }),
      groundChecks: [buildGroundCheck()],
      inspections: [buildInspection({ id: 'z' }), buildInspection({ id: 'a' })],
      inspectionDrafts: [buildInspectionDraft()],
      tag: buildTag(),
    });
    await saveRecords({ records: [record] });

    expect(await stores.jobStore.getJob('job-1')).toEqual(record);
  });

  it('keeps a replaced job active', async () => {
    await saveRecords({ records: [buildRecord()] });

    expect(await stores.settingsStore.getActiveJobId()).toBe('job-1');
  });

  it('updates the search text', async () => {
    await saveRecords({ records: [buildRecord({ job: buildJob({ siteLabel: 'Gable' }) })] });

    expect(await findJobIds(stores.jobStore, { searchText: 'gable' })).toEqual(['job-1']);
  });

  it('leaves only the dropped files pending deletion', async () => {
    await stores.jobStore.addPendingDeletions(['new.jpg', 'written.jpg']);
    const record = buildRecord({ photos: [buildPhoto({ fileName: 'new.jpg' })] });
    await saveRecords({ records: [record], writtenFileNames: ['written.jpg'] });

    expect(await stores.jobStore.listPendingDeletions()).toEqual(['photo-1.jpg']);
  });

  it('saves equipment and settings', async () => {
    const equipmentRecord = {
      methodId: 'boom_lift',
      revisionId: 'a',
      equipment: buildOwnEquipment(),
    } as const;
    await saveRecords({ equipmentRecords: [equipmentRecord], settings: { appearance: 'System' } });

    expect(await stores.jobStore.listEquipment()).toEqual([equipmentRecord]);
    expect(await stores.settingsStore.getSettings()).toEqual({ appearance: 'System' });
  });

  it('changes nothing when a child id belongs to another job', async () => {
    const record = buildRecord({
      job: buildJob({ id: 'job-2' }),
      photos: [buildPhoto({ jobId: 'job-2' })],
    });

    await expect(saveRecords({ records: [record] })).rejects.toThrow('UNIQUE');
    expect(await stores.bulkStore.listJobIds()).toEqual(['job-1']);
  });
}
