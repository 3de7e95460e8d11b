import type { Phrases } from './it.ts';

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
  here: 'Your position',
  gap: (km, side) => `${km} km ${SIDE[side]}`,
  motion: {
    approaching: 'approaching',
    passing: 'passing by',
    leaving: 'moving away',
    still: 'barely moving',
  },
  percent: (percent) => `${percent}%`,
  underTen: 'under 10%',

  seen: {
    overhead: (storm) => `${storm} overhead`,
    overheadBrief: 'overhead',
    edge: (storm) => `Edge of a ${storm}`,
    veryClose: (storm) => `${storm} very close`,
    possible: 'Storms possible',
    limited: 'No storm seen, but radar is limited',
    none: 'No storm seen',
    clear: 'No storm on the way',
    loading: 'Checking the radar…',
    noRadar: 'No recent radar',
  },
  forecast: {
    here: (percent, when) => `Storm here: ${percent}${when ? `, ${when}` : ''}`,
    from: (clock) => `from ${clock}`,
    fromNow: 'from now',
    anyMinute: 'any minute',
    eases: (clock) => `May ease ${clock ? `about ${clock}` : 'soon'}`,
    lasts: (clock) => `May last beyond ${clock}`,
    noneUntil: (clock) => `None expected until ${clock}`,
  },
  hazards: {
    1: 'A burst of rain',
    2: 'Heavy rain',
    3: 'Downpour, gusts',
    4: 'Downpour, gusts, hail possible',
  },
  worse: { 3: 'Strong in the area: downpour, gusts', 4: 'Very strong in the area: hail possible' },

  limit: {
    motion: 'Movement not yet known',
    noForecast: 'No forecast available',
    blindSide: (side) => `The radar cannot see to the ${SIDE[side]}`,
    blindHere: 'The radar cannot see this place',
    notRuledOut: 'Storms cannot be ruled out',
    asOf: (clock) => `Radar from ${clock}`,
    cutOff: 'Server not reachable',
  },
  eta: {
    already: (km) => `Already within ${km} km`,
    another: (km) => `Another is already within ${km} km`,
    anyMinute: (km) => `Within ${km} km any minute`,
    inMinutes: (km, minutes) => `Within ${km} km in about ${minutes} min`,
    about: (km, clock) => `Within ${km} km about ${clock}`,
  },
  shelter: {
    2: 'Stay near shelter, and go indoors if you hear thunder.',
    3: 'Go indoors or into a car, away from trees and water.',
    4: 'Go indoors, away from windows. Avoid streams and underpasses.',
  },
  beReady: 'Know where you would shelter, and check again in a few minutes.',

  cell: {
    covers: (place) => `Extends over ${named(place)}`,
    lies: (place, where) => `${where} of ${named(place)}`,
    staysOut: (km) => `Its track stays more than ${km} km away`,
    heading: (side, kmh) => `Heading ${SIDE[side]} at ${kmh} km/h`,
    still: 'Standing still',
  },

  area: {
    beside: (storm, town) => `${storm} near ${town}`,
    near: (storm, town, where) => `${storm} ${where} of ${town}`,
    strongestOf: (count) => `The strongest of ${count} storms in the area`,
    quiet: 'No storms in the area',
    partlyUnobserved: 'The radar does not see the whole area',
  },

  alert: {
    expected: (storm, place, minutes, km) =>
      `${storm} expected at ${named(place)} ${minutes ? `in about ${minutes} minutes` : 'any minute now'}, within a radius of ${km} km`,
    arrived: (storm, place, km) => `${storm} within ${km} km of ${named(place)} now`,
    overhead: 'A storm is right overhead',
    chance: (percent) => `Chance of a storm right overhead: ${percent}`,
    others: (places) => `Alert also for: ${places}`,
    hail: 'hail possible',
    earlier: (storm, place, clock) => `${storm}: this alert for ${named(place)} is from ${clock}`,
    testTitle: 'Test alert',
    testBody: 'This is only a test. A real alert will reach you in the same way.',
  },
};
