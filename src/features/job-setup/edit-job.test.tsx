import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../test/support/builders';
import { pressButton, selectRadio, typeText } from '../../../test/support/input-events';
import { queryButton } from '../../../test/support/screen-queries';
import { READY_JOB, startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const url = '/job-setup?jobId=job-1';

it('leaves a Ready job unchanged when it is saved with no edit', async () => {
  const job = {
    ...READY_JOB.job,
    clientName: 'Acme',
    hazards: ['live_doorway'],
    isDoorLocked: true,
  };
  const device = await startAppWithJob({ ...READY_JOB, job, url });
  await pressButton('Save');

  expect(screen).toHavePathname('/');
  expect((await getOnlyRecord(device)).job).toEqual(buildJob(job));
});

it('keeps a job Ready when only siteLabel changes', async () => {
  const device = await startAppWithJob({ ...READY_JOB, url });
  await typeText('Site label', 'Unit 5 soffit');
  await pressButton('Save');

  expect((await getOnlyRecord(device)).job).toMatchObject({
    siteLabel: 'Unit 5 soffit',
    status: 'Ready',
  });
  expect(device.toasts).toEqual([]);
});

it('returns a Ready job to Draft with a toast when the duty changes', async () => {
  const device = await startAppWithJob({ ...READY_JOB, url });
  await selectRadio('Medium');
  await pressButton('Save');

  expect((await getOnlyRecord(device)).job).toMatchObject({ duty: 'Medium', status: 'Draft' });
  expect(device.toasts).toEqual([expect.stringContaining('back to Draft')]);
});

it('opens with a height that was still being typed on Set-Down', async () => {
  await startAppWithJob();
  await typeText('Working height in metres', '6');
  await pressButton('Edit job');

  expect(screen.getByLabelText('Working height')).toHaveDisplayValue('6.0');
});

it('shows the tag instead of a form when the job is Tagged', async () => {
  await startAppWithJob({ ...TAGGED_JOB, url });

  expect(screen).toHavePathname('/tag/job-1');
  expect(queryButton('Save')).not.toBeOnTheScreen();
});

it('explains a jobId that matches no job', async () => {
  await startAppWithJob({ url: '/job-setup?jobId=missing' });

  expect(screen.getByText('This job has been deleted.')).toBeVisible();
});
