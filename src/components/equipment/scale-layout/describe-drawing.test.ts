import { buildEquipmentDrawing } from '@/components/equipment/drawing/build-equipment-drawing';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';

import { describeDrawing } from './describe-drawing';

describe('describeDrawing', () => {
  it.each([
    ['leaning_ladder', 4, 'working height 4.0 m, standoff 1.0 m, pitch 75°.'],
    ['tower_narrow', 4.4, 'working height 4.4 m, platform height 2.4 m, base length 1.8 m.'],
    ['hop_up', 9, 'The job, at 9.0 m, is above its highest working height.'],
    ['boom_lift', 2.8, 'The job, at 2.8 m, is below its lowest working height.'],
  ] as const)('describes %s at %d m with "%s"', (methodId, height_m, expected) => {
    const method = getMethod(ACCESS_METHODS, methodId);
    expect(describeDrawing(method, buildEquipmentDrawing(method, height_m), height_m)).toContain(
      expected,
    );
  });
});
