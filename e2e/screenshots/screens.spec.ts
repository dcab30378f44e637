import { scaleText } from './scale-text';
import { test } from '../support/app-driver';
import { SCREEN_STATES, showScreenState } from '../support/screen-states';

const SMALL_PHONE = { width: 320, height: 568 };
const REGULAR_PHONE = { width: 390, height: 844 };

const VARIANTS = {
  'dark-320': { appearance: 'Dark', viewport: SMALL_PHONE, fontScale: 1 },
  'dark-390': { appearance: 'Dark', viewport: REGULAR_PHONE, fontScale: 1 },
  'daylight-320': { appearance: 'Daylight', viewport: SMALL_PHONE, fontScale: 1 },
  'daylight-390': { appearance: 'Daylight', viewport: REGULAR_PHONE, fontScale: 1 },
  'large-text': { appearance: 'Dark', viewport: { width: 344, height: 780 }, fontScale: 2 },
};

for (const [directory, { appearance, viewport, fontScale }] of Object.entries(VARIANTS)) {
  for (const [name, state] of Object.entries(SCREEN_STATES)) {
    const path = `screenshots/${directory}/${name}.png`;
    test(`renders ${path}`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      await showScreenState(app, state, appearance);
      if (fontScale > 1) {
        await scaleText(page, fontScale);
        await app.getText(state.text).scrollIntoViewIfNeeded();
      }
      await page.screenshot({ path, animations: 'disabled' });
    });
  }
}
