import {
  courseOf,
  distanceKm,
  haversineKm,
  offsetByKm,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { kmPerPixel } from './view.ts';

/** Half the least width of anything that can be tapped. */
const FINGER_PX = 22;
/** A tap this near a large cell is still meant for it. Further off is open ground. */
const SLIP_PX = 8;
/** Under a finger that covers several cells, each level counts as this much nearer. */
const PULL_PX_PER_LEVEL = 3;
/** A pin's head as it is drawn: its height over the place, and its radius. */
const PIN_HEAD_PX = { height: 17, radius: 11 };

/** What a tap is meant for. With neither, it is on open ground. */
export function tapped<P extends Point>(
  tap: Point,
  zoom: number,
  { pins, cells }: { pins: readonly P[]; cells: readonly StormCell[] },
): { pin?: P; cell?: StormCell } {
  const pixelKm = kmPerPixel(tap.lat, zoom);
  const pxTo = (point: Point): number => haversineKm(point, tap) / pixelKm;
  const [nearPin] = pins
    .map((pin) => ({ pin, px: pxTo(offsetByKm(pin, 0, PIN_HEAD_PX.height * pixelKm)) }))
    .filter(({ px }) => px <= FINGER_PX)
    .sort((a, b) => a.px - b.px);
  const [nearCell] = cells
    .map(courseOf)
    .map((course) => ({ ...course, px: distanceKm(course, tap.lat, tap.lon) / pixelKm }))
    .filter(({ px, coreKm }) => px <= Math.max(SLIP_PX, FINGER_PX - coreKm / pixelKm))
    .sort((a, b) => a.px - b.px - PULL_PX_PER_LEVEL * (a.cell.intensity - b.cell.intensity));
  if (!nearPin || !nearCell) return { pin: nearPin?.pin, cell: nearCell?.cell };

  // Of the two under one finger, the pin must have both the nearer edge and the nearer middle.
  const { cell } = nearCell;
  const toCentroid = pxTo({ lat: cell.centroidLat, lon: cell.centroidLon });
  const onPin = nearPin.px - PIN_HEAD_PX.radius <= nearCell.px && nearPin.px < toCentroid;
  return onPin ? { pin: nearPin.pin } : { cell };
}
