import {
  chanceAt,
  gapToGround,
  groundOfContour,
  levelOver,
  outlookOf,
  SLOT_MS,
  stormGroundOf,
  unobservedAirAt,
  type Contours,
  type AlertIntensity,
  type PackedArea,
  type Point,
  type Sky,
  type Target,
} from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { ready, type Frame } from '../radar/run.ts';

/** The place itself at one stop. */
export interface Bar {
  /** What was observed there. A forecast stop is only wet or dry, under its chance. */
  weather: AlertIntensity | 'rain' | 'dry' | 'unknown';
  /** That a storm is there at a forecast stop. */
  chance?: number;
}

const keptGround = weakMapMemoize(groundOfContour);
const keptStormGround = weakMapMemoize(stormGroundOf);

const covers = (area: PackedArea | undefined, point: Point): boolean =>
  area !== undefined && gapToGround(keptGround(area), point, 0) !== null;

/** The outline of the rain is coarse, and may miss a small shower. */
const isWet = ({ rain, levels }: Contours, point: Point): boolean =>
  covers(rain, point) || covers(levels[0], point);

function observedAt(contours: Contours, point: Point): Bar['weather'] {
  const level = levelOver(keptStormGround(contours), point);
  if (level) return level;
  if (covers(contours.unobserved, point)) return 'unknown';
  return isWet(contours, point) ? 'rain' : 'dry';
}

/** A place's two hours: what fell there, then its curve. Null at a stop that has no frame. */
export function stripOf(
  frames: readonly (Frame | undefined)[],
  target: Target,
  sky: Sky | null,
): (Bar | null)[] {
  const curve = chanceAt(sky?.chance, target);
  const moving = sky && outlookOf(sky, target).storm?.motion !== 'unknown';
  const knownUntilMs = moving ? (unobservedAirAt(sky, target)?.fromMs ?? Infinity) : 0;
  return frames.map((frame) => {
    if (!frame) return null;
    const contours = ready(frame.picture)?.contours;
    if (frame.kind === 'observed')
      return { weather: contours ? observedAt(contours, target) : 'unknown' };
    if (!moving || !curve) return { weather: 'unknown' };
    const chance = curve.at[(frame.timeMs - sky.observedMs) / SLOT_MS - 1];
    if (contours && covers(contours.rain, target)) return { weather: 'rain', chance };
    return { weather: contours && frame.timeMs <= knownUntilMs ? 'dry' : 'unknown', chance };
  });
}
