import { screen } from '@testing-library/react-native';

import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { listInstructions } from '@/domain/instructions';
import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { buildJob } from '../../../test/support/builders';
import { doubleTapButton, pressButton } from '../../../test/support/input-events';
import { openMethod } from '../../../test/support/screen-flows';
import {
  getButton,
  getFigure,
  getRankedRow,
  listErrorMessages,
  queryButton,
} from '../../../test/support/screen-queries';
import { READY_JOB, startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const PODIUM_URL = '/method/podium_step';

it('shows typical figures, with "Does not apply" for absent ones', async () => {
  await startAppWithJob({ url: PODIUM_URL });

  expect(getFigure('Laden mass')).toHaveTextContent('Laden mass190 kg');
  expect(getFigure('Pitch')).toHaveTextContent('PitchDoes not apply');
  expect(getFigure('Standoff')).toHaveTextContent('StandoffDoes not apply');
  expect(getFigure('Wind limit')).toHaveTextContent('Wind limitNone stated');
  expect(screen.getByText('Typical figures. Check the plate on your equipment.')).toBeVisible();
});

it('numbers every set-down instruction', async () => {
  await startAppWithJob({ url: PODIUM_URL });

  listInstructions(getMethod(ACCESS_METHODS, 'podium_step'), buildJob()).forEach((text, index) => {
    expect(getFigure(text)).toHaveTextContent(`${index + 1}${text}`);
  });
});

it('shows every reason of an excluded method, worst first', async () => {
  await startAppWithJob({
    job: { hazards: ['live_doorway', 'public_area'], duty: 'Medium' },
    url: '/method/step_ladder',
  });

  const reasons = screen.getAllByText(/^(Excluded:|Light duty only\.|Public area:.*\.$)/);
  expect(reasons.map(({ props }) => props.children.split('.')[0])).toEqual([
    'Excluded: live doorway',
    'Light duty only',
    'Public area: fence off the ground below',
  ]);
});

it('opens Inspect and Fit Photo for its own method without changing the choice', async () => {
  const device = await startAppWithJob({ ...READY_JOB, url: '/method/step_ladder' });
  await pressButton('Inspect');
  expect(screen).toHavePathnameWithParams('/inspection?jobId=job-1&methodId=step_ladder');

  await pressButton('Back');
  await openMethod('Step ladder');
  await pressButton('Fit Photo');
  expect(screen).toHavePathnameWithParams('/workface?jobId=job-1&methodId=step_ladder');
  expect((await getOnlyRecord(device)).job).toMatchObject(READY_JOB.job);
});

it('offers only the tag when the job is Tagged', async () => {
  await startAppWithJob({ ...TAGGED_JOB, url: '/method/step_ladder' });
  expect(queryButton(/^(Select for Job|Inspect|Fit Photo)$/)).not.toBeOnTheScreen();

  await pressButton('Read-only: view the tag');
  expect(screen).toHavePathname('/tag/job-1');
});

describe('Select for Job', () => {
  it('returns to Set-Down with the row marked', async () => {
    const device = await startAppWithJob({ url: PODIUM_URL });
    await pressButton('Select for Job');

    expect(screen).toHavePathname('/');
    expect(getRankedRow('Podium step')?.details).toMatch(/Selected$/);
    expect((await getOnlyRecord(device)).job).toMatchObject({
      chosenMethodId: 'podium_step',
      status: 'Draft',
    });
  });

  it('opens Ground when the method needs pads', async () => {
    await startAppWithJob({ url: '/method/boom_lift' });
    await pressButton('Select for Job');

    expect(getButton('Method: Boom lift')).toBeVisible();
  });

  it('is disabled for a NotSuitable method', async () => {
    await startAppWithJob({ url: '/method/hop_up' });

    expect(getButton('Select for Job')).toBeDisabled();
  });

  it('returns a Ready job to Draft with a toast for an uninspected method', async () => {
    const device = await startAppWithJob({ ...READY_JOB, url: '/method/step_ladder' });
    await pressButton('Select for Job');

    expect((await getOnlyRecord(device)).job.status).toBe('Draft');
    expect(device.toasts).toEqual([expect.stringContaining('back to Draft')]);
  });

  it('writes once on a double tap', async () => {
    const device = await startAppWithJob({ url: PODIUM_URL });
    const saveJob = jest.spyOn(device.stores.jobStore, 'saveJob');
    await doubleTapButton('Select for Job');

    expect(saveJob).toHaveBeenCalledTimes(1);
  });

  it('shows the toast and keeps the sheet open when the write fails', async () => {
    const device = await startAppWithJob({ url: PODIUM_URL });
    device.stores.failNextWrite();
    await pressButton('Select for Job');

    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect(listErrorMessages()).toEqual([SAVE_FAILED_MESSAGE]);
    expect(screen).toHavePathname(PODIUM_URL);
  });
});
