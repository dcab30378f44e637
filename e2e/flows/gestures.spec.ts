import { expect, type Locator } from '@playwright/test';

import { test, type AppDriver } from '../support/app-driver';
import { grabHeightRule } from '../support/height-rule';

async function dragBy(app: AppDriver, target: Locator, offset: { x: number; y: number }) {
  const box = await app.getBox(target);
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await app.beginDrag(from, { x: from.x + offset.x, y: from.y + offset.y });
  await app.page.mouse.up();
}

test('keeps a dragged height after a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.createJob({ label: 'Unit 4 soffit', height: '2.8' });
  const dragTo = await grabHeightRule(app, 2.8);
  await dragTo(9, 20);
  await page.mouse.up();
  await app.openTab('Tags');
  await expect(app.getButton(/^Unit 4 soffit/)).toBeVisible();

  await page.goto('/');

  await expect(app.getField('Working height in metres')).toHaveValue('9.0');
});

test('opens Method Detail from a tap on a bar where the rule crosses it', async ({ app, page }) => {
  await page.goto('/?sample=3');
  const rule = await app.getBox(page.getByRole('slider', { name: 'Height rule' }));

  await page.mouse.click(rule.x + rule.width - 38, rule.y + rule.height / 2);

  await expect(page.getByRole('heading', { name: 'Boom lift' })).toBeVisible();
});

test.describe('Method Detail', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto('/?sample=3');
    await app.openMethod('Alloy tower (narrow)');
  });

  test('expands when it is dragged up', async ({ app }) => {
    await dragBy(app, app.page.getByRole('heading', { name: 'Alloy tower (narrow)' }), {
      x: 0,
      y: -120,
    });

    await expect(app.getButton('Collapse')).toBeVisible();
  });

  test('expands with its button', async ({ app }) => {
    await app.pressButton('Expand');

    await expect(app.getButton('Collapse')).toBeVisible();
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    const title = page.getByRole('heading', { name: 'Alloy tower (narrow)' });
    await dragBy(app, title, { x: 0, y: 540 });

    await expect(title).toHaveCount(0);
  });
});

test('moves the outline with a drag on the photo', async ({ app, page }) => {
  await page.goto('/workface?jobId=sample-2&methodId=tower_narrow&sample=3');
  await app.scaleSamplePhoto();
  const before = await app.getBox(page.getByTestId('outline'));

  await dragBy(app, page.getByTestId('photo-frame'), { x: -60, y: -48 });

  const after = await app.getBox(page.getByTestId('outline'));
  expect(Math.hypot(after.x - before.x + 60, after.y - before.y + 48)).toBeLessThan(8);
});

test('deletes a job with a swipe and a confirmation', async ({ app, page }) => {
  await page.goto('/tags?sample=1');

  await dragBy(app, app.getButton(/^Unit 4 soffit/), { x: -150, y: 0 });
  await app.pressButton('Delete job');

  await expect(app.getText('No access tags yet')).toBeVisible();
});
