import { expect } from '@playwright/test';

import { test } from '../support/app-driver';
import { readPngSize } from '../support/images';

/** A4 less 15 mm margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 680, height: 1009 };

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('exports the longest sample card 1080 px wide and under 4,000 px high', async ({
      app,
      page,
    }) => {
      await page.goto('/tag/sample-3?sample=5');
      const card = await app.downloadFile('Export to Photos');

      const { width, height } = readPngSize(await card.readBytes());
      expect(width).toBe(1080);
      expect(height).toBeLessThan(4000);
    });
  });
}

test('keeps every block of a report with 15 long notes and 12 photos within one page', async ({
  app,
  page,
}) => {
  await page.goto('/tag/sample-4?sample=5');
  const report = await app.downloadFile('PDF report');
  await page.setViewportSize(PRINTABLE_AREA);
  await page.setContent(String(await report.readBytes()));

  const oversizedBlocks = await page
    .locator('header, td, th, .unbroken')
    .evaluateAll(
      (blocks, pageHeight) =>
        blocks
          .filter(
            (block) => block.scrollWidth > block.clientWidth || block.clientHeight > pageHeight,
          )
          .map((block) => block.textContent),
      PRINTABLE_AREA.height,
    );
  await expect(page.locator('img')).toHaveCount(12);
  expect(oversizedBlocks).toEqual([]);
});

test('restores a backup into an empty app', async ({ app, page }) => {
  await page.goto('/backup?sample=8');
  const backup = await app.downloadFile('Back up now');

  await page.goto('/backup');
  await app.chooseFile('Restore from a file', backup.path);
  await app.pressButton('Restore');
  await expect(app.getText('Backup restored')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Tags');
  await app.pressButton(/^Unit 4 soffit/);

  await expect(app.getButton('Photo of Alloy tower (narrow)')).toBeVisible();
});
