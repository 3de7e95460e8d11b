import {
  clockTime,
  courseOf,
  distanceKm,
  INTENSITIES,
  LANGUAGES,
  moveCell,
  offsetByKm,
  PHRASES,
  pushText,
  RADII_KM,
} from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ALERT, at, contoursOf, curveOf, readerAt, stormAt } from '../../domain/tests/skies.ts';
import { placesOnSheet } from '../core/outlook/cellReport.ts';
import { reportOf } from '../core/outlook/report.ts';
import { skyIn } from '../core/outlook/sky.ts';
import { stripOf } from '../core/outlook/strip.ts';
import { loadedRun, TURIN } from './support/runs.ts';

const between = (min, max) =>
  fc.noBias(fc.integer({ min: 10 * min, max: 10 * max })).map((n) => n / 10);

/** A cell at any bearing, stretched and dented so that it is neither round nor convex. */
const anyCell = fc
  .record({
    awayKm: between(0, 70),
    bearing: between(0, 6.3),
    directionDeg: between(0, 359),
    speedKmh: fc.oneof(
      { weight: 6, arbitrary: between(3, 100) },
      { weight: 1, arbitrary: fc.constant(0) },
    ),
    radiusKm: between(1, 10),
    intensity: fc.constantFrom(...INTENSITIES),
    lobes: fc.integer({ min: 0, max: 4 }),
  })
  .map(({ awayKm, bearing, lobes, ...more }) => {
    const cell = stormAt(awayKm * Math.sin(bearing), awayKm * Math.cos(bearing), more);
    const ring = cell.polygon.coordinates[0].map(([lon, lat], index) => {
      const scale = 1 + 0.45 * Math.sin((lobes * (index % 32) * Math.PI) / 16);
      const { centroidLon, centroidLat } = cell;
      return [centroidLon + scale * (lon - centroidLon), centroidLat + scale * (lat - centroidLat)];
    });
    return { ...cell, polygon: { type: 'Polygon', coordinates: [ring] } };
  });

const anyScene = fc
  .record({
    cells: fc.uniqueArray(anyCell, { minLength: 1, maxLength: 7, selector: ({ id }) => id }),
    eastKm: between(-10, 10),
    northKm: between(-10, 10),
    radiusKm: fc.constantFrom(...RADII_KM),
    chance: between(0, 1),
    peakStop: fc.integer({ min: 1, max: 12 }),
    ageMinutes: between(0, 29),
    language: fc.constantFrom(...LANGUAGES),
  })
  .map(({ cells, eastKm, northKm, radiusKm, chance, peakStop, ageMinutes, language }) => {
    const place = { id: 'home', name: 'Home', ...offsetByKm(TURIN, eastKm, northKm), radiusKm };
    const run = loadedRun(0, {
      cellsAt: () => cells,
      contoursAt: (timeMs) => contoursOf(timeMs === at(0) ? cells : []),
      chance: curveOf(chance, { [5 * peakStop]: chance }),
    });
    const [sky, reader] = [skyIn(run), readerAt(ageMinutes, language)];
    const { words, outlook } = reportOf({ sky, reader, alerts: [] }, place);
    const text = [words.headline, ...words.lines.map((line) => line.text)].join('\n');
    return { cells, place, run, sky, reader, words, outlook, text };
  });

/** The oracle: the outline really moved, and measured. */
const gapAt = (cell, { lat, lon }, minutes) =>
  distanceKm(courseOf(moveCell(cell, minutes)), lat, lon);

/** `check` returns a name for the case that it met, and each wanted case must come up. */
function holds(cases, check, numRuns = 150) {
  const met = new Set();
  fc.assert(
    fc.property(anyScene, (scene) => void met.add(check(scene))),
    { numRuns, seed: 20160711 },
  );
  expect([...met]).toEqual(expect.arrayContaining(cases));
}

it('tells the worst level and the ETA of outlines that are moved minute by minute', () => {
  holds(['calm', 'storm', 'hail'], ({ cells, place, outlook, reader, text }) => {
    const minutes = Array.from({ length: 61 }, (_, minute) => minute);
    for (const cell of cells.filter(({ intensity }) => intensity > 1)) {
      const first = minutes.find((minute) => gapAt(cell, place, minute) < place.radiusKm - 0.1);
      if (first === undefined) continue;
      expect(outlook.worst).toBeGreaterThanOrEqual(cell.intensity);
      if (cell.id === outlook.storm.cellId)
        expect(outlook.storm.contactMs).toBeLessThanOrEqual(at(first));
    }
    expect(text.includes(PHRASES[reader.language].alert.hail)).toBe(outlook.worst === 4);
    return outlook.worst === 4 ? 'hail' : outlook.worst ? 'storm' : 'calm';
  });
});

it('gives the panel, the push, the strip and the sheet the same facts', () => {
  holds(['overhead', 'near', 'possible'], ({ place, run, sky, reader, words, outlook, text }) => {
    const said = JSON.parse(JSON.stringify(outlook));
    expect(pushText([{ ...ALERT, said }], reader).body).toBe(
      words.asOf ? `${text}\n${words.asOf}` : text,
    );
    expect(stripOf([run.latest], place, sky)).toEqual([
      { weather: outlook.state === 'overhead' ? outlook.level : expect.any(String) },
    ]);
    const course = sky.courses.find(({ cell }) => cell.id === words.cellId);
    if (course) expect(placesOnSheet(sky, course, [place])[0].approach).toEqual(outlook.storm);
    return outlook.state;
  });
});

it('words a start or an end only while it lies ahead', () => {
  holds(['ahead', 'gone'], ({ outlook, reader, text }) => {
    expect(text).not.toMatch(/undefined|null|NaN/);
    const timeMs = outlook.fromMs ?? outlook.easeMs;
    if (!timeMs || timeMs > at(60)) return 'untimed';
    expect(text.includes(clockTime(timeMs, reader.timeZone))).toBe(timeMs > reader.nowMs);
    return timeMs > reader.nowMs ? 'ahead' : 'gone';
  });
});
