import {
  alertSentence,
  approachOf,
  approachWords,
  chanceAt,
  MINUTE_MS,
  outlookOf,
  outlookWords,
  PHRASES,
  pushText,
  rankOf,
  shownPercent,
  toIso,
} from '@storm-alert/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { readEvent } from '../support/readEvent.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { skiesOf } from '../support/recordedSkies.ts';

const { en } = PHRASES;
const clockOf = (timeMs) => toIso(timeMs).slice(11, 16);

/** Gives what one place is told on a recording, read 8 minutes after a frame. Times are UTC. */
function following(folder) {
  let skyAt;
  beforeAll(async () => {
    skyAt = skiesOf(await readEvent(`${REAL_RADAR}/${folder}`, console));
  });
  return (clock, lat, lon, { radiusKm = 10, language = 'en' } = {}) => {
    const [sky, place] = [skyAt(clock), { lat, lon, radiusKm }];
    const reader = { language, timeZone: 'UTC', nowMs: sky.observedMs + 8 * MINUTE_MS };
    const outlook = outlookOf(sky, place);
    const words = outlookWords(outlook, reader);
    const lines = [words.headline, ...words.lines.map(({ text }) => text)];
    const alert = outlook.storm?.contactMs && {
      placeName: 'Home',
      radiusKm,
      intensity: outlook.worst,
      etaMinutes: 45,
      contactAt: toIso(outlook.storm.contactMs),
      issuedAt: toIso(reader.nowMs),
      said: outlook,
    };
    return { ...outlook, outlook, sky, place, reader, lines, alert };
  };
}

describe.skipIf(!hasRealRadar)('the evening of 11 July 2016', () => {
  const told = following('events/mch-20160711');

  it('tells of hail beside a strong storm that is overhead', () => {
    const { state, level, lines } = told('20:50', 45.5091, 7.7494);
    expect([state, level, lines[2]]).toEqual(['overhead', 3, en.worse[4]]);
  });

  it('calls 42 dBZ moderate, though the cell’s core is very strong', () => {
    expect(told('20:55', 45.1483, 7.7078).outlook).toMatchObject({
      state: 'overhead',
      level: 2,
      worst: 4,
    });
  });

  it('gives a spot one forecast, whatever its radius', () => {
    const [narrow, wide] = [5, 20].map((radiusKm) => told('21:20', 45.6046, 8.2848, { radiusKm }));
    expect(narrow.chance).toBeGreaterThan(0.2);
    expect([wide.chance, wide.lines[1]]).toEqual([narrow.chance, narrow.lines[1]]);
  });

  it('speaks the same small chance that the push shows, where nothing came', () => {
    const { chance, alert, reader } = told('21:25', 45.3216, 8.4199);
    const percent = en.percent(shownPercent(chance));
    expect(chance).toBeLessThan(0.25);
    expect(alertSentence(alert, reader)).toContain(en.alert.chance(percent));
    expect(pushText([alert], reader).body).toContain(en.forecast.here(percent));
  });

  it('has no bar in the strip that is surer than the figure', () => {
    const { sky, place, chance } = told('21:40', 45.563, 8.058, { radiusKm: 5 });
    const tallest = Math.max(...chanceAt(sky.chance, place).at);
    expect(tallest).toBeGreaterThan(0.1);
    expect(tallest).toBeLessThanOrEqual(chance);
  });

  it('titles a push with the place, and names the storm that comes before the one that goes', () => {
    const { outlook, alert, reader, lines } = told('21:50', 45.563, 8.058);
    expect(outlook).toMatchObject({ level: 2, worst: 3, storm: { motion: 'approaching' } });
    expect(pushText([alert], reader)).toEqual({ title: 'Home', body: lines.join('\n') });
  });

  it('gives Biella no all-clear on the first frame, when no motion is known', () => {
    expect(told('20:45', 45.563, 8.058).state).toBe('untracked');
  });
});

describe.skipIf(!hasRealRadar)('the evening of 16 April 2025', () => {
  const told = following('events/dpc-20250416');

  it('gives one end, near the real 18:30, and none on the cell’s sheet', () => {
    const { easeMs, storm, sky, place, reader } = told('17:45', 45.3827, 7.7089);
    expect(Math.abs(easeMs - Date.parse('2025-04-16T18:30Z'))).toBeLessThanOrEqual(15 * MINUTE_MS);
    const course = sky.courses.find(({ cell }) => cell.id === storm.cellId);
    expect(approachWords(approachOf(sky, course, place), place, reader)).toEqual({
      title: en.cell.covers(null),
      lines: [],
    });
  });

  it('ranks a storm overhead above a stronger one far off', () => {
    const [far, under] = [told('18:35', 44.821, 7.2167), told('18:35', 45.331, 7.6883)];
    expect([far.state, under.state]).toEqual(['near', 'overhead']);
    expect(far.worst).toBeGreaterThan(under.worst);
    expect(rankOf(under.outlook)).toBeGreaterThan(rankOf(far.outlook));
  });

  it('gives a storm that is arriving no end', () => {
    const { storm, fromMs, easeMs } = told('20:05', 45.65, 9.2055);
    expect([storm.motion, clockOf(fromMs), easeMs]).toEqual(['approaching', '20:10', undefined]);
  });

  it('keeps the figure apart from the very strong storm, in half the Italian', () => {
    const { level, lines, chance } = told('20:45', 45.1332, 10.0213, { language: 'it' });
    expect([level, lines[2]]).toEqual([2, PHRASES.it.worse[4]]);
    expect(lines[1]).toContain(PHRASES.it.forecast.here(PHRASES.it.percent(shownPercent(chance))));
    expect(lines.join('').length).toBeLessThan(140);
  });

  it('names the storm that hits at 21:10, before the stronger one behind it', () => {
    const { level, worst, storm, fromMs } = told('21:00', 45.1332, 10.0213);
    expect([level, worst, storm.km < 10, clockOf(fromMs) <= '21:10']).toEqual([2, 3, true, true]);
  });

  it('gives no end before a row of storms, and no all-clear until it has crossed', () => {
    const { state, easeMs } = told('21:30', 45.5264, 9.5153);
    expect([state, easeMs]).toEqual(['near', undefined]);
    for (const clock of ['21:45', '22:00', '22:10'])
      expect(told(clock, 45.5264, 9.5153).worst).toBeGreaterThanOrEqual(2);
  });

  it('does not call 36 dBZ a storm overhead', () => {
    expect(told('21:35', 45.3099, 9.5009).state).toBe('edge');
  });
});

describe.skipIf(!hasRealRadar)('storms that keep forming upwind', () => {
  const told = following('faults/back-building');

  it('are only said to maybe ease, and still threaten when that time has come', () => {
    const { easeMs, lines } = told('12:10', 44.9994, 7.6824);
    expect([en.forecast.eases(clockOf(easeMs)), en.forecast.lasts('13:10')]).toContain(lines[1]);
    for (const clock of ['13:05', '13:35'])
      expect(told(clock, 44.9994, 7.6824).chance).toBeGreaterThan(0.5);
  });
});
