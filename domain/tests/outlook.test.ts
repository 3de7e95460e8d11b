import { describe, expect, it } from 'vitest';

import { offsetByKm, outlookOf, outlookWords, skyOf, urgencyOf } from '../src/index.ts';
import { NOON, TURIN } from './cells.ts';
import { HOME, readerAt, stormAt, toldOf, unobservedWestOf } from './skies.ts';

const matching = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));
const outlookUnder = (cells, unobserved) => outlookOf(skyOf(cells, NOON, unobserved), HOME);

describe('one storm', () => {
  it('that will cover the place: when it enters the ring, arrives and clears, and how sure', () => {
    expect(
      toldOf([stormAt(-36, 0, { radiusKm: 4.2 })]).filter((text) => !/any strength/.test(text)),
    ).toEqual(
      matching(
        /^Strong storm (likely|possible), about 14:30$/,
        /^Within 10 km in about 20 min \(14:20\) · \d0% chance$/,
        /^Downpour, gusts · clears about 14:4[05]$/,
      ),
    );
  });

  it('that may only graze the place does not hide a hit that follows', () => {
    const [grazing, hitting] = [
      stormAt(-14, 7, { id: 'grazing' }),
      stormAt(-55, 0, { id: 'hitting' }),
    ];
    const { lead, others } = outlookUnder([grazing, hitting]);
    expect([lead.approach, ...others.map(({ cell }) => cell.id)]).toEqual([
      'overOrNear',
      'hitting',
    ]);
  });

  it('that only enters the ring is never said to arrive', () => {
    const told = toldOf([stormAt(-36, -19)], { target: { ...TURIN, radiusKm: 20 } });
    expect(told).toEqual(
      matching(
        /^Strong storm may pass 15 km south$/,
        /^Within 20 km in about 20 min \(14:20\)/,
        /outside 20 km by about 14:55$/,
      ),
    );
  });

  it('that misses by less than a track’s error is over or near, and never passes', () => {
    const [late, soon] = [toldOf([stormAt(-50, 10)]), toldOf([stormAt(-12, 10)])];
    expect(late.at(-1)).toMatch(/^Over or near/);
    expect([late.join(), soon.join()]).toEqual([
      expect.not.stringMatching(/pass/),
      expect.stringMatching(/pass 6 km north/),
    ]);
  });

  it('that is still coming when the hour ends has no guessed pass or end', () => {
    expect(toldOf([stormAt(-70)])).toEqual(
      matching(/^Strong storm may come from the west$/, /\(14:55\)/, /within 10 km beyond 15:00$/),
    );
  });

  it.each([
    [
      stormAt(0, 0, { intensity: 4 }),
      'Very strong storm overhead',
      /hail possible · clears about 14:05/,
    ],
    [stormAt(11.2), 'Strong storm 7 km east, moving away', /outside 10 km by about 14:05$/],
    [stormAt(0, 9, { speedKmh: 0 }), 'Strong storm 5 km north, barely moving', /beyond 15:00$/],
    [stormAt(0, 0, { speedKmh: 0 }), 'Strong storm overhead', /lasts beyond 15:00$/],
    [
      stormAt(-6, -11),
      'Strong storm 9 km south-west, closing in',
      /^May pass 7 km south, about 14:05$/,
    ],
  ])('inside the ring: %#', (cell, headline, line) => {
    expect(toldOf([cell]).slice(0, 2)).toEqual([headline, expect.stringMatching(line)]);
  });

  it('that may weaken on its way is not told as a small chance of any storm', () => {
    const told = [2, 3, 4, 6, 8].flatMap((radiusKm) =>
      [-20, -30, -45].flatMap((eastKm) => toldOf([stormAt(eastKm, 0, { radiusKm })])),
    );
    expect(told).toContainEqual(expect.stringMatching(/^\d0% chance of a storm of any strength$/));
  });

  it('that is very strong has only the chance of a strong one or worse', () => {
    const cell = stormAt(-30, 0, { intensity: 4, radiusKm: 7 });
    expect(outlookUnder([cell]).lead.chance.level).toBe(3);
    expect(toldOf([cell]).slice(0, 3)).toEqual(
      matching(
        /^Very strong storm possible, about 14:20$/,
        /^Within 10 km in about 10 min \(14:10\)$/,
        /^\d0% chance of a strong storm or worse within 10 km$/,
      ),
    );
  });

  it('counts down from now, not from the frame, and never names a time that has gone', () => {
    const lineAt = (minutes) => toldOf([stormAt(-31.5)], { reader: readerAt(minutes) })[1];
    expect([0, 8, 14, 25].map((minutes) => lineAt(minutes).split(' · ')[0])).toEqual([
      'Within 10 km in about 15 min (14:15)',
      'Within 10 km in about 5 min (14:15)',
      ...matching(/^\d0% chance within 10 km, from now on$/, /from now on$/),
    ]);
  });
});

describe('several storms', () => {
  it('what is overhead comes first, then the worse one that is coming', () => {
    const told = toldOf([stormAt(-60), stormAt(0, 0, { intensity: 2 })]);
    expect(told.slice(0, 3)).toEqual(
      matching(
        /^Moderate storm overhead$/,
        /^Strong storm \w+, about 14:55 · .*0%$/,
        /^Heavy rain/,
      ),
    );
  });

  it('a very strong one 10 minutes from the ring leads a strong one that is leaving', () => {
    for (const northKm of [0, 12]) {
      const told = toldOf([stormAt(13), stormAt(northKm ? -17.5 : -24, northKm, { intensity: 4 })]);
      expect(told[0]).toMatch(/^Very strong storm/);
      expect(told.slice(1, 3)).toContain('Strong storm 9 km east, moving away');
    }
  });

  it('gives no chance for a ring that such a storm is already in', () => {
    const told = toldOf([stormAt(13), stormAt(-24)]);
    expect(told[1]).toMatch(/^Now 20 km west · .*0% chance within 5 km$/);
  });

  it('a worse one in the ring is named beside a worse one that is coming', () => {
    const told = toldOf([stormAt(0, 0, { intensity: 2 }), stormAt(13), stormAt(-24)]);
    expect(told.slice(1, 3)).toEqual(
      matching(/^Strong storm \w+, about 14:\d\d$/, /^Strong storm 9 km east, moving away$/),
    );
  });

  it('a weaker one that hits first is not hidden by a worse one', () => {
    const told = toldOf([stormAt(-45, 0, { intensity: 4 }), stormAt(-20, 0, { intensity: 2 })]);
    expect(told.slice(0, 3)).toEqual(
      matching(/^Very strong storm .* 14:40$/, /^Within/, /^Moderate storm .* 14:15/),
    );
  });

  it('the place does not clear between two that follow each other, and does before a later one', () => {
    expect(toldOf([stormAt(0), stormAt(-13)])[1]).toMatch(/storms until about 14:20$/);
    expect(toldOf([stormAt(0), stormAt(-45)]).slice(1)).toEqual(
      matching(/clears about 14:05$/, /^Another \w+, about 14:40/),
    );
  });

  it('the more urgent place is the one with the worse, nearer and sooner storm', () => {
    const urgencies = [
      [stormAt(0, 0, { intensity: 4 })],
      [stormAt(0)],
      [stormAt(-40)],
      [stormAt(-40, 0, { intensity: 2 })],
      [stormAt(-10, 16)],
      [stormAt(150)],
    ].map((cells) => urgencyOf(outlookUnder(cells)));
    expect(urgencies).toEqual([...new Set(urgencies)].sort((a, b) => b - a));
    expect(urgencies.at(-1)).toBe(0);
  });
});

describe('no storm on a track', () => {
  it('is an all-clear only when the chance is small', () => {
    expect(toldOf([stormAt(120)])).toEqual([
      'No storm on the way',
      'None expected within 10 km until 15:00',
    ]);
    const told = toldOf([stormAt(-10, 20, { radiusKm: 9 })]);
    expect(told.slice(0, 2)).toEqual(
      matching(/^Storms nearby$/, /^\d0% chance of a (strong )?storm within 10 km by 15:00$/),
    );
    expect(told.at(-1)).toBe('Strong storm 13 km north-west, closing in');
  });

  it('a shower is named as one, and is no threat', () => {
    const words = outlookWords(outlookUnder([stormAt(0, 0, { intensity: 1 })]), readerAt());
    expect(words).toMatchObject({ headline: 'Shower overhead', level: 1 });
    expect(words.mood).not.toBe('threat');
  });

  it('says in French and Italian that none is expected', () => {
    expect(
      ['fr', 'it'].map((language) => toldOf([], { reader: readerAt(0, language) })[1]),
    ).toEqual([
      'Aucun n’est prévu à moins de 10 km d’ici 15:00',
      'Nessuno previsto entro 10 km fino alle 15:00',
    ]);
  });
});

describe('ground that the radar does not see', () => {
  const windFrom = (directionDeg) => [
    stormAt(0, -130, { intensity: 1, directionDeg: directionDeg + 180 }),
  ];

  it('5 km upwind leaves no all-clear, and says why', () => {
    expect(toldOf(windFrom(270), { unobserved: unobservedWestOf(5) })).toEqual([
      'No storm seen, but radar is limited',
      'The radar cannot see to the west',
      'Storms cannot be ruled out',
    ]);
  });

  it('further upwind ends the all-clear when its air would arrive; downwind it does not', () => {
    const unobserved = unobservedWestOf(42);
    expect(toldOf(windFrom(270), { unobserved })).toEqual([
      'No storm on the way',
      'None expected within 10 km until 14:30',
      'No outlook after that: no radar to the west',
    ]);
    expect(toldOf(windFrom(270), { unobserved, reader: readerAt(28) })[0]).toMatch(/limited/);
    expect(toldOf(windFrom(90), { unobserved })[1]).toMatch(/15:00$/);
  });

  it('counts from every side while no cell shows the wind', () => {
    expect(toldOf([], { unobserved: unobservedWestOf(32) })[1]).toMatch(/14:30$/);
  });

  it('is named beside a chance, which knows nothing of it', () => {
    const nearby = [stormAt(0, 20, { speedKmh: 0, radiusKm: 7 })];
    const told = (unobserved) => toldOf(nearby, { unobserved });
    expect(told(unobservedWestOf(5)).slice(0, 3)).toEqual(
      matching(/^Storms nearby$/, /% chance of a/, /^The radar cannot see to the west$/),
    );
    expect(told([]).join()).not.toMatch(/radar/);
  });

  it('is seen through a hole in it', () => {
    const [{ coordinates }] = unobservedWestOf(-150);
    const hole = stormAt(0, 0, { radiusKm: 80 }).polygon.coordinates;
    const told = (rings) =>
      toldOf([], { unobserved: [{ type: 'Polygon', coordinates: rings }] })[0];
    expect([told(coordinates), told([...coordinates, ...hole])]).toEqual([
      'The radar cannot see this place',
      'No storm on the way',
    ]);
  });

  it('still lets a storm that is seen be told, and a place outside the coverage get no all-clear', () => {
    expect(toldOf([stormAt(-36)], { unobserved: unobservedWestOf(-5) })[0]).toMatch(
      /^Strong storm/,
    );
    const target = { ...offsetByKm(TURIN, 300, -300), radiusKm: 10 };
    expect(toldOf([], { target })[0]).toBe('The radar cannot see this place');
  });
});
