import { booleanPointInPolygon, lineString, pointToLineDistance } from '@turf/turf';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  contactMinutes,
  distanceKm,
  etaMinutesOf,
  moveCell,
  offsetByKm,
  courseOf,
} from '../src/index.ts';
import { roundCell, TURIN } from './cells.ts';

/** By another library, on the sphere. */
function trueDistanceKm({ polygon }, { lat, lon }) {
  return booleanPointInPolygon([lon, lat], polygon)
    ? 0
    : pointToLineDistance([lon, lat], lineString(polygon.coordinates[0]));
}

const jaggedCell = fc
  .record({
    radii: fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 3, maxLength: 10 }),
    speedKmh: fc.nat(120),
    directionDeg: fc.nat(359),
  })
  .map(({ radii, ...motion }) => {
    const ring = radii.map((km, i) =>
      offsetByKm(
        TURIN,
        km * Math.cos((2 * Math.PI * i) / radii.length),
        km * Math.sin((2 * Math.PI * i) / radii.length),
      ),
    );
    return {
      ...roundCell(motion),
      polygon: {
        type: 'Polygon',
        coordinates: [[...ring, ring[0]].map(({ lat, lon }) => [lon, lat])],
      },
    };
  });

it('finds first contact where a minute-by-minute search on the sphere does', () => {
  const kinds = new Set();
  fc.assert(
    fc.property(
      jaggedCell,
      fc.nat(70),
      fc.integer({ min: -35, max: 35 }),
      fc.constantFrom(5, 10, 20),
      (cell, minutes, asideKm, radiusKm) => {
        const passing = moveCell(cell, minutes);
        const point = offsetByKm(
          { lat: passing.centroidLat, lon: passing.centroidLon },
          asideKm,
          asideKm / 3,
        );
        const contact = contactMinutes(courseOf(cell), point.lat, point.lon, radiusKm);
        const gapKm = (at) => trueDistanceKm(moveCell(cell, at), point) - radiusKm;
        for (let earlier = 0; earlier <= 60 && earlier < contact; earlier++)
          expect(gapKm(earlier)).toBeGreaterThan(-0.05);
        if (contact < Infinity)
          expect(contact === 0 ? gapKm(0) : Math.abs(gapKm(contact))).toBeLessThan(0.05);
        expect(distanceKm(courseOf(cell), point.lat, point.lon)).toBeCloseTo(
          trueDistanceKm(cell, point),
          0.7,
        );
        kinds.add(contact === 0 ? 'now' : contact < Infinity ? 'later' : 'never');
      },
    ),
    { numRuns: 200 },
  );
  expect(kinds.size).toBe(3);
});

it('catches a fast cell that passes between two track points, with no margin', () => {
  const course = courseOf(roundCell({ radiusKm: 2, speedKmh: 120 }));
  const eta = (northKm) => {
    const { lat, lon } = offsetByKm(TURIN, 45, northKm);
    return etaMinutesOf(contactMinutes(course, lat, lon, 5));
  };
  expect([eta(6.9), eta(7.1)]).toEqual([30, Infinity]);
});
