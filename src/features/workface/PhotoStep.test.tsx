import { act, screen } from '@testing-library/react-native';

import { CAMERA_PHOTO_URI } from '../../../test/fakes/fake-device';
import { FILE_DIRECTORY_URI } from '../../../test/fakes/fake-files';
import { pressButton } from '../../../test/support/input-events';
import { buildSelectedRecord } from '../../../test/support/record-presets';
import { openUrl } from '../../../test/support/screen-flows';
import { getButton } from '../../../test/support/screen-queries';
import { restartApp, startApp } from '../../../test/support/start-app';
import {
  createDeviceWithRecords,
  startAppWithRecords,
} from '../../../test/support/start-seeded-app';

const WORKFACE_URL = '/workface?jobId=job-1&methodId=step_ladder';
const RECORDS = [buildSelectedRecord(), buildSelectedRecord({ id: 'job-2' })];

/** The camera or picker result that the photo on screen was copied from, or null. */
function getShownPhotoOrigin(device) {
  const uri = screen.queryByLabelText('Workface photo')?.props.source.uri;
  if (uri === undefined) return null;
  return new TextDecoder().decode(device.fileContents.get(uri.replace(FILE_DIRECTORY_URI, '')));
}

async function startAppWithCameraPermission(cameraPermission) {
  const device = await createDeviceWithRecords(...RECORDS);
  device.cameraPermission = cameraPermission;
  return startApp({ device, url: WORKFACE_URL });
}

describe('the camera', () => {
  it('explains a denial and offers the library', async () => {
    const device = await startAppWithCameraPermission('denied');
    expect(screen.getByText(/uses the camera only to photograph the workface/)).toBeVisible();

    await pressButton('Choose from library');
    expect(getShownPhotoOrigin(device)).toBe(`${device.pickedPhotoUri}?resized=2000`);
  });

  it('starts once blocked access has been granted in Settings', async () => {
    const device = await startAppWithCameraPermission('blocked');
    await pressButton('Open Settings');
    expect(device.settingsOpenCount).toBe(1);

    device.cameraPermission = 'granted';
    await pressButton('Try again');
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('can be retried after it fails to start', async () => {
    const device = await startAppWithCameraPermission('granted');
    act(() => screen.UNSAFE_getByType(device.services.camera.CameraView).props.onError());
    expect(screen.getByText('The camera did not start')).toBeVisible();

    await pressButton('Try again');
    await pressButton('Take photo');
    expect(getShownPhotoOrigin(device)).toBe(`${CAMERA_PHOTO_URI}?resized=2000`);
  });
});

describe('importing', () => {
  it('reports nothing after a cancelled pick, and reopens nothing after a restart', async () => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    device.pickedPhotoUri = null;
    await pressButton('Library');
    expect(getButton('Take photo')).toBeEnabled();

    await restartApp(device);
    expect(screen).toHavePathname('/');
    expect(device.toasts).toEqual([]);
  });

  it('refuses an empty copy and leaves no file', async () => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    const { files } = device.services;
    files.importFile = (_, fileName) => files.writeBytes(fileName, new Uint8Array());
    await pressButton('Take photo');

    expect(screen.getByText(/^Could not use that photo/)).toBeVisible();
    expect(device.fileContents.size).toBe(0);
    expect(await device.stores.jobStore.getPhotoDraft()).toBeNull();
  });
});

describe('an unsaved photo', () => {
  it('reopens on its own job and method after a restart', async () => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    await pressButton('Library');
    await device.stores.settingsStore.saveActiveJobId('job-2');
    await restartApp(device);

    expect(screen).toHavePathnameWithParams(WORKFACE_URL);
    expect(getShownPhotoOrigin(device)).toContain(device.pickedPhotoUri);
  });

  it('is recovered when the app was killed with the picker open', async () => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    device.services.photoPicker.pickPhoto = () => new Promise(() => {});
    await pressButton('Library');
    device.pendingPhotoUri = 'file:///cache/pending.jpg';
    await restartApp(device);

    expect(screen).toHavePathnameWithParams(WORKFACE_URL);
    expect(getShownPhotoOrigin(device)).toContain('pending.jpg');
  });

  it.each([
    ['job', '/workface?jobId=job-2&methodId=step_ladder'],
    ['method', '/workface?jobId=job-1&methodId=podium_step'],
  ])('does not show on another %s', async (_, otherUrl) => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    await pressButton('Take photo');
    await openUrl(otherUrl);

    expect(getShownPhotoOrigin(device)).toBeNull();
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('is deleted once the user confirms leaving', async () => {
    const device = await startAppWithRecords(WORKFACE_URL, ...RECORDS);
    await pressButton('Take photo');
    await pressButton('Back');
    expect(device.fileContents.size).toBe(1);

    await pressButton('Discard');
    expect(screen).toHavePathname('/');
    expect(device.fileContents.size).toBe(0);
  });
});
