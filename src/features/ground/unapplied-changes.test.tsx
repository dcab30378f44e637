import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressButton, selectRadio, typeText } from '../../../test/support/input-events';
import { openTab } from '../../../test/support/screen-flows';
import { waitUntilIdle } from '../../../test/support/start-app';
import { startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const PAD_LABEL = 'Pad size in millimetres';
const BOOM_URL = '/ground?methodId=boom_lift';

afterEach(() => jest.restoreAllMocks());

it('keeps a typed pad when the user declines to discard it', async () => {
  await startAppWithJob({ url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  await openTab('Tags');
  await pressButton('Keep editing');

  expect(screen).toHavePathname('/ground');
  expect(screen.getByLabelText(PAD_LABEL)).toHaveDisplayValue('750');
});

it('opens the pressed tab and saves nothing after Discard', async () => {
  const device = await startAppWithJob({ url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  await openTab('Tags');
  await pressButton('Discard');

  expect(screen).toHavePathname('/tags');
  expect((await getOnlyRecord(device)).groundChecks).toEqual([]);
});

it('asks when only the surface has changed', async () => {
  await startAppWithJob({ url: '/ground' });
  await pressButton(/^Surface:/);
  await selectRadio('Tarmac');
  await openTab('Set-Down');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('asks when the Android back button is pressed', async () => {
  await startAppWithJob({ url: BOOM_URL });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await typeText(PAD_LABEL, '750');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(await act(async () => handleBackPress())).toBe(true);
  await waitUntilIdle();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('does not ask after Apply', async () => {
  await startAppWithJob({ url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  await pressButton('Apply');
  await openTab('Tags');

  expect(screen).toHavePathname('/tags');
});

it('does not ask when the pad is stepped back to its initial size', async () => {
  await startAppWithJob({ url: BOOM_URL });
  await pressButton('Increase pad size');
  await pressButton('Decrease pad size');
  await openTab('Tags');

  expect(screen).toHavePathname('/tags');
});

it('does not ask when the job is Tagged', async () => {
  await startAppWithJob({ ...TAGGED_JOB, url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  await openTab('Tags');

  expect(screen).toHavePathname('/tags');
});
