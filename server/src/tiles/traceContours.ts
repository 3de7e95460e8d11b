import {
  INTENSITIES,
  INTENSITY_DBZ,
  packRing,
  type Contours,
  type PackedArea,
} from '@storm-alert/domain';
import { contours } from 'd3-contour';

import { encodeDbz, isEcho, UNOBSERVED, type Field } from '../radar/field.ts';
import { GRID, latOf, lonOf } from '../radar/grid.ts';
import { coarseOutlines } from '../radar/unobserved.ts';
import { roundRing } from './roundRing.ts';
import { lookUp, soften, tableOf } from './soften.ts';

/** How far a curve may be cut short between the points that are sent. The app curves it again. */
const TOLERANCE_PX = { storm: 0.1, unobserved: 0.2 };
/**
 * Softening can sink a small core below its level. Such a pixel is lifted above the level again, by
 * this share of how far its lowest neighbour lies below, so the contour passes about 0.3 px from it.
 */
const CORE_LIFT = 0.45;
/** The window that is traced has this much ground around the pixels that are inside. */
const MARGIN_PX = 3;

/** Weaker echo counts as this much, or a dry pixel beside a storm would pull its edge far in. */
const FAINTEST = encodeDbz(25);
const STRENGTH_OF_CODE = tableOf((code) => (isEcho(code) ? Math.max(FAINTEST, code) : FAINTEST));
const UNSEEN_OF_CODE = tableOf((code) => (code === UNOBSERVED ? 1 : 0));
const RAINING = encodeDbz(20);
const WORLD = packRing([
  [-179, -84],
  [179, -84],
  [179, 84],
  [-179, 84],
]);

/** What is traced: each pixel's own value, the same softened, and the value outside the grid. */
interface Surface {
  values: Uint8Array;
  soft: Float32Array;
  beyond: number;
  tolerancePx: number;
}

interface PixelBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

function packed(ring: number[][], { left, top }: PixelBox, tolerancePx: number): number[] {
  return packRing(
    roundRing(ring, tolerancePx).map(({ x, y }) => [lonOf(left + x), latOf(top + y)]),
  );
}

/**
 * The ground where `soft` is above `edge`, widened to hold every pixel whose own value is, so that
 * smoothing hides no core.
 */
function trace(
  { values, soft, beyond, tolerancePx }: Surface,
  edge: number,
  window: PixelBox,
): PackedArea {
  const { left, top, width, height } = window;
  const above = new Float32Array(width * height).fill(beyond - edge);
  const inside = new Uint8Array(above.length);
  const [fromCol, toCol] = [Math.max(0, left), Math.min(GRID.width, left + width)];
  for (let row = Math.max(0, top); row < Math.min(GRID.height, top + height); row++) {
    const [inGrid, inWindow] = [row * GRID.width, (row - top) * width - left];
    for (let col = fromCol; col < toCol; col++) {
      above[inWindow + col] = soft[inGrid + col]! - edge;
      if (values[inGrid + col]! > edge) inside[inWindow + col] = 1;
    }
  }
  const lifted = above.slice();
  for (let i = 0; i < inside.length; i++) {
    if (!inside[i]) continue;
    const around = Math.min(above[i - 1]!, above[i + 1]!, above[i - width]!, above[i + width]!);
    lifted[i] = Math.max(above[i]!, -CORE_LIFT * Math.min(around, above[i]!));
  }
  return contours()
    .size([width, height])
    .contour(lifted as unknown as number[], 0)
    .coordinates.map((rings) =>
      rings.map((ring) => packed(ring, window, tolerancePx)).filter((ring) => ring.length >= 6),
    )
    .filter((rings) => rings.length > 0);
}

function windowAround(values: Uint8Array, edge: number): PixelBox | null {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  const { width, height } = GRID;
  for (let row = 0, i = 0; row < height; row++) {
    for (let col = 0; col < width; col++, i++) {
      if (values[i]! <= edge) continue;
      left = Math.min(left, col);
      right = Math.max(right, col);
      top = Math.min(top, row);
      bottom = row;
    }
  }
  return bottom < 0 ? null : windowOver(left, top, right + 1, bottom + 1);
}

function windowOver(left: number, top: number, right: number, bottom: number): PixelBox {
  return {
    left: left - MARGIN_PX,
    top: top - MARGIN_PX,
    width: right - left + 2 * MARGIN_PX,
    height: bottom - top + 2 * MARGIN_PX,
  };
}

function unobservedArea(field: Field): PackedArea {
  const unseen = lookUp(field, UNSEEN_OF_CODE);
  const whole = windowOver(0, 0, GRID.width, GRID.height);
  const area = trace(
    { values: unseen, soft: soften(unseen, 2), beyond: 1, tolerancePx: TOLERANCE_PX.unobserved },
    0.5,
    whole,
  );
  // Nothing beyond the grid is observed, so the polygon around it, always the last, takes in the world.
  area.at(-1)![0] = WORLD;
  return area;
}

/** About a kilometre. Round figures compress better. */
const toKm = (degrees: number): number => Math.round(degrees * 100) / 100;

/** A frame's four levels, as curves that stay smooth when enlarged. */
export function traceLevels(field: Field): Pick<Contours, 'levels'> {
  const strength = lookUp(field, STRENGTH_OF_CODE);
  const surface = {
    values: strength,
    soft: soften(strength, 1),
    beyond: FAINTEST,
    tolerancePx: TOLERANCE_PX.storm,
  };
  return {
    levels: INTENSITIES.map((level) => {
      const edge = encodeDbz(INTENSITY_DBZ[level]) - 0.5;
      const window = windowAround(strength, edge);
      return window ? trace(surface, edge, window) : [];
    }),
  };
}

/** All that the Map draws of a frame as shapes. */
export function traceContours(field: Field): Contours {
  return {
    ...traceLevels(field),
    unobserved: unobservedArea(field),
    rain: coarseOutlines(field, RAINING, UNOBSERVED - 1).map(({ coordinates }) =>
      coordinates.map((ring) =>
        packRing(ring.slice(1).map(([lon, lat]) => [toKm(lon), toKm(lat)])),
      ),
    ),
  };
}
