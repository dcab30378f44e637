import type { MethodId } from '@/domain/catalogue-types';

const GROUND_Y = 22;

/** Returns path data for circles of `radius` that rest on the ground at each of `centresX`. */
function formatWheels(radius: number, ...centresX: number[]): string {
  const semicircle = `a${radius} ${radius} 0 0 0 0 `;
  return centresX
    .map((x) => `M${x} ${GROUND_Y}${semicircle}${-2 * radius}${semicircle}${2 * radius}Z`)
    .join('');
}

/** Path data on a 24 × 24 grid, to be stroked at 1.5 with round caps and joins, and no fill. */
export const EQUIPMENT_ICON_PATHS: Record<MethodId, string> = {
  step_ladder: 'M3.5 22L9.5 3H15L20.5 22M15 3L9 22M7.8 8.5H13.3M6.4 13H17.9M4.9 17.5H10.4',
  leaning_ladder: 'M4 22L13 4M10.5 22L19.5 4M11.5 7H18M9.5 11H16M7.5 15H14M5.5 19H12M20 2V22',
  combination_ladder:
    'M4 22L12 2M9.5 22L17.5 2M10.6 5.5H16.1M8.8 10H14.3M7 14.5H12.5M5.4 18.5H10.9M14.3 10L20 22M2 22H11.5',
  hop_up: 'M3 11.5H21V14.5H3ZM6.5 14.5L4 22M17.5 14.5L20 22M5.2 18.5H18.8',
  podium_step: `M11 19V4H20V19M11 8.5H20M20 13H11M11 15.5H7V19H3V22${formatWheels(1.5, 11, 20)}`,
  low_level_platform: `M3.5 19V6H20.5V19M3.5 10H20.5M3.5 14H20.5M3.5 18L8.5 14M20.5 18L15.5 14${formatWheels(1.5, 3.5, 20.5)}`,
  tower_narrow: 'M8.5 22V2H15.5V22M8.5 6H15.5L8.5 12.5L15.5 19H8.5M8.5 14L4 22M15.5 14L20 22',
  tower_wide: 'M6 22V2H18V22M6 6H18L6 12.5L18 19H6L18 12.5ZM6 14L2 22M18 14L22 22',
  push_around_lift: `M7 18V2H18V10H7M7 6H18M10.5 10V18M5 18H19M7 14L4 12.5${formatWheels(1.5, 7.5, 16.5)}`,
  scissor_electric: `M6 2H18V6.5H6ZM12 2V6.5M8 6.5L16 12.25L8 18M16 6.5L8 12.25L16 18M6 18H18${formatWheels(1.5, 8, 16)}`,
  scissor_rough_terrain: `M3 2H21V6.5H3ZM9 2V6.5M15 2V6.5M6 6.5L18 14M18 6.5L6 14M2.5 14H21.5M9.25 19H14.75${formatWheels(2.75, 6.5, 17.5)}`,
  boom_lift: `M2.5 18V14H10L13.5 18ZM5 14L13.5 6.5H16.5M16.5 2H22V8.5H16.5ZM16.5 5H22${formatWheels(2, 4.5, 11.5)}`,
};
