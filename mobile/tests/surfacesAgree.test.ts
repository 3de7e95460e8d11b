import {
  alertSentence,
  arrivalWords,
  clockTime,
  contactMinutes,
  contactTimeMs,
  courseOf,
  distanceKm,
  etaMinutesOf,
  INTENSITIES,
  LANGUAGES,
  moveCell,
  notificationText,
  offsetByKm,
  PHRASES,
  RADII_KM,
  skyOf,
  slotOf,
  stormChance,
  toIso,
  trackErrorKm,
} from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { at, stormAt } from '../../domain/tests/skies.ts';
import { arrivalsOf } from '../core/outlook/cellReport.ts';
import { reportOf } from '../core/outlook/report.ts';
import { stripOf } from '../core/outlook/strip.ts';
import { loadedRun, NOON, TURIN } from './support/runs.ts';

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
    ageMinutes: between(0, 29),
    language: fc.constantFrom(...LANGUAGES),
  })
  .map(({ cells, eastKm, northKm, radiusKm, ageMinutes, language }) => {
    const place = { id: 'home', name: 'Home', ...offsetByKm(TURIN, eastKm, northKm), radiusKm };
    const [sky, reader] = [skyOf(cells, NOON), { language, nowMs: at(ageMinutes) }];
    const { words, outlook } = reportOf({ sky, reader, alerts: [] }, place);
    const text = [words.headline, ...words.lines.map((line) => line.text)].join('\n');
    return { cells, place, sky, reader, words, outlook, text };
  });

/** The oracle: the outline really moved, and measured. */
const gapAt = (cell, { lat, lon }, minutes) =>
  distanceKm(courseOf(moveCell(cell, minutes)), lat, lon);
const contactOf = (cell, { lat, lon, radiusKm }) =>
  contactMinutes(courseOf(cell), lat, lon, radiusKm);
const minutesOf = (timeMs) => (timeMs - NOON) / 60_000;

/** `check` returns a name for the case that it met, and each wanted case must come up. */
function holds(cases, check, numRuns = 400) {
  const met = new Set();
  fc.assert(
    fc.property(anyScene, (scene) => void met.add(check(scene))),
    { numRuns, seed: 20160711 },
  );
  expect([...met]).toEqual(expect.arrayContaining(cases));
}

it('gives no all-clear at a chance of 10% or more, nor with a storm on a track', () => {
  holds(['clear', 'watch', 'threat'], ({ cells, place, words }) => {
    const due = cells.some((cell) => cell.intensity > 1 && contactOf(cell, place) < Infinity);
    expect(words.mood === 'threat').toBe(due);
    const chance = Math.max(...[2, 3, 4].map((level) => stormChance(cells, place, level)));
    if (words.mood === 'clear' || words.mood === 'shower') expect(chance).toBeLessThan(0.1);
    return words.mood;
  });
});

it('names the worst to come and what is overhead within the lines that the panel shows', () => {
  holds(['overhead', 'worse below'], ({ cells, place, words }) => {
    const storms = cells.filter((cell) => cell.intensity > 1 && contactOf(cell, place) < Infinity);
    if (storms.length === 0) return null;
    const worst = Math.max(...storms.map(({ intensity }) => intensity));
    expect(Math.max(words.level, words.lines[0].level ?? 0)).toBe(worst);
    const overhead = storms.filter((cell) => gapAt(cell, place, 0) === 0);
    if (overhead.length > 0)
      expect(words.level).toBe(Math.max(...overhead.map(({ intensity }) => intensity)));
    return words.level < worst ? 'worse below' : overhead.length > 0 && 'overhead';
  });
});

it('has the geometry of an outline moved minute by minute', () => {
  const approaches = ['overhead', 'over', 'overOrNear', 'passing', 'closing', 'leaving', 'still'];
  holds(approaches, ({ place, outlook: { lead } }) => {
    if (!lead) return null;
    const gaps = Array.from({ length: 61 }, (_, minute) => gapAt(lead.cell, place, minute));
    const within = (span, minute) =>
      span && at(minute) >= span.fromMs && at(minute) <= span.untilMs;
    gaps.forEach((km, minute) => {
      if (km < place.radiusKm - 0.1) expect(within(lead.inRing, minute)).toBe(true);
    });
    expect(lead.closest.km).toBeLessThan(Math.min(...gaps) + 0.5);
    expect(gapAt(lead.cell, place, minutesOf(lead.closestMs))).toBeCloseTo(lead.closest.km, 0.5);
    for (const [span, km] of [
      [lead.inRing, place.radiusKm],
      [lead.overPlace, 0],
    ]) {
      if (span)
        expect(gapAt(lead.cell, place, Math.min(60, minutesOf(span.untilMs)))).toBeLessThan(
          km + 0.1,
        );
    }
    if (lead.approach === 'passing')
      expect(lead.closest.km).toBeGreaterThanOrEqual(trackErrorKm(minutesOf(lead.closestMs)));
    if (lead.approach === 'leaving') expect(Math.min(...gaps)).toBeGreaterThan(gaps[0] - 1.5);
    return lead.approach;
  });
});

it('words every alert as the Map does, and speaks the countdown that it shows', () => {
  holds(['countdown'], ({ cells, place, sky, reader, outlook, text }) => {
    let met = null;
    for (const cell of cells.filter((c) => c.intensity > 1 && contactOf(c, place) < Infinity)) {
      const contact = contactOf(cell, place);
      const alert = {
        placeName: place.name,
        radiusKm: place.radiusKm,
        cellId: cell.id,
        intensity: cell.intensity,
        etaMinutes: etaMinutesOf(contact),
        contactAt: toIso(contactTimeMs(cell, contact)),
        issuedAt: toIso(reader.nowMs),
      };
      expect(notificationText(alert, reader, { sky, spot: place }).body).toBe(text);
      const onTheMinute = { ...reader, nowMs: at(Math.ceil(minutesOf(reader.nowMs))) };
      const spoken = /(\d+) minut/.exec(alertSentence(alert, onTheMinute))?.[1];
      if (!spoken || cell !== outlook.lead.cell) continue;
      expect(Number(spoken)).toBeLessThanOrEqual(contact - minutesOf(reader.nowMs));
      const { words } = reportOf({ sky, reader: onTheMinute, alerts: [] }, place);
      expect(words.lines.map((line) => line.text).join()).toContain(` ${spoken} min (`);
      met = 'countdown';
    }
    return met;
  });
});

it('gives the lead’s sheet the times and the chance of the panel', () => {
  holds(['chance'], ({ place, sky, reader, words, outlook, text }) => {
    if (!outlook.lead) return null;
    const trip = sky.trips.find(({ ahead }) => ahead.cell.id === words.cellId);
    const [{ passage }] = arrivalsOf(sky, trip, [place], place.id);
    const { title, lines } = arrivalWords(passage, outlook, place.name, reader);
    const figures = [title, ...lines.slice(0, -1)].join().match(/\d\d:\d\d|\d0\s?%/g) ?? [];
    for (const figure of figures) expect(text).toContain(figure);
    return figures.join().includes('%') && 'chance';
  });
});

it('draws the strip as the cells move on the map, with the lead inside its times', () => {
  holds(
    ['spell'],
    ({ cells, place, words, outlook }) => {
      const { frames } = loadedRun(0, { cellsAt: (timeMs) => (timeMs === NOON ? cells : []) });
      const { bars, spell } = stripOf(frames, place, outlook);
      bars.slice(12).forEach(({ level }, stop) => {
        for (const cell of cells)
          if (gapAt(cell, place, 5 * stop) < place.radiusKm - 0.1)
            expect(level).toBeGreaterThanOrEqual(cell.intensity);
      });
      expect(bars.some(({ level }) => level > 1)).toBe(words.mood === 'threat');
      if (!outlook.lead) return null;
      expect(spell.fromMs).toBeLessThanOrEqual(outlook.lead.inRing.fromMs);
      expect(spell.untilMs).toBeGreaterThanOrEqual(outlook.lead.inRing.untilMs);
      return 'spell';
    },
    200,
  );
});

it('writes whole sentences, whose clock times lie between now and the end of the forecast', () => {
  holds(LANGUAGES, ({ reader, text }) => {
    expect(text).not.toMatch(
      /undefined|null|NaN|Infinity|\b(0|100)\s?%|\b0 (km|min)|^[^\p{Lu}\d<]/mu,
    );
    const ahead = [];
    for (let timeMs = slotOf(reader.nowMs) + 300_000; timeMs <= at(60); timeMs += 300_000)
      ahead.push(clockTime(timeMs));
    expect(ahead).toEqual(expect.arrayContaining(text.match(/\d\d:\d\d/g) ?? []));
    expect(text.includes(PHRASES[reader.language].clear) && /%/.test(text)).toBe(false);
    return reader.language;
  });
});
