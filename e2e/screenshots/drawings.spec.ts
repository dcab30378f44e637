import { ACCESS_METHODS } from '@/domain/catalogue';

import { test } from '../support/app-driver';

for (const method of ACCESS_METHODS) {
  test(`renders screenshots/drawings/${method.id} at its lowest and highest`, async ({
    app,
    page,
  }) => {
    await page.goto('/?sample=3');
    for (const [name, height_m] of Object.entries({
      lowest: method.minHeight_m,
      highest: method.maxHeight_m,
    })) {
      await app.getField('Working height in metres').fill(String(height_m));
      await app.openMethod(method.name);
      await page
        .getByRole('img', { name: /^Scale drawing/ })
        .screenshot({ path: `screenshots/drawings/${method.id}-${name}.png` });
      await app.pressButton('Close');
    }
  });
}
