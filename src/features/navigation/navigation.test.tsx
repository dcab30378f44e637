import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/input-events';
import { openTab, openUrl } from '../../../test/support/screen-flows';
import { getButton } from '../../../test/support/screen-queries';
import { startApp } from '../../../test/support/start-app';
import { startAppWithJob } from '../../../test/support/start-seeded-app';

it('opens each of the four tabs', async () => {
  await startApp();
  for (const title of ['Ground', 'Tags', 'Settings', 'Set-Down']) {
    await openTab(title);
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  }
});

it('marks only the active tab as selected', async () => {
  await startApp();
  await openTab('Tags');

  expect(getButton('Tags tab')).toBeSelected();
  expect(getButton('Set-Down tab')).not.toBeSelected();
});

describe('before Tags is opened', () => {
  const rowLabel = /^Unit 4 soffit, .*Draft/;

  it('mounts its rows', async () => {
    await startAppWithJob();

    expect(screen.getAllByLabelText(rowLabel, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('hides its rows from screen readers', async () => {
    await startAppWithJob();

    expect(screen.queryByLabelText(rowLabel)).not.toBeOnTheScreen();
  });
});

it.each(['/unknown/path', '/method/crane', '/equipment/crane'])(
  'opens Set-Down for %s',
  async (url) => {
    await startAppWithJob({ url });

    expect(screen).toHavePathname('/');
    expect(screen.getByRole('heading', { name: 'Unit 4 soffit' })).toBeVisible();
  },
);

it('opens "Start a job" for a Method Detail link when no job is active', async () => {
  await startApp({ url: '/method/podium_step' });

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Start a job')).toBeVisible();
});

it('stacks no second tab bar when an unknown link arrives while the app runs', async () => {
  await startApp();
  await openUrl('/method/crane');

  expect(screen.getAllByLabelText('Tags tab', { includeHiddenElements: true }).length).toBe(1);
});

it('opens Ground on the chosen method when methodId is unknown', async () => {
  await startAppWithJob({ job: { chosenMethodId: 'step_ladder' }, url: '/ground?methodId=crane' });

  expect(getButton('Method: Step ladder')).toBeVisible();
});

it('closes a linked Method Detail to Set-Down', async () => {
  await startAppWithJob({ url: '/method/podium_step' });
  await pressButton('Close');

  expect(screen).toHavePathname('/');
});
