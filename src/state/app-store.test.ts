import { createReadyJob, startAppStore, type TestApp } from '../../test/support/app-store-driver';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

it('starts with no active job on a new device', () => {
  expect(app.state.getState().activeRecord).toBeNull();
});

describe('the active job', () => {
  it.each([
    { actionName: 'activateJob', targetIndex: 0, expectedLabel: 'First' },
    { actionName: 'deleteJob', targetIndex: 0, expectedLabel: 'Second' },
    { actionName: 'deleteJob', targetIndex: 1, expectedLabel: undefined },
    { actionName: 'finaliseJob', targetIndex: 1, expectedLabel: 'Second' },
  ] as const)(
    'is $expectedLabel before and after a restart that follows $actionName of job $targetIndex',
    async ({ actionName, targetIndex, expectedLabel }) => {
      const jobIds = [
        await createReadyJob(app, { siteLabel: 'First' }),
        await createReadyJob(app, { siteLabel: 'Second' }),
      ] as const;
      await app.actions[actionName](jobIds[targetIndex]);
      const { activeRecord } = app.state.getState();

      const { state } = await startAppStore(app.device);

      expect(activeRecord?.job.siteLabel).toBe(expectedLabel);
      expect(state.getState().activeRecord).toEqual(activeRecord);
    },
  );
});
