import { expect } from '@playwright/test';

import { test } from '../support/app-driver';
import { grabHeightRule } from '../support/height-rule';

test('check 12, offline: checks 2 to 10 pass with the network cut, and make no request', async ({
  app,
  page,
  context,
}) => {
  await page.goto('/');
  await expect(app.getText('Start a job')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);

  await test.step('create a job', async () => {
    await app.createJob({ label: 'Unit 4 soffit', height: '2.8', chips: ['Painting/Finishing'] });
    await expect(app.getRankedRows().first()).toHaveAccessibleName(/Podium step, Go/);
  });

  await test.step('drag the rule, which re-ranks before it is released', async () => {
    const dragTo = await grabHeightRule(app, 2.8);
    await dragTo(9, 20);
    await expect(app.getField('Working height in metres')).toHaveValue('9.0');
    await expect(app.getRankedRows().first()).toHaveAccessibleName(/Alloy tower \(narrow\), Check/);
    await page.mouse.up();
  });

  await test.step('add a hazard', async () => {
    for (const name of ['Edit job', 'Overhead lines', 'Save']) await app.pressButton(name);
    await expect(app.getButton(/Boom lift, Not Suitable, excluded: overhead lines/)).toBeVisible();
  });

  await test.step('filter by task', async () => {
    await app.pressButton('Heavy Fixing');
    await expect(app.getRankedRows()).toHaveCount(5);
    await app.pressButton('Heavy Fixing');
    await expect(app.getRankedRows()).toHaveCount(12);
  });

  await test.step('open a method', async () => {
    await app.getField('Working height in metres').fill('4.0');
    await app.openMethod('Leaning ladder');
    await expect(app.getText(/^Standoff1\.0 m$/)).toBeVisible();
    await app.pressButton('Close');
  });

  await test.step('size a pad', async () => {
    await app.openMethod('Scissor lift (rough terrain)');
    await app.pressButton('Check Ground');
    await app.pressButton(/^Surface:/);
    await app.selectRadio('Trench edge');
    await expect(app.getText(/^Minimum pad800 mm$/)).toBeVisible();
    await app.openTab('Set-Down');
    await app.pressButton('Discard');
  });

  await test.step('fail an inspection, then pass the next best method', async () => {
    await app.getField('Working height in metres').fill('2.8');
    await app.openMethod('Podium step');
    await app.pressButton('Inspect');
    await app.answerChecklist((index) => (index === 0 ? 'Fail' : 'Pass'));
    await app.pressButton('Submit');
    await expect(page.getByRole('heading', { name: 'Do not use' })).toBeVisible();
    for (const name of [/^Low-level platform/, 'Select for Job', /^Inspect step/])
      await app.pressButton(name);
    await app.answerChecklist();
    for (const name of ['Submit', 'Go to tag']) await app.pressButton(name);
  });

  await test.step('fit a photo', async () => {
    await app.pressButton('Fit Photo');
    await app.scaleSamplePhoto();
    await app.pressButton('Save');
    await expect(app.getButton('Photo of Low-level platform')).toBeVisible();
  });

  await test.step('finalise and export', async () => {
    for (const name of ['Finalise', 'Confirm and finalise']) await app.pressButton(name);
    await app.downloadFile('Export to Photos');
    await expect(app.getText(/^Tagged · exported/)).toBeVisible();
  });

  expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
