import {
  chanceAt,
  gapToGround,
  groundOfContour,
  levelOver,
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
import { outlookAt } from './sky.ts';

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

function rainAt(contours: Contours | undefined, point: Point): Bar['weather'] {
  if (!contours || covers(contours.unobserved, point)) return 'unknown';
  // The outline of the rain is coarse, and may miss a small shower.
  return covers(contours.rain, point) || covers(contours.levels[0], point) ? 'rain' : 'dry';
}

/** A place's two hours: what fell there, then its curve. Null at a stop that has no frame. */
export function stripOf(
  frames: readonly (Frame | undefined)[],
  target: Target,
  sky: Sky | null,
): (Bar | null)[] {
  const curve = chanceAt(sky?.chance, target);
  const motionKnown = sky && outlookAt(sky, target).storm?.motion !== 'unknown';
  const knownUntilMs = motionKnown ? (unobservedAirAt(sky, target)?.fromMs ?? Infinity) : 0;
  return frames.map((frame) => {
    if (!frame) return null;
    const contours = ready(frame.picture)?.contours;
    const weather = rainAt(contours, target);
    if (frame.kind === 'observed')
      return { weather: (contours && levelOver(keptStormGround(contours), target)) ?? weather };
    if (!motionKnown || !curve) return { weather: 'unknown' };
    const chance = curve.at[(frame.timeMs - sky.observedMs) / SLOT_MS - 1];
    const unseen = weather === 'dry' && frame.timeMs > knownUntilMs;
    return { weather: unseen ? 'unknown' : weather, chance };
  });
}
