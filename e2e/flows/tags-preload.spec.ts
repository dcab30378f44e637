import { expect } from '@playwright/test';

import { test } from '../support/app-driver';

// The list measures its rows, which Jest cannot do, and a covered screen measures 0.
test('lays out the preloaded rows without overlap after another screen has covered them', async ({
  app,
  page,
}) => {
  await page.goto('/settings?sample=12');
  await page.getByLabel(/^Unit 4 soffit/).waitFor({ state: 'attached' });
  await app.pressButton(/^About/);
  await app.pressButton('Back');
  await app.openTab('Tags');

  const rows = page.getByRole('button', { name: /, (Draft|Ready|Tagged)/ });
  const [first, second] = [await app.getBox(rows.nth(0)), await app.getBox(rows.nth(1))];
  expect(second.y).toBeGreaterThanOrEqual(first.y + first.height);
  await expect(rows.nth(4)).toBeInViewport();
});
