import { screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { buildInspection } from '../../../test/support/builders';
import {
  doubleTapButton,
  pressButton,
  selectRadio,
  typeText,
} from '../../../test/support/input-events';
import { getButton, getRankedRow, queryButton } from '../../../test/support/screen-queries';
import { READY_JOB, startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const PAD_LABEL = 'Pad size in millimetres';
const BOOM_URL = '/ground?methodId=boom_lift';

async function applyOnSurface(surfaceName) {
  await pressButton(/^Surface:/);
  await selectRadio(surfaceName);
  await pressButton('Apply');
}

it('saves the pad of the focused field and re-ranks, without choosing the method', async () => {
  const device = await startAppWithJob({ url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  await pressButton('Apply');

  expect(await getOnlyRecord(device)).toMatchObject({
    job: { chosenMethodId: null },
    groundChecks: [{ methodId: 'boom_lift', chosenPad_mm: 750, minPad_mm: 500, result: 'Go' }],
  });
  expect(getRankedRow('Boom lift')?.flag).toBe('Go');
});

it('makes an inspected job Ready when it was waiting for pads', async () => {
  const device = await startAppWithJob({
    job: { chosenMethodId: 'boom_lift' },
    inspections: [buildInspection({ methodId: 'boom_lift' })],
    url: '/ground',
  });
  await pressButton('Apply');

  expect((await getOnlyRecord(device)).job.status).toBe('Ready');
});

it('saves one GroundCheck on a double tap', async () => {
  const device = await startAppWithJob({ url: BOOM_URL });
  await doubleTapButton('Apply');

  expect((await getOnlyRecord(device)).groundChecks).toHaveLength(1);
});

it('shows the toast and keeps the pad when the write fails', async () => {
  const device = await startAppWithJob({ url: BOOM_URL });
  await typeText(PAD_LABEL, '750');
  device.stores.failNextWrite();
  await pressButton('Apply');

  expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
  expect(screen.getByLabelText(PAD_LABEL)).toHaveDisplayValue('750');
});

it('offers no Apply when the job is Tagged', async () => {
  await startAppWithJob({ ...TAGGED_JOB, url: '/ground' });

  expect(screen.getByText(/tagged and read-only/)).toBeVisible();
  expect(queryButton('Apply')).not.toBeOnTheScreen();
});

describe('on a surface other than that of the job', () => {
  it('changes nothing when the question is cancelled', async () => {
    const device = await startAppWithJob({ url: '/ground' });
    const record = await getOnlyRecord(device);
    await applyOnSurface('Tarmac');
    expect(screen.getByText(/on concrete slab. Applying changes it to tarmac/)).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(await getOnlyRecord(device)).toEqual(record);
  });

  it('returns a Ready job to Draft with a toast when surfaceId changes', async () => {
    const device = await startAppWithJob({ ...READY_JOB, url: '/ground' });
    await applyOnSurface('Tarmac');
    await pressButton('Change and apply');

    expect((await getOnlyRecord(device)).job).toMatchObject({
      surfaceId: 'tarmac',
      status: 'Draft',
    });
    expect(device.toasts).toEqual([expect.stringContaining('back to Draft')]);
  });

  it('keeps a NotSuitable result on screen after it is saved', async () => {
    await startAppWithJob({ url: '/ground' });
    await pressButton(/^Method:/);
    await selectRadio('Boom lift');
    await applyOnSurface('Turf');
    await pressButton('Change and apply');

    expect(getButton('Method: Boom lift')).toBeVisible();
    expect(screen.getByTestId('ground-verdict')).toHaveTextContent(/Not Suitable/);
  });
});
