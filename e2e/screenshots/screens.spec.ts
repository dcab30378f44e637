import { test } from '../support/app-driver';
import { SCREEN_STATES, showScreenState } from '../support/screen-states';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

for (const appearance of ['Dark', 'Daylight']) {
  for (const viewport of VIEWPORTS) {
    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      const path = `screenshots/${appearance.toLowerCase()}-${viewport.width}/${name}.png`;
      test(`renders ${path}`, async ({ app, page }) => {
        await page.setViewportSize(viewport);
        await showScreenState(app, state, appearance);
        await page.screenshot({ path, animations: 'disabled' });
      });
    }
  }
}
