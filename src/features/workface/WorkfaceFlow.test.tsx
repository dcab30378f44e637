import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { recordCapturedViews } from '../../../test/support/captured-views';
import {
  doubleTapButton,
  fireGesture,
  pressButton,
  typeKeys,
  typeText,
} from '../../../test/support/input-events';
import { buildSelectedRecord } from '../../../test/support/record-presets';
import { getButton, queryButton } from '../../../test/support/screen-queries';
import { startApp } from '../../../test/support/start-app';
import { createDeviceWithRecords } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const PORTRAIT_SIZE = { width_px: 1500, height_px: 2000 };

/** Opens the Scale step for the low-level platform, whose base is 1.8 m long. */
async function startAppAtScaleStep({ photoSize = PORTRAIT_SIZE, height_m = 2.8 } = {}) {
  const device = await createDeviceWithRecords(buildSelectedRecord({ height_m }));
  device.photoSize = photoSize;
  await startApp({ device, url: '/workface?jobId=job-1&methodId=low_level_platform' });
  await pressButton('Take photo');
  return device;
}

/** Screen dp per photo pixel. */
function getDisplayScale({ photoSize }) {
  const { width } = StyleSheet.flatten(screen.getByTestId('photo-frame').props.style);
  return width / photoSize.width_px;
}

/** Draws a vertical line that ends 500 photo pixels below the top. */
function drawLine(device, length_px: number) {
  const displayScale = getDisplayScale(device);
  return fireGesture(
    'reference-line-pan',
    [500 - length_px, 500].map((y) => ({ x: 100 * displayScale, y: y * displayScale })),
  );
}

/** The outline's base starts at (900, 500) in a portrait photo. */
async function startAppAtPlaceStep({ lengthText = '2.0', ...options } = {}) {
  const device = await startAppAtScaleStep(options);
  await drawLine(device, 400);
  await typeText('Reference length', lengthText);
  await pressButton('Next');
  return device;
}

async function savePhoto(device) {
  const capturedViews = recordCapturedViews(device);
  await pressButton('Save');
  return { photo: (await getOnlyRecord(device)).photos[0], view: capturedViews[0] };
}

function pinchOutline(scale: number) {
  return fireGesture('outline-pinch', [{ scale: 1 }, { scale }]);
}

function measurePathWidth(pathData: string) {
  const xValues = [...pathData.matchAll(/[ML](-?[\d.]+)/g)].map(([, x]) => Number(x));
  return Math.max(...xValues) - Math.min(...xValues);
}

describe('the Scale step', () => {
  it('refuses a line that is too short, with the reason', async () => {
    await drawLine(await startAppAtScaleStep(), 100);
    await typeText('Reference length', '2');
    await pressButton('Next');

    expect(screen.getByText(/too short to give a reliable scale/)).toBeVisible();
    expect(screen.getByRole('radio', { name: '3 Place' })).toBeDisabled();
  });

  it('refuses a length above 20 m, with the range', async () => {
    await startAppAtPlaceStep({ lengthText: '20.1' });

    expect(screen.getByText('Too high. Enter 0.1 to 20 m.')).toBeVisible();
    expect(queryButton('Save')).toBeNull();
  });

  it('reads "1,5", typed one key at a time, as 1.5 m', async () => {
    const device = await startAppAtScaleStep();
    await typeKeys('Reference length', '1,5');
    await pressButton('Next');

    expect((await savePhoto(device)).photo.refLength_m).toBe(1.5);
  });

  it('moves either end of the line by buttons', async () => {
    const device = await startAppAtScaleStep();
    await drawLine(device, 400);
    await pressButton('Move line end down');
    await pressButton('Switch to the other end of the line');
    await pressButton('Move line start up');
    await typeText('Reference length', '1');
    await pressButton('Next');

    expect((await savePhoto(device)).photo.pxPerMetre).toBeCloseTo(440);
  });

  it('saves nothing when the second tap of a double tap on Next lands on Save', async () => {
    const device = await startAppAtScaleStep();
    await typeText('Reference length', '2');
    await doubleTapButton('Next', 'Save');

    expect((await getOnlyRecord(device)).photos).toHaveLength(0);
  });
});

describe('the outline', () => {
  it.each([
    ['portrait', PORTRAIT_SIZE],
    ['landscape', { width_px: 2000, height_px: 1500 }],
    ['letterboxed', { width_px: 900, height_px: 2000 }],
  ])('is 360 px wide for a 1.8 m base and 400 px per 2.0 m in a %s photo', async (_, photoSize) => {
    const { photo, view } = await savePhoto(await startAppAtPlaceStep({ photoSize }));

    expect(photo).toMatchObject({ pxPerMetre: expect.closeTo(200), width_px: photoSize.width_px });
    expect(measurePathWidth(view.svgPaths[0])).toBeCloseTo(360);
  });

  it('follows a drag, in photo pixels', async () => {
    const device = await startAppAtPlaceStep();
    const displayScale = getDisplayScale(device);
    await fireGesture('outline-pan', [
      { translationX: 0, translationY: 0 },
      { translationX: -200 * displayScale, translationY: 1000 * displayScale },
    ]);

    expect((await savePhoto(device)).photo).toMatchObject({
      overlayX: expect.closeTo(700),
      overlayY: expect.closeTo(1500),
    });
  });

  it('stops a pinch at 110% and at 90%', async () => {
    await startAppAtPlaceStep();
    await pinchOutline(3);
    expect(screen.getByText('110%')).toBeVisible();

    await pinchOutline(0.2);
    expect(screen.getByText('90%')).toBeVisible();
  });

  it('moves and resizes by buttons, within the same limit', async () => {
    const device = await startAppAtPlaceStep();
    const names = ['Move outline left', 'Move outline down', ...Array(7).fill('Enlarge outline')];
    for (const name of names) fireEvent.press(getButton(name));
    await pressButton('Shrink outline');

    expect((await savePhoto(device)).photo).toMatchObject({
      overlayX: expect.closeTo(880),
      overlayY: expect.closeTo(520),
      overlayScale: 1.08,
    });
  });

  it('says when it is larger than the photo', async () => {
    await startAppAtPlaceStep({ lengthText: '0.1' });

    expect(screen.getByText(/^Larger than the photo/)).toBeVisible();
  });

  it('is labelled with the height that it reaches when the job is higher', async () => {
    await startAppAtPlaceStep({ height_m: 9 });

    expect(screen.getByText('Low-level platform at 3.7 m · the job is at 9.0 m')).toBeVisible();
  });
});

describe('Save', () => {
  it('prints the method, the reference length and the pinch on the photo', async () => {
    const device = await startAppAtPlaceStep();
    await pinchOutline(0.94);
    const { view } = await savePhoto(device);

    expect(view.texts).toEqual(['Low-level platform at 2.8 m · reference 2.0 m · outline at 94%']);
    expect(measurePathWidth(view.svgPaths[0])).toBeCloseTo(360 * 0.94);
  });

  it('stores the photo and its thumbnail for the opened method, leaving the choice', async () => {
    const device = await startAppAtPlaceStep();
    const { photo } = await savePhoto(device);

    expect(photo.methodId).toBe('low_level_platform');
    expect([...device.fileContents.keys()]).toEqual([photo.fileName, photo.thumbnailFileName]);
    expect((await getOnlyRecord(device)).job.chosenMethodId).toBe('podium_step');
  });

  it('stores one photo on a double tap', async () => {
    const device = await startAppAtPlaceStep();
    await doubleTapButton('Save');

    expect((await getOnlyRecord(device)).photos).toHaveLength(1);
  });

  it('keeps the work and leaves no new file after a failed write', async () => {
    const device = await startAppAtPlaceStep();
    await pinchOutline(0.94);
    jest.spyOn(device.stores.jobStore, 'savePhoto').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect(device.fileContents.size).toBe(1);

    expect((await savePhoto(device)).photo).toMatchObject({ refLength_m: 2, overlayScale: 0.94 });
  });

  it('stores no row and reports no success when the copy is empty', async () => {
    const device = await startAppAtPlaceStep();
    const { files } = device.services;
    files.importFile = (_, fileName) => files.writeBytes(fileName, new Uint8Array());

    expect((await savePhoto(device)).photo).toBeUndefined();
    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
  });
});
