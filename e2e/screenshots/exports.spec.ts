import { cp } from 'node:fs/promises';

import { test } from '../support/app-driver';

const OUTPUT_DIRECTORY = 'screenshots/exports';
const SAMPLE_JOB_IDS = {
  short: 'sample-0',
  'long-text': 'sample-3',
  'long-notes': 'sample-4',
  expired: 'sample-6',
};

test(`renders a card with a fitted photo to ${OUTPUT_DIRECTORY}`, async ({ app, page }) => {
  await page.goto('/');
  await app.createJob({ label: 'Unit 4 soffit', height: '5.6' });
  await app.openMethod('Alloy tower (narrow)');
  for (const name of ['Select for Job', /^Inspect step/]) await app.pressButton(name);
  await app.answerChecklist();
  for (const name of ['Submit', 'Go to tag', 'Fit Photo']) await app.pressButton(name);
  await app.scaleSamplePhoto();
  for (const name of ['Save', 'Share']) await app.pressButton(name);
  const card = await app.downloadFile('Finalise and share');
  await cp(card.path, `${OUTPUT_DIRECTORY}/card-fitted-photo.png`);
});

for (const [name, jobId] of Object.entries(SAMPLE_JOB_IDS)) {
  test(`renders the card and report to ${OUTPUT_DIRECTORY}: ${name}`, async ({ app, page }) => {
    await page.goto(`/tag/${jobId}?sample=8`);
    const card = await app.downloadFile('Share');
    await cp(card.path, `${OUTPUT_DIRECTORY}/card-${name}.png`);

    await page.reload();
    const report = await app.downloadFile('PDF report');
    await page.setContent(String(await report.readBytes()));
    await page.pdf({ path: `${OUTPUT_DIRECTORY}/report-${name}.pdf`, preferCSSPageSize: true });
  });
}
