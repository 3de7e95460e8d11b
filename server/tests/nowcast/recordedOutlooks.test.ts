import {
  arrivalWords,
  courseOf,
  distanceKm,
  moveCell,
  outlookOf,
  outlookWords,
  skyOf,
} from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import { describe, expect, it } from 'vitest';

import { analyse } from '../../src/nowcast/nowcast.ts';
import { readEvent } from '../../src/verify/readEvent.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

async function skyUntil(event, until) {
  const all = await readEvent(`${REAL_RADAR}/events/${event}`, console);
  const frames = all.filter(({ timeMs }) => timeMs <= Date.parse(until)).slice(-13);
  let analysis = null;
  for (const index of frames.keys())
    analysis = analyse(frames.slice(0, index + 1), analysis?.tracker ?? null);
  return skyOf(analysis.cells, frames.at(-1).timeMs);
}

const readerOf = (sky) => ({ language: 'en', timeZone: 'Europe/Rome', nowMs: sky.observedMs });

describe.skipIf(!hasRealRadar)('the words on recorded radar', { timeout: 120_000 }, () => {
  it('near Piacenza on the busy day tell what is overhead, and say "reach" only of towns reached', async () => {
    const sky = await skyUntil('dpc-20250416', '2025-04-16T21:30Z');
    const home = outlookOf(sky, { lat: 44.9548, lon: 9.6832, radiusKm: 20 });
    const { headline, lines } = outlookWords(home, readerOf(sky));
    expect(headline).toBe('Moderate storm overhead');
    expect(lines.some(({ level }) => level >= 2)).toBe(true);

    const counts = { reached: 0, missed: 0 };
    for (const town of TOWNS) {
      const outlook = outlookOf(sky, { ...town, radiusKm: 10 });
      const { lead } = outlook;
      if (!lead || lead.inside) continue;
      const reaches = /reach/.test(arrivalWords(lead, outlook, 'X', readerOf(sky)).title);
      const moved = moveCell(lead.cell, (lead.closestMs - sky.observedMs) / 60_000);
      const gapKm = distanceKm(courseOf(moved), town.lat, town.lon);
      if (reaches) expect(gapKm).toBeLessThan(0.1);
      counts[reaches ? 'reached' : 'missed']++;
    }
    expect(Math.min(counts.reached, counts.missed)).toBeGreaterThan(50);
  });

  it('under the Turin storm give an arrival to Biella, and none to a hut that it passes', async () => {
    const sky = await skyUntil('mch-20160711', '2016-07-11T21:20Z');
    const headlineAt = (lat, lon, radiusKm) =>
      outlookWords(outlookOf(sky, { lat, lon, radiusKm }), readerOf(sky)).headline;
    expect(headlineAt(45.563, 8.058, 10)).toMatch(
      /^Strong storm (likely|possible).*, about 23:\d\d$/,
    );
    expect(headlineAt(45.87, 8.2, 20)).toMatch(/^Strong storm may (pass|come)|^Storms/);
  });
});
