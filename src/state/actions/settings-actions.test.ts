import { startAppStore, type TestApp } from '../../../test/support/app-store-driver';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

describe('saveSettings', () => {
  it('keeps the keys of separate calls after a restart', async () => {
    await app.actions.saveSettings({ appearance: 'Daylight' });
    await app.actions.saveSettings({ defaultTaskKind: 'HeavyFixing' });

    const { state } = await startAppStore(app.device);

    expect(state.getState().settings).toMatchObject({
      appearance: 'Daylight',
      defaultTaskKind: 'HeavyFixing',
    });
  });
});
