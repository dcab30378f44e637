import { screen } from '@testing-library/react-native';

import { FILE_DIRECTORY_URI } from '../fakes/fake-files';
import { fireGesture, pressButton, typeText } from '../support/input-events';
import {
  answerChecklist,
  createJob,
  openMethod,
  openTab,
  selectAndInspect,
} from '../support/screen-flows';
import { getButton, queryButton } from '../support/screen-queries';
import { LAYOUT, startApp } from '../support/start-app';
import { getOnlyRecord, listStoredRecords } from '../support/stored-records';
import { TEST_TIME } from '../support/time-constants';

it('check 1, empty start: Tags shows "No access tags yet" and nothing is stored', async () => {
  const device = await startApp();
  await openTab('Tags');

  expect(screen.getByText('No access tags yet')).toBeVisible();
  expect(await listStoredRecords(device)).toEqual([]);
});

it('check 8, inspection gating: Submit needs every answer, and a Fail leaves the job a Draft', async () => {
  const device = await startApp();
  await createJob();
  await openMethod('Podium step');
  await pressButton('Select for Job');
  await pressButton(/^Inspect step/);

  await answerChecklist((index) => (index === 3 ? null : 'Pass'));
  expect(getButton('Submit')).toBeDisabled();

  await answerChecklist((index) => (index === 3 ? 'Fail' : null));
  await pressButton('Submit');
  expect(screen.getByText('Do not use')).toBeVisible();
  expect((await getOnlyRecord(device)).job.status).toBe('Draft');
});

it('check 9, overlay: a 2.0 m reference line sets the scale, and the photo appears on Tag Detail', async () => {
  const device = await startApp();
  await createJob();
  await selectAndInspect('Podium step');
  await pressButton('Fit Photo');

  await pressButton('Take photo');
  // The photo is 2,000 px high, so a fifth of its height is 400 px.
  await fireGesture('reference-line-pan', [
    { x: 50, y: 100 },
    { x: 50, y: 100 + LAYOUT.height / 5 },
  ]);
  await typeText('Reference length', '2.0');
  await pressButton('Next');
  await pressButton('Save');

  expect(getButton('Photo of Podium step')).toBeVisible();
  expect((await getOnlyRecord(device)).photos).toMatchObject([
    { refLength_m: 2, pxPerMetre: expect.closeTo(200), overlayScale: 1 },
  ]);
});

it('check 10, export: the card is in the library, exportedAt is set and the job is read-only', async () => {
  const device = await startApp();
  await createJob();
  await selectAndInspect('Podium step');

  await pressButton('Finalise');
  await pressButton('Export to Photos');

  const { job, tag } = await getOnlyRecord(device);
  expect(device.libraryUris).toEqual([FILE_DIRECTORY_URI + tag?.imageFileName]);
  expect(tag?.exportedAt).toBe(TEST_TIME);
  expect(job.status).toBe('Tagged');
  expect(queryButton('Edit')).toBeNull();
});

it('check 11, permission denied: Export shows the settings prompt and exportedAt stays null', async () => {
  const device = await startApp();
  device.photosPermission = 'denied';
  await createJob();
  await selectAndInspect('Podium step');

  await pressButton('Finalise');
  await pressButton('Export to Photos');

  expect(screen.getByText('Allow Photos access in Settings')).toBeVisible();
  expect((await getOnlyRecord(device)).tag?.exportedAt).toBeNull();
  expect(device.libraryUris).toEqual([]);
});
