import {
  distanceKm,
  haversineKm,
  offsetByKm,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { coursesOf } from '../radar/cells.ts';
import { kmPerPixel } from './view.ts';

const FINGER_PX = 22;
/** Under a finger that covers several cells, each level counts as this much nearer. */
const PULL_PX_PER_LEVEL = 3;
const PIN_HEAD_PX = 14;

export function cellUnder(
  cells: readonly StormCell[],
  tap: Point,
  zoom: number,
): StormCell | undefined {
  const pixelKm = kmPerPixel(tap.lat, zoom);
  return coursesOf(cells)
    .map((course) => ({ cell: course.cell, px: distanceKm(course, tap.lat, tap.lon) / pixelKm }))
    .filter(({ px }) => px <= FINGER_PX)
    .sort((a, b) => a.px - b.px - PULL_PX_PER_LEVEL * (a.cell.intensity - b.cell.intensity))[0]
    ?.cell;
}

export function pinUnder<P extends Point>(
  pins: readonly P[],
  tap: Point,
  zoom: number,
): P | undefined {
  const pixelKm = kmPerPixel(tap.lat, zoom);
  const awayPx = (pin: P): number =>
    haversineKm(offsetByKm(pin, 0, PIN_HEAD_PX * pixelKm), tap) / pixelKm;
  return pins.filter((pin) => awayPx(pin) <= FINGER_PX).sort((a, b) => awayPx(a) - awayPx(b))[0];
}
