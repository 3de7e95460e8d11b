import type { Phrases } from './phrases.ts';

const SIDE = {
  n: 'north',
  ne: 'north-east',
  e: 'east',
  se: 'south-east',
  s: 'south',
  sw: 'south-west',
  w: 'west',
  nw: 'north-west',
};

const named = (place: string | null): string => place ?? 'your position';

export const en: Phrases = {
  fullName: {
    1: 'Shower',
    2: 'Moderate thunderstorm',
    3: 'Strong thunderstorm',
    4: 'Very strong thunderstorm',
  },
  name: { 1: 'Shower', 2: 'Moderate storm', 3: 'Strong storm', 4: 'Very strong storm' },
  another: 'Another',
  hazards: {
    1: 'A burst of rain',
    2: 'Heavy rain',
    3: 'Downpour, gusts',
    4: 'Downpour, gusts, hail possible',
  },
  advice: {
    2: 'Stay near shelter, and go indoors if you hear thunder.',
    3: 'Go indoors or into a car, away from trees and water.',
    4: 'Go indoors, away from windows. Avoid streams and underpasses.',
  },
  here: 'Your position',

  about: (clock) => `about ${clock}`,
  now: 'about now',
  countdown: (minutes, clock) => `in about ${minutes} min (${clock})`,
  gap: (km, side) => `${km} km ${SIDE[side]}`,
  percent: (percent) => `${percent}%`,
  under: 'under',
  motion: {
    closing: 'closing in',
    abreast: 'passing by',
    leaving: 'moving away',
    still: 'barely moving',
  },

  overhead: (storm) => `${storm} overhead`,
  likely: (storm, when) => `${storm} likely, ${when}`,
  likelyNear: (storm, when) => `${storm} likely nearby, ${when}`,
  possible: (storm, when) => `${storm} possible, ${when}`,
  mayPass: (storm, where) => `${storm} may pass ${where}`,
  approaching: (storm, side) => `${storm} may come from the ${SIDE[side]}`,
  mayArrive: (storm, where, when) => `${storm} ${where}, may arrive ${when}`,
  possibleWithin: (storm, km, when) => `${storm} possible within ${km} km, ${when}`,

  within: (km, when) => `Within ${km} km ${when}`,
  chance: (percent) => `${percent} chance`,
  chanceWithin: (percent, km) => `${percent} chance within ${km} km`,
  chanceFromNow: (percent, km) => `${percent} chance within ${km} km, from now on`,
  nowAt: (where) => `Now ${where}`,
  closest: (where, when) => `May pass ${where}, ${when}`,
  overOrNear: 'Over or near',
  clears: {
    at: (clock) => `clears about ${clock}`,
    now: 'clearing about now',
    beyond: (clock) => `lasts beyond ${clock}`,
  },
  spellEnds: {
    at: (clock) => `storms until about ${clock}`,
    beyond: (clock) => `storms beyond ${clock}`,
  },
  leaves: (km) => ({
    at: (clock) => `outside ${km} km by about ${clock}`,
    now: `outside ${km} km about now`,
    beyond: (clock) => `within ${km} km beyond ${clock}`,
  }),

  stormsNearby: 'Storms nearby',
  stormsLikely: 'Storms likely',
  stormsPossible: 'Storms possible',
  risk: (percent, strong, km, clock) =>
    `${percent} chance of a ${strong ? 'strong ' : ''}storm within ${km} km by ${clock}`,
  strongOrWorse: (percent, km) => `${percent} chance of a strong storm or worse within ${km} km`,
  anyRisk: (percent) => `${percent} chance of a storm of any strength`,
  strongRisk: (percent) => `${percent} chance of a strong one`,
  clear: 'No storm on the way',
  noneUntil: (km, clock) => `None expected within ${km} km until ${clock}`,
  noStormUntil: (km, clock) => `No storm expected within ${km} km until ${clock}`,
  thenUnobserved: (side) => `No outlook after that: no radar to the ${SIDE[side]}`,
  noneSeen: 'No storm seen, but radar is limited',
  unobservedSide: (side) => `The radar cannot see to the ${SIDE[side]}`,
  unobservedPlace: 'The radar cannot see this place',
  notRuledOut: 'Storms cannot be ruled out',

  cell: {
    over: (place) => `Over ${named(place)}`,
    onTrack: (place, when) => `On track to reach ${named(place)} ${when}`,
    overOrNear: (place, when) => `Over or near ${named(place)} ${when}`,
    mayPass: (place, where) => `May pass ${where} of ${named(place)}`,
    lies: (place, where) => `${where} of ${named(place)}`,
    staysOut: (place, km) => `Its track keeps more than ${km} km from ${named(place)}`,
    heading: (side, kmh) => `Heading ${SIDE[side]} at ${kmh} km/h`,
    wasHeading: (side, kmh) => `Was heading ${SIDE[side]} at ${kmh} km/h`,
    still: 'Standing still',
    wasStill: 'Was standing still',
  },

  area: {
    over: (storm, town) => `${storm} over ${town}`,
    beside: (storm, town) => `${storm} near ${town}`,
    near: (storm, town, where) => `${storm} ${where} of ${town}`,
    towards: (town, when) => `May reach ${town} ${when}`,
    strongestOf: (count) => `The strongest of ${count} storms in the area`,
    quiet: 'No storms in the area',
    noneSeen: 'No storms seen',
    partlyUnobserved: 'The radar does not see the whole area',
  },

  alert: {
    issued: (storm, clock) => `${storm}: alert at ${clock}`,
    already: (km) => `Already within ${km} km`,
    was: (km, clock) => `Was within ${km} km at ${clock}`,
    wasDue: (km, when) => `Was due within ${km} km ${when}`,
    expected: (storm, place, minutes) =>
      `${storm} expected at ${named(place)} ${minutes ? `in about ${minutes} minutes` : 'any minute now'}`,
    arrived: (storm, place, km) => `${storm} within ${km} km of ${named(place)} now`,
    earlier: (storm, place, clock) => `${storm}: this alert for ${named(place)} is from ${clock}`,
    testTitle: 'Test alert',
    testBody: 'This is only a test. A real alert will reach you in the same way.',
  },
};
