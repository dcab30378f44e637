import { expect } from '@playwright/test';

import { test } from '../support/app-driver';

const JOBS = [
  {
    details: { label: 'Gutter', height: '5.5', ground: 'Turf' },
    methodName: 'Alloy tower (narrow)',
    needsPads: true,
    expectedTapCounts: { ranking: 5, export: 8 },
  },
  {
    details: { label: 'Warehouse lights', height: '9', options: ['Indoors'] },
    methodName: 'Scissor lift (electric)',
    needsPads: true,
    expectedTapCounts: { ranking: 6, export: 8 },
  },
  {
    details: {
      label: 'Shop sign',
      height: '3.2',
      ground: 'Paving',
      chips: ['Public area', 'Live doorway'],
    },
    methodName: 'Low-level platform',
    needsPads: false,
    expectedTapCounts: { ranking: 7, export: 7 },
  },
  {
    details: { label: 'Cladding', height: '22', duty: 'Heavy', ground: 'Compacted hardcore' },
    methodName: 'Boom lift',
    needsPads: true,
    expectedTapCounts: { ranking: 5, export: 8 },
  },
];

// Focusing the height field and Submit both count as taps. The checklist's answers do not.
for (const { details, methodName, needsPads, expectedTapCounts } of JOBS) {
  test(`goes from first launch to an exported tag in the expected taps: ${details.label}`, async ({
    app,
    page,
  }) => {
    await page.goto('/');
    await app.createJob(details);
    const rankingTapCount = app.tapCount;

    await app.openMethod(methodName);
    await app.pressButton('Select for Job');
    if (needsPads) await app.pressButton('Apply');
    await app.pressButton(/^Inspect step/);
    await app.answerChecklist();
    for (const name of ['Submit', 'Go to tag', 'Export to Photos']) await app.pressButton(name);
    await app.downloadFile('Finalise and export');

    expect({ ranking: rankingTapCount, export: app.tapCount - rankingTapCount }).toEqual(
      expectedTapCounts,
    );
  });
}

test('gives advice for a 30 m job that no method suits', async ({ app, page }) => {
  await page.goto('/');
  await app.createJob({ label: 'Chimney', height: '30' });

  await expect(app.getText(/working height rules out all 12 methods.*specialist/)).toBeInViewport();
});
