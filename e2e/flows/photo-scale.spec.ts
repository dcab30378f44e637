import { expect } from '@playwright/test';

import { test, type AppDriver } from '../support/app-driver';
import { createJpegFile } from '../support/images';

const GROUND_Y = 1300;
/** 2.75 m up: between the toe board and the middle guardrail, where only the uprights are drawn. */
const SCAN_Y = GROUND_Y - 550;

/** Saves a photo with a narrow tower on it, scaled by a 2.0 m reference of 400 px. */
async function saveTowerPhoto(
  app: AppDriver,
  file: Awaited<ReturnType<typeof createJpegFile>>,
  width_px: number,
) {
  await app.page.goto('/method/tower_narrow?sample=3');
  for (const name of ['Select for Job', /^Photo step/]) await app.pressButton(name);
  await app.chooseFile('Library', file);
  await app.drawReferenceLine(width_px, [200, GROUND_Y - 400], [200, GROUND_Y]);
  await app.getField('Reference length').fill('2.0');
  for (const name of ['Next', 'Save', /^Tag step/, /^Photo of/]) await app.pressButton(name);
}

/** The saved photo's width, and the distance between the centres of the outline's uprights. */
function measureSavedPhoto(app: AppDriver) {
  return app.page
    .getByAltText(/^The workface with/)
    .evaluate(async (image: HTMLImageElement, y) => {
      await image.decode();
      const width_px = image.naturalWidth;
      const context = new OffscreenCanvas(width_px, image.naturalHeight).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, y, width_px, 1);
      const blueColumns = [...Array(width_px).keys()].filter(
        (x) => data[x * 4 + 2] - data[x * 4] > 80,
      );

      const getMean = (values: number[]) =>
        values.reduce((sum, value) => sum + value) / values.length;
      const middle = getMean(blueColumns);
      const left = getMean(blueColumns.filter((x) => x < middle));
      const right = getMean(blueColumns.filter((x) => x > middle));
      return { width_px, baseLength_px: right - left };
    }, SCAN_Y);
}

for (const [orientation, size] of Object.entries({
  portrait: { width: 1500, height: 2000 },
  landscape: { width: 2000, height: 1500 },
})) {
  test(`draws a 1.8 m base 360 px wide, within 1%, in a ${orientation} photo`, async ({
    app,
    page,
  }) => {
    await saveTowerPhoto(app, await createJpegFile(page, size), size.width);

    const { width_px, baseLength_px } = await measureSavedPhoto(app);
    expect(width_px).toBe(size.width);
    expect(Math.abs(baseLength_px - 360)).toBeLessThanOrEqual(3.6);
  });
}

test('saves a photo with EXIF orientation 6 upright', async ({ app, page }) => {
  await saveTowerPhoto(app, await createJpegFile(page, { width: 4000, height: 3000 }, true), 1500);

  expect((await measureSavedPhoto(app)).width_px).toBe(1500);
});
