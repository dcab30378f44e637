import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/input-events';
import { openMethod, openTab } from '../../../test/support/screen-flows';
import { restartApp } from '../../../test/support/start-app';
import { READY_JOB, startAppWithJob } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

async function startAppWithFailingCamera() {
  const device = await startAppWithJob(READY_JOB);
  device.services.camera.CameraView = () => {
    throw new Error('CameraView failed to render');
  };
  return device;
}

it('shows the recovery screen when a screen throws, with the data intact', async () => {
  const device = await startAppWithFailingCamera();
  const record = await getOnlyRecord(device);
  await pressButton(/^Photo step/);

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.getByText(/CameraView failed to render/)).toBeVisible();
  expect(await getOnlyRecord(device)).toEqual(record);
});

it('reopens on a working Set-Down, not on the screen that throws', async () => {
  await startAppWithFailingCamera();
  await pressButton(/^Photo step/);
  await pressButton('Reopen Footing');
  await openMethod('Podium step');

  expect(screen).toHavePathname('/method/podium_step');
});

it('reopens on Set-Down when a link started the app on the screen that throws', async () => {
  const device = await startAppWithFailingCamera();
  await restartApp(device, '/workface?jobId=job-1&methodId=podium_step');
  await pressButton('Reopen Footing');

  expect(screen.getByRole('heading', { name: 'Unit 4 soffit' })).toBeVisible();
});

it('reaches Settings, with the job still stored, when the active job cannot be rendered', async () => {
  const device = await startAppWithJob({ job: { surfaceId: 'unknown_surface' } });
  await pressButton('Reopen with no job open');
  await openTab('Settings');

  expect(screen.getByText('Backup and restore')).toBeVisible();
  expect((await getOnlyRecord(device)).job.siteLabel).toBe('Unit 4 soffit');
});
