import {
  haversineKm,
  INTENSITIES,
  INTENSITY_DBZ,
  isInside,
  offsetByKm,
  RAIN_RAMP,
  curveThrough,
  unpackArea,
} from '@storm-alert/domain';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { encodeDbz, UNOBSERVED } from '../../src/radar/field.ts';
import { colOf, GRID, latOf, lonOf, rowOf } from '../../src/radar/grid.ts';
import { readRadarFile } from '../../src/radar/readRadarFile.ts';
import { renderRain } from '../../src/tiles/renderRain.ts';
import { traceContours } from '../../src/tiles/traceContours.ts';
import { paintStorms } from '../support/paintStorms.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

const centreOf = (i) => ({
  lon: lonOf((i % GRID.width) + 0.5),
  lat: latOf(Math.floor(i / GRID.width) + 0.5),
});

/** A pixel is 870 m wide. A curve may pass within 100 m of the centre of one at its edge. */
const around = (i) =>
  [
    [0, 0],
    [0.1, 0],
    [-0.1, 0],
    [0, 0.1],
    [0, -0.1],
  ].map((km) => offsetByKm(centreOf(i), ...km));

/** As the Map draws it. */
const drawn = (area) => unpackArea(area).map((rings) => rings.map(curveThrough));

function covers(area) {
  const polygons = drawn(area).map((coordinates) => ({ coordinates }));
  return (point) => polygons.some((polygon) => isInside(polygon, point));
}

function pixelsDrawnTooWeak(field) {
  const { levels } = traceContours(field);
  return INTENSITIES.flatMap((level) => {
    const [isCovered, least] = [covers(levels[level - 1]), encodeDbz(INTENSITY_DBZ[level])];
    const missed = [];
    field.forEach((code, i) => {
      if (code >= least && code !== UNOBSERVED && !around(i).some(isCovered))
        missed.push([level, i]);
    });
    return missed;
  });
}

describe('the contours', () => {
  it('draw no pixel below its level, however small or ragged its core, even at the grid’s edge', () => {
    const code = fc.oneof(
      fc.constantFrom(0, 0, UNOBSERVED, ...Object.values(INTENSITY_DBZ).map(encodeDbz)),
      fc.integer({ min: encodeDbz(20), max: encodeDbz(65) }),
    );
    const corners = [0, GRID.size - 5 * GRID.width - 6];
    const field = new Uint8Array(GRID.size);
    const patches = fc.sample(fc.array(code, { minLength: 1, maxLength: 36, size: 'max' }), 150);
    patches.forEach((codes, patch) => {
      const first =
        corners[patch] ?? (patch % 15) * 12 * GRID.width + Math.floor(patch / 15) * 12 + 20;
      codes.forEach(
        (value, k) => (field[first + Math.floor(k / 6) * GRID.width + (k % 6)] = value),
      );
    });
    expect(pixelsDrawnTooWeak(field)).toEqual([]);
  });

  it.runIf(hasRealRadar).each(['dpc-20250416/20250416T2130Z.h5', 'mch-20160711/20160711T2145Z.h5'])(
    'draw no pixel of %s below its level',
    async (name) => {
      const { field } = await readRadarFile(`${REAL_RADAR}/events/${name}`);
      expect(traceContours(field).levels[2].length).toBeGreaterThan(3);
      expect(pixelsDrawnTooWeak(field)).toEqual([]);
    },
  );

  it('draw a round storm round, with no stair-steps, and leave out the levels it lacks', () => {
    const { levels } = traceContours(paintStorms([{ ...TURIN, radiusKm: 8, peakDbz: 52 }]));
    expect(levels.map((area) => area.length)).toEqual([1, 1, 1, 0]);
    const [[ring]] = drawn(levels[0]);
    const radii = ring.map(([lon, lat]) => haversineKm(TURIN, { lat, lon }));
    // A pixel is 0.87 km, and so is the step of a staircase.
    expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.25);
    expect(radii[0]).toBeCloseTo(8, 0);
  });

  it('grey all that is unobserved or beyond the grid, and neither dry ground nor an island within', () => {
    const within = (i, km) => haversineKm(TURIN, centreOf(i)) < km;
    const field = new Uint8Array(GRID.size).map((_, i) =>
      (within(i, 40) && !within(i, 15)) || i % GRID.width < colOf(5) ? UNOBSERVED : 0,
    );
    const isGrey = covers(traceContours(field).unobserved);
    const points = {
      island: TURIN,
      gap: { lat: 45.3, lon: 7.69 },
      dry: { lat: 44.4, lon: 8.9 },
      west: { lat: 45, lon: 4.7 },
      rome: { lat: 41.9, lon: 12.5 },
    };
    expect(Object.keys(points).filter((name) => isGrey(points[name]))).toEqual([
      'gap',
      'west',
      'rome',
    ]);
    const blind = covers(traceContours(new Uint8Array(GRID.size).fill(UNOBSERVED)).unobserved);
    expect(Object.values(points).every(blind)).toBe(true);
  });

  it('outline the rain for the place’s strip', () => {
    const field = new Uint8Array(GRID.size).map((_, i) =>
      i % GRID.width < colOf(6) ? UNOBSERVED : encodeDbz(i % GRID.width < colOf(8) ? 22 : 15),
    );
    const isWet = covers(traceContours(field).rain);
    expect([5, 7, 9].map((lon) => isWet({ lat: 45, lon }))).toEqual([false, true, false]);
  });
});

it.each(['observed', 'forecast'])(
  '%s rain is blue, lies where it fell, and fades out in small steps',
  async (kind) => {
    const field = new Uint8Array(GRID.size).map((_, i) =>
      haversineKm(TURIN, centreOf(i)) < 20 ? encodeDbz(50) : 0,
    );
    const { data, width, height } = PNG.sync.read(await renderRain(field, kind));
    const row = Math.floor((rowOf(TURIN.lat) * height) / GRID.height);
    const opacities = Array.from(
      { length: width },
      (_, x) => data[4 * (row * width + x) + 3] / 255,
    );
    const wet = opacities.flatMap((opacity, x) => (opacity > 0 ? [x] : []));
    expect((((wet[0] + wet.at(-1) + 1) / 2) * GRID.width) / width).toBeCloseTo(
      colOf(TURIN.lon),
      -0.4,
    );
    expect(Math.max(...opacities)).toBeCloseTo(RAIN_RAMP.at(-1).opacity);
    expect(new Set(opacities).size).toBeGreaterThanOrEqual(4);
    expect(data.some((red, i) => i % 4 === 0 && red > data[i + 2])).toBe(false);
  },
);
