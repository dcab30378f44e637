import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '../support/app-driver';
import { SCREEN_STATES, showScreenState } from '../support/screen-states';

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`has no serious axe violation: ${name}`, async ({ app, page }) => {
    await showScreenState(app, state, 'Dark');

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
