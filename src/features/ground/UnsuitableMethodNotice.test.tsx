import { screen } from '@testing-library/react-native';

import { startAppWithJob } from '../../../test/support/start-seeded-app';

it('names the rule that refuses a method whose ground result is Go', async () => {
  await startAppWithJob({ job: { height_m: 30 }, url: '/ground?methodId=boom_lift' });

  expect(screen.getByText(/^Not for this job.*Only reaches 28.0 m/)).toBeVisible();
});

it('is absent for a method that suits the job', async () => {
  await startAppWithJob({ job: { height_m: 20 }, url: '/ground?methodId=boom_lift' });

  expect(screen.queryByText(/^Not for this job/)).toBeNull();
});
