import type { JobStore, SettingsStore, Stores } from '@/db/store-types';

import { buildJob } from '../support/builders';

export function describeSettingsContract(openStores: () => Promise<Stores>) {
  let jobStore: JobStore;
  let settingsStore: SettingsStore;

  beforeEach(async () => {
    ({ jobStore, settingsStore } = await openStores());
    await jobStore.createJob({ job: buildJob({ id: 'first' }) });
    await jobStore.createJob({ job: buildJob({ id: 'second' }) });
  });

  it('returns the latest value of each saved key and no other key', async () => {
    const inspector = { name: 'Sam', position: '', company: '' };
    await settingsStore.saveSettings({ appearance: 'Dark', inspector });
    await settingsStore.saveSettings({
      appearance: 'System',
      lastBackupAt: null,
      inspector: undefined,
    });

    expect(await settingsStore.getSettings()).toEqual({
      appearance: 'System',
      inspector,
      lastBackupAt: null,
    });
  });

  it('makes a created job the active job', async () => {
    expect(await settingsStore.getActiveJobId()).toBe('second');
  });

  it('clears the active job id when that job is deleted', async () => {
    await jobStore.deleteJob('second');

    expect(await settingsStore.getActiveJobId()).toBeNull();
  });

  it('keeps the active job id when another job is deleted', async () => {
    await settingsStore.saveActiveJobId('first');
    await jobStore.deleteJob('second');

    expect(await settingsStore.getActiveJobId()).toBe('first');
  });

  it('rejects an unknown active job id', async () => {
    await expect(settingsStore.saveActiveJobId('unknown')).rejects.toThrow('FOREIGN KEY');
    expect(await settingsStore.getActiveJobId()).toBe('second');
  });
}
