import { convertHeightToY } from '@/features/set-down/chart/chart-scale';

import type { AppDriver } from './app-driver';

/** The rule is at `height_m`. Returns a function that gives its handle's position at any height. */
export async function locateHeightRule(app: AppDriver, height_m: number) {
  const box = await app.getBox(app.page.getByRole('slider', { name: 'Height rule' }));
  const chartTop = box.y + box.height / 2 - convertHeightToY(height_m);
  return (targetHeight_m: number) => ({
    x: box.x + box.width - 12,
    y: chartTop + convertHeightToY(targetHeight_m),
  });
}

/** Presses on the rule at `height_m`, and returns a function that drags it to another height. */
export async function grabHeightRule(app: AppDriver, height_m: number) {
  const getPoint = await locateHeightRule(app, height_m);

  function dragTo(targetHeight_m: number, steps = 1) {
    const { x, y } = getPoint(targetHeight_m);
    return app.page.mouse.move(x, y, { steps });
  }

  await dragTo(height_m);
  await app.page.mouse.down();
  return dragTo;
}
