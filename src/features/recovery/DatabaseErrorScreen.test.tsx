import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/fakes/fake-device';
import { buildJob } from '../../../test/support/builders';
import { pressButton } from '../../../test/support/input-events';
import { startApp } from '../../../test/support/start-app';

async function startAppWithLockedDatabase() {
  const device = createFakeDevice();
  await device.stores.jobStore.createJob({ job: buildJob() });
  const openStores = jest
    .spyOn(device.services, 'openStores')
    .mockRejectedValue(new Error('database is locked'));
  await startApp({ device });
  return openStores;
}

it('shows the error for as long as the database does not open', async () => {
  const openStores = await startAppWithLockedDatabase();
  await pressButton('Retry');

  expect(openStores).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Your records did not open')).toBeVisible();
  expect(screen.getByText(/database is locked/)).toBeVisible();
});

it('opens the stored job when Retry succeeds', async () => {
  const openStores = await startAppWithLockedDatabase();
  openStores.mockRestore();
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Unit 4 soffit' })).toBeVisible();
});
