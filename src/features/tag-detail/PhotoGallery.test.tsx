import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { FILE_DIRECTORY_URI } from '../../../test/fakes/fake-files';
import { recordCapturedViews } from '../../../test/support/captured-views';
import { pressButton, typeText } from '../../../test/support/input-events';
import { buildInspectedRecord, buildTaggedRecord } from '../../../test/support/record-presets';
import { queryButton } from '../../../test/support/screen-queries';
import { startApp, waitUntilIdle } from '../../../test/support/start-app';
import {
  createDeviceWithRecords,
  startAppWithRecords,
} from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const TAG_URL = '/tag/job-1';

it('shows a thumbnail for every method, and the full photo when one is opened', async () => {
  const record = buildInspectedRecord({ photos: [{}, { methodId: 'step_ladder' }] });
  await startAppWithRecords(TAG_URL, record);
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual(
    record.photos.map(({ thumbnailFileName }) => FILE_DIRECTORY_URI + thumbnailFileName),
  );

  await pressButton('Photo of Step ladder');
  expect(screen.getByLabelText(/outline of Step ladder/)).toHaveProp('source', {
    uri: FILE_DIRECTORY_URI + record.photos[1].fileName,
  });
});

it('deletes a photo of a Ready job with its files, after a confirmation', async () => {
  const device = await startAppWithRecords(TAG_URL, buildInspectedRecord({ photos: [{}] }));
  await pressButton('Photo of Podium step');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen).toHavePathname(TAG_URL);
  expect(queryButton('Photo of Podium step')).toBeNull();
  expect(device.fileContents.size).toBe(0);
});

describe('retaking a missing photo of a Tagged job', () => {
  const record = buildTaggedRecord({ photos: [{}] });

  async function retakePhoto() {
    const device = await createDeviceWithRecords(record);
    device.fileContents.delete(record.photos[0].fileName);
    await startApp({ device, url: TAG_URL });
    await pressButton(/Photo missing/);
    await pressButton('Take photo');
    await typeText('Reference length', '2');
    await pressButton('Next');
    await pressButton('Save');
    await waitUntilIdle();
    return device;
  }

  it('replaces the photo and its files, and changes nothing else', async () => {
    const device = await retakePhoto();
    const { photos, ...otherRecords } = await getOnlyRecord(device);

    expect(photos).toMatchObject([{ id: record.photos[0].id }]);
    expect([...device.fileContents.keys()]).toEqual([
      photos[0].fileName,
      photos[0].thumbnailFileName,
    ]);
    expect(record).toMatchObject(otherRecords);
  });

  it('marks it "Added after tagging" on screen and on the exported card', async () => {
    const capturedViews = recordCapturedViews(await retakePhoto());
    expect(screen.getByText('Podium step · Added after tagging')).toBeVisible();

    await pressButton('Export to Photos');
    expect(capturedViews[0].texts).toContain('Added after tagging');
  });
});
