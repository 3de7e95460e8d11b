import { MINUTE_MS, offsetByKm } from '@storm-alert/domain';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { analyse } from '../../src/nowcast/nowcast.ts';
import { storedTrackerSchema } from '../../src/nowcast/tracking/trackerState.ts';
import { paintStorms } from '../support/paintStorms.ts';

export const storm = (eastKm, northKm = 0, more = {}) => ({
  ...offsetByKm(TURIN, eastKm, northKm),
  radiusKm: 6,
  peakDbz: 52,
  ...more,
});

/** A storm that reaches `eastKm`, `northKm` at minute 0. */
export function moving(minutes, speedKmh, directionDeg, [eastKm, northKm] = [0, 0], more = {}) {
  const [km, angle] = [(speedKmh * minutes) / 60, (directionDeg * Math.PI) / 180];
  return storm(eastKm + km * Math.sin(angle), northKm + km * Math.cos(angle), more);
}

/** Analyses each frame in turn, with the tracker's state stored and read back in between. */
export function replay(times, skyAt) {
  const frames = times.map((minutes) => {
    const sky = skyAt(minutes);
    return {
      timeMs: NOON + minutes * MINUTE_MS,
      field: Array.isArray(sky) ? paintStorms(sky) : sky,
    };
  });
  let tracker = null;
  return frames.map((frame, index) => {
    const analysis = analyse(frames.slice(0, index + 1), tracker);
    tracker = storedTrackerSchema.parse(JSON.parse(JSON.stringify(analysis.tracker)));
    return { ...analysis, ...frame };
  });
}
