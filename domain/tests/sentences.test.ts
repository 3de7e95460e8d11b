import { describe, expect, it } from 'vitest';

import {
  alertArrival,
  alertSentence,
  alertWords,
  approachOf,
  approachWords,
  headingWords,
  LANGUAGES,
  outlookOf,
  outlookWords,
  PHRASES,
  pushText,
  shownDbz,
  toIso,
} from '../src/index.ts';
import {
  ALERT,
  at,
  contoursOf,
  curveOf,
  HOME,
  readerAt,
  skyWith,
  stormAt,
  unobservedWestOf,
} from './skies.ts';

const under = (cells, parts = {}) => outlookOf(skyWith(cells, parts), HOME);
const linesOf = ({ headline, lines }) => [headline, ...lines.map(({ text }) => text)];
const due = (hour, minutes) => ({ chance: curveOf(hour, { [minutes]: hour }) });
const untracked = (km) => ({ ...stormAt(km, 0, { speedKmh: 0 }), motionUnknown: true });
const [MODERATE, HAIL] = [{ intensity: 2 }, { intensity: 4 }];

const OUTLOOKS = {
  overhead: under([stormAt(0, 0, HAIL)], due(0.9, 25)),
  lasting: under([stormAt(0)], due(0.9, 60)),
  easing: under([stormAt(0, 0, MODERATE), stormAt(-40)], due(0.3, 5)),
  edge: under([stormAt(0)], { ...due(0.7, 5), contours: contoursOf([]) }),
  'no contours': under([stormAt(0)], { contours: null, chance: null }),
  coming: under([stormAt(-30.4)], due(0.6, 25)),
  'hail behind': under([stormAt(-17, 0, MODERATE), stormAt(-40, 0, HAIL)], due(0.6, 15)),
  distant: under([stormAt(-71)], due(0.04, 60)),
  'one behind another': under([stormAt(-71), stormAt(8)]),
  leaving: under([stormAt(7, 7)], due(0.2, 5)),
  passing: under([stormAt(0, 9, { speedKmh: 8 })], due(0.1, 5)),
  still: under([stormAt(0, -9, { speedKmh: 0 })], { unobserved: unobservedWestOf(5) }),
  'new and near': under([untracked(9)], due(0.4, 20)),
  'new and far': under([untracked(49)]),
  shower: under([stormAt(0, 0, { intensity: 1 })]),
  possible: under([], due(0.04, 30)),
  'blind upwind': under([], { unobserved: unobservedWestOf(5) }),
  'blind here': under([], { unobserved: unobservedWestOf(-5) }),
  'blind later': under([], { unobserved: unobservedWestOf(42) }),
  'no planes': under([], { chance: null }),
  clear: under([]),
};
const alertOf = (name, said) => ({ ...ALERT, placeId: name, placeName: name, said });
const COMING = alertOf('Home', OUTLOOKS.coming);

it.each(LANGUAGES)('words everything as the table for %s has it', async (language) => {
  const reader = readerAt(10, language);
  const told = (outlook, who = reader) => {
    const words = outlookWords(outlook, who);
    return [
      ...linesOf(words),
      words.eta,
      words.advice,
      words.asOf,
      words.brief && `(${words.brief})`,
    ];
  };
  const sheet = (cell, name) => {
    const sky = skyWith([cell]);
    const { title, lines } = approachWords(
      approachOf(sky, sky.courses[0], HOME),
      { ...HOME, name },
      reader,
    );
    return [headingWords(cell, language), title, ...lines];
  };
  const table = {
    ...Object.fromEntries(Object.entries(OUTLOOKS).map(([name, outlook]) => [name, told(outlook)])),
    'cut off': told(OUTLOOKS.clear, { ...readerAt(25, language), cutOff: true }),
    'sheet, coming': sheet(stormAt(-40), 'Asti'),
    'sheet, missing': sheet(stormAt(-20, 30), undefined),
    'sheet, covering': sheet(stormAt(0, 0, { speedKmh: 0 }), 'Nice'),
    'sheet, new': sheet(untracked(30), 'Nice'),
    'near a town': ['Le Cannet', 'Les Arcs', 'Hyères', 'Lecco'].map((town) =>
      PHRASES[language].area.beside(PHRASES[language].name[3], town),
    ),
    voice: [
      alertSentence(COMING, reader),
      alertSentence({ ...COMING, placeName: null }, readerAt(15, language)),
      alertSentence({ ...COMING, etaMinutes: 0, said: OUTLOOKS.lasting }, reader),
      alertSentence({ ...COMING, etaMinutes: 0, said: OUTLOOKS.still }, reader),
      alertSentence(COMING, readerAt(28, language)),
    ],
    push: Object.values(
      pushText([COMING, alertOf('Hut', OUTLOOKS['hail behind']), alertOf(null)], reader),
    ),
    'push with no outlook': Object.values(pushText([ALERT], reader)),
    'test push': Object.values(pushText([{ ...COMING, test: true }], reader)),
  };
  const text = Object.entries(table).map(
    ([name, lines]) => `# ${name}\n${lines.filter(Boolean).join('\n')}\n`,
  );
  await expect(text.join('\n')).toMatchFileSnapshot(`wording/${language}.txt`);
});

describe('the advice', () => {
  const { shelter, beReady } = PHRASES.en;
  it.each([
    ['a storm overhead', OUTLOOKS.overhead, shelter[4]],
    ['one that is likely within 15 minutes', OUTLOOKS.coming, shelter[3]],
    ['one that is likely later', under([stormAt(-50)], due(0.6, 45)), beReady],
    ['one 67 km away at under 10%', OUTLOOKS.distant, beReady],
    ['a close one that the headline leaves out', OUTLOOKS['one behind another'], shelter[3]],
    ['one that is likely soon, though no track leads here', under([], due(0.6, 15)), shelter[2]],
    [
      'a close one of unknown motion, outside a small radius',
      outlookOf(skyWith([untracked(11)]), { ...HOME, radiusKm: 5 }),
      shelter[3],
    ],
    ['a shower', OUTLOOKS.shower, undefined],
    ['an all-clear', OUTLOOKS.clear, undefined],
  ])('fits %s', (_, outlook, advice) => {
    expect(outlookWords(outlook, readerAt(10)).advice).toBe(advice);
  });
});

it('gives the radar’s time in every state, once that is over 10 minutes ago', () => {
  for (const outlook of Object.values(OUTLOOKS)) {
    const asOf = [10, 11].map((minutes) => outlookWords(outlook, readerAt(minutes)).asOf);
    expect(asOf).toEqual([undefined, PHRASES.en.limit.asOf('14:00')]);
  }
});

it('tells an alert as it was issued, however late it is opened', () => {
  for (const alert of [COMING, ALERT]) {
    expect(alertWords(alert, readerAt(50))).toEqual(alertWords(alert, readerAt(8)));
    expect(alertArrival(alert, readerAt(50))).toBe(PHRASES.en.eta.about(10, '14:15'));
  }
  expect(linesOf(alertWords(COMING, readerAt(50)))).toEqual(
    linesOf(outlookWords(COMING.said, readerAt(8))),
  );
});

it('tells of hail in a storm whose motion is not yet known', () => {
  const { lines } = outlookWords(under([{ ...untracked(16), ...HAIL }]), readerAt(8));
  expect(lines[1]).toEqual({ text: PHRASES.en.hazards[4], level: 4 });
});

it.each([
  ['a low figure', [], due(0.04, 30), 42],
  ['a low figure beside a storm', [stormAt(9)], due(0.04, 5), 60],
  ['an end', [stormAt(0)], due(0.9, 25), 25],
])(
  'says where the radar is blind in place of %s that rests on unseen air',
  (_, cells, parts, km) => {
    const outlook = under(cells, { ...parts, unobserved: unobservedWestOf(km) });
    expect(outlookWords(outlook, readerAt(8)).lines[0].text).toBe(PHRASES.en.limit.blindSide('w'));
  },
);

it('keeps an end that comes before the unseen air, and a storm that lasts', () => {
  const told = ([minutes, km]) =>
    under([stormAt(0)], { ...due(0.9, minutes), unobserved: unobservedWestOf(km) }).blind;
  expect([told([10, 60]), told([60, 25])]).toEqual([undefined, undefined]);
});

it('speaks the radar’s time as the push gives it, and no forecast from outdated radar', () => {
  const { alert: say, fullName, limit } = PHRASES.en;
  const spoken = (minutes) =>
    alertSentence({ ...COMING, contactAt: toIso(at(55)) }, readerAt(minutes));
  expect([10, 11, 30].map((minutes) => spoken(minutes).endsWith(limit.asOf('14:00')))).toEqual([
    false,
    true,
    true,
  ]);
  expect(spoken(31)).toBe(say.earlier(fullName[3], 'Home', '14:08'));
});

describe('a push', () => {
  it('is the place’s name and its three lines, for any number of cells', () => {
    expect(pushText([COMING, COMING], readerAt(8))).toEqual({
      title: 'Home',
      body: linesOf(outlookWords(COMING.said, readerAt(8))).join('\n'),
    });
  });

  it('stays under a kilobyte for 51 places with the longest names, and keeps the last one’s hail', () => {
    const name = '🌩'.repeat(40);
    const alerts = Array.from({ length: 50 }, (_, placeId) => ({
      ...COMING,
      placeId,
      placeName: name,
    }));
    const push = pushText([...alerts, alertOf(null, OUTLOOKS.overhead)], readerAt(8, 'fr'));
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(1000);
    expect(push.body.split('\n')[3]).toBe(
      PHRASES.fr.alert.others(`${name}, ${name}, ${name}, +47 (${PHRASES.fr.alert.hail})`),
    );
  });

  it('keeps names as plain text on one line', () => {
    const { title, body } = pushText(
      ['<b>\n%s\u202Ex', '$&\r\ny'].map((name) => alertOf(name, COMING.said)),
      readerAt(),
    );
    expect([title, body.split('\n').at(-1)]).toEqual(['<b> %s x', PHRASES.en.alert.others('$& y')]);
  });
});

it('shows a figure that agrees with the level', () => {
  expect([
    shownDbz({ intensity: 3, maxDbz: 54.5 }),
    shownDbz({ intensity: 1, maxDbz: 40, coreDbz: 37.5 }),
    shownDbz({ intensity: 1, maxDbz: 40 }),
  ]).toEqual([54, 37, 39]);
});
