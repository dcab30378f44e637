import { formatPathData } from './path-data';
import { createLine } from './shapes';

describe('formatPathData', () => {
  it('scales metres about the origin and inverts y', () => {
    const projection = { pxPerMetre: 50, originX: 100, originY: 300 };
    expect(formatPathData([createLine([-1, 0], [1, 2])], projection)).toBe(
      'M50.00 300.00L150.00 200.00',
    );
  });
});
