import { getMethod } from '@/domain/catalogue';

import {
  createReadyJob,
  OWN_PODIUM,
  startAppStore,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { createBackupBytes, TASK_OPTIONS } from '../../../test/support/backup-driver';
import { createSampleDevice } from '../../../test/support/sql-device';
import { TEST_TIME } from '../../../test/support/time-constants';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

async function runRestoreActions(bytes: Uint8Array) {
  app.device.backupFiles.setNextPickedFile(bytes);
  const plan = await app.actions.planRestore(TASK_OPTIONS);
  return app.actions.restoreRecords(plan!, TASK_OPTIONS);
}

describe('backUpRecords', () => {
  it('publishes lastBackupAt', async () => {
    await app.actions.backUpRecords(TASK_OPTIONS);

    expect(app.state.getState().settings.lastBackupAt).toBe(TEST_TIME);
  });

  it('keeps a setting that is saved while the share sheet is open', async () => {
    app.device.services.sharing.shareFile = () =>
      app.actions.saveSettings({ appearance: 'System' });

    await app.actions.backUpRecords(TASK_OPTIONS);

    expect(app.state.getState().settings.appearance).toBe('System');
  });
});

describe('restoreRecords', () => {
  let sampleBackupBytes: Uint8Array;

  beforeAll(async () => {
    sampleBackupBytes = await createBackupBytes(await createSampleDevice());
  });

  it('resolves with the summary', async () => {
    expect(await runRestoreActions(sampleBackupBytes)).toMatchObject({ addedJobCount: 5 });
  });

  it('publishes the restored settings beside the local ones', async () => {
    await app.actions.saveSettings({ appearance: 'System' });

    await runRestoreActions(sampleBackupBytes);

    expect(app.state.getState().settings).toMatchObject({
      appearance: 'System',
      defaultTaskKind: 'HeavyFixing',
    });
  });

  it('publishes the restored figures beside the local ones', async () => {
    await app.actions.saveEquipment('podium_step', OWN_PODIUM);

    await runRestoreActions(sampleBackupBytes);

    const { methods } = app.state.getState();
    expect(getMethod(methods, 'boom_lift').maxHeight_m).toBe(26);
    expect(getMethod(methods, 'podium_step').maxHeight_m).toBe(3.6);
  });

  it('returns the active Ready job to Draft when its method gains figures', async () => {
    await createReadyJob(app, { methodId: 'boom_lift', height_m: 22, pad_mm: 900 });

    await runRestoreActions(sampleBackupBytes);

    expect(app.state.getState().activeRecord?.job.status).toBe('Draft');
  });

  it('increments dataVersion', async () => {
    await runRestoreActions(sampleBackupBytes);

    expect(app.state.getState().dataVersion).toBe(1);
  });
});
