import { convertHeightToY } from '@/features/set-down/chart/chart-scale';

import type { AppDriver } from './app-driver';

/** Presses on the rule at `height_m`, and returns a function that drags it to another height. */
export async function grabHeightRule(app: AppDriver, height_m: number) {
  const box = await app.getBox(app.page.getByRole('slider', { name: 'Height rule' }));
  const x = box.x + box.width - 12;
  const chartTop = box.y + box.height / 2 - convertHeightToY(height_m);
  await app.page.mouse.move(x, chartTop + convertHeightToY(height_m));
  await app.page.mouse.down();
  return (targetHeight_m: number, steps = 1) =>
    app.page.mouse.move(x, chartTop + convertHeightToY(targetHeight_m), { steps });
}
