import { fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import {
  doubleTapButton,
  pressButton,
  retypeKeys,
  typeText,
} from '../../../test/support/input-events';
import { createJob, fillJobForm } from '../../../test/support/screen-flows';
import {
  getButton,
  getRadio,
  getRankedRow,
  listErrorMessages,
} from '../../../test/support/screen-queries';
import { restartApp, startApp, waitUntilIdle } from '../../../test/support/start-app';
import { startAppWithJob } from '../../../test/support/start-seeded-app';
import { getOnlyRecord, listStoredRecords } from '../../../test/support/stored-records';

function startAppAtJobForm() {
  return startApp({ url: '/job-setup' });
}

it('saves every input as a Draft and opens Set-Down, also from Tags', async () => {
  const device = await startApp({ url: '/tags' });
  await pressButton('New Job');
  await fillJobForm({
    label: ' Bay 2 ',
    height: '5,5 m',
    duty: 'Medium',
    task: 'Heavy Fixing',
    ground: 'Turf',
  });
  fireEvent.press(getRadio('Longer'));
  fireEvent.press(getRadio('Indoors'));
  fireEvent.press(getButton('Slope'));
  await pressButton('Public area');
  await pressButton('Save');

  expect(screen).toHavePathname('/');
  expect((await getOnlyRecord(device)).job).toMatchObject({
    siteLabel: 'Bay 2',
    height_m: 5.5,
    duty: 'Medium',
    taskKind: 'HeavyFixing',
    surfaceId: 'turf',
    hazards: ['slope', 'public_area'],
    isIndoors: true,
    isLongDuration: true,
    chosenMethodId: null,
    status: 'Draft',
  });
});

it('preselects no duty and no ground, even after another job', async () => {
  await startAppWithJob({ url: '/job-setup' });

  const checkedRadios = screen.getAllByRole('radio', { checked: true });
  expect(checkedRadios.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Up to 30 min',
    'Outdoors',
  ]);
});

it('shows an inline error for each missing input and stores nothing', async () => {
  const device = await startAppAtJobForm();
  await pressButton('Save');

  expect(listErrorMessages()).toEqual([
    'A site label is required.',
    'Enter a figure in metres, like 2.8.',
    'Choose the duty.',
    'Choose the ground.',
  ]);
  expect(await listStoredRecords(device)).toEqual([]);
});

it('shows a height error from blur until the height is corrected', async () => {
  await startAppAtJobForm();
  await retypeKeys('Working height', '31');
  expect(listErrorMessages()).toEqual([]);

  fireEvent(screen.getByLabelText('Working height'), 'blur');
  await waitUntilIdle();
  expect(listErrorMessages()).toEqual(['Too high. Enter 0.5 to 30 m.']);

  await typeText('Working height', '3');
  expect(listErrorMessages()).toEqual([]);
});

it.each([
  ['2.8', 2.8],
  ['1,5', 1.5],
])('saves %j, typed key by key in a field that keeps focus, as %d m', async (keys, expected) => {
  const device = await startAppAtJobForm();
  await fillJobForm({ height: '9' });
  await retypeKeys('Working height', keys);
  await pressButton('Save');

  expect((await getOnlyRecord(device)).job.height_m).toBe(expected);
});

it('steps the typed height by 0.1 m', async () => {
  await startAppAtJobForm();
  await typeText('Working height', '2,8');
  await pressButton('Increase height');

  expect(screen.getByLabelText('Working height')).toHaveDisplayValue('2.9');
});

it('offers Door locked only with Live doorway, and unticked each time', async () => {
  await startAppAtJobForm();
  await pressButton('Live doorway');
  fireEvent.press(screen.getByLabelText('Door locked'));
  await pressButton('Live doorway');
  expect(screen.queryByLabelText('Door locked')).not.toBeOnTheScreen();

  await pressButton('Live doorway');
  expect(screen.getByLabelText('Door locked')).not.toBeChecked();
});

it('does not exclude the step ladder when the live doorway is locked', async () => {
  await startAppAtJobForm();
  await pressButton('Live doorway');
  fireEvent.press(screen.getByLabelText('Door locked'));
  await fillJobForm();
  await pressButton('Save');

  expect(getRankedRow('Step ladder')?.flag).toBe('Go');
});

it('saves Client and address after the section is collapsed again', async () => {
  const device = await startAppAtJobForm();
  expect(screen.queryByLabelText('Client')).not.toBeOnTheScreen();
  await pressButton('Client and address');
  await typeText('Client', "O'Neill & Sons");
  await typeText('Address', '4 Mill Lane');
  await pressButton('Client and address');
  await fillJobForm();
  await pressButton('Save');

  expect((await getOnlyRecord(device)).job).toMatchObject({
    clientName: "O'Neill & Sons",
    siteAddress: '4 Mill Lane',
  });
});

it('expands Client and address to show an error inside it', async () => {
  await startAppAtJobForm();
  await pressButton('Client and address');
  await typeText('Client', 'x'.repeat(61));
  await pressButton('Client and address');
  await pressButton('Save');

  expect(listErrorMessages()).toContain('Keep it to 60 characters. This has 61.');
});

it('creates one job on a double tap of Save', async () => {
  const device = await startAppAtJobForm();
  await fillJobForm();
  await doubleTapButton('Save');

  expect(await listStoredRecords(device)).toHaveLength(1);
});

it('shows the toast and keeps the form for a retry when the write fails', async () => {
  const device = await startAppAtJobForm();
  await fillJobForm({ label: 'Bay 2' });
  device.stores.failNextWrite();
  await pressButton('Save');
  expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
  expect(listErrorMessages()).toEqual([SAVE_FAILED_MESSAGE]);

  await pressButton('Save');
  expect((await getOnlyRecord(device)).job.siteLabel).toBe('Bay 2');
});

it('keeps the new job active after a restart', async () => {
  const device = await startAppWithJob();
  await createJob({ label: 'Bay 2' });
  await restartApp(device);

  expect(screen.getByRole('heading', { name: 'Bay 2' })).toBeVisible();
});

describe('Close', () => {
  it('leaves an untouched form without a question', async () => {
    await startAppAtJobForm();
    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('keeps an edited form until the user chooses Discard', async () => {
    await startAppAtJobForm();
    await typeText('Site label', 'Bay 2');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Site label')).toHaveDisplayValue('Bay 2');

    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Start a job')).toBeVisible();
  });
});
