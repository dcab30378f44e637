import type { Point, Projection, Shape } from './drawing-types';

const DECIMAL_PLACES = 2;

function formatPoint([x_m, y_m]: Point, { pxPerMetre, originX, originY }: Projection): string {
  const x = originX + x_m * pxPerMetre;
  const y = originY - y_m * pxPerMetre;
  return `${x.toFixed(DECIMAL_PLACES)} ${y.toFixed(DECIMAL_PLACES)}`;
}

function formatShape(shape: Shape, projection: Projection): string {
  if (shape.kind !== 'circle') {
    const vertices = shape.points.map((point) => formatPoint(point, projection)).join('L');
    return shape.kind === 'polygon' ? `M${vertices}Z` : `M${vertices}`;
  }
  const [x_m, y_m] = shape.centre;
  const left = formatPoint([x_m - shape.radius_m, y_m], projection);
  const right = formatPoint([x_m + shape.radius_m, y_m], projection);
  const radius = (shape.radius_m * projection.pxPerMetre).toFixed(DECIMAL_PLACES);
  const semicircle = `A${radius} ${radius} 0 0 0 `;
  return `M${left}${semicircle}${right}${semicircle}${left}Z`;
}

/** Returns `shapes` as the `d` attribute of one SVG path, in pixels. */
export function formatPathData(shapes: readonly Shape[], projection: Projection): string {
  return shapes.map((shape) => formatShape(shape, projection)).join('');
}
