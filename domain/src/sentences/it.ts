import type { Phrases } from './phrases.ts';

const SIDE = {
  n: 'nord',
  ne: 'nord-est',
  e: 'est',
  se: 'sud-est',
  s: 'sud',
  sw: 'sud-ovest',
  w: 'ovest',
  nw: 'nord-ovest',
};

const on = (place: string | null): string =>
  place === null ? 'sulla tua posizione' : `su ${place}`;
const from = (place: string | null): string =>
  place === null ? 'dalla tua posizione' : `da ${place}`;
const of = (place: string | null): string =>
  place === null ? 'della tua posizione' : `di ${place}`;

const NAME = {
  1: 'Rovescio',
  2: 'Temporale moderato',
  3: 'Temporale forte',
  4: 'Temporale molto forte',
};

export const it: Phrases = {
  fullName: NAME,
  name: NAME,
  another: 'Un altro',
  hazards: {
    1: 'Breve scroscio',
    2: 'Pioggia forte',
    3: 'Acquazzone, raffiche',
    4: 'Diluvio, raffiche, rischio grandine',
  },
  advice: {
    2: 'Resta vicino a un riparo ed entra se senti tuonare.',
    3: 'Riparati al chiuso o in auto, lontano da alberi e corsi d’acqua.',
    4: 'Riparati al chiuso, lontano dalle finestre. Evita torrenti e sottopassi.',
  },
  here: 'La tua posizione',

  about: (clock) => `verso le ${clock}`,
  now: 'a momenti',
  countdown: (minutes, clock) => `tra circa ${minutes} min (${clock})`,
  gap: (km, side) => `${km} km a ${SIDE[side]}`,
  percent: (percent) => `${percent}%`,
  under: '<',
  motion: {
    closing: 'si avvicina',
    abreast: 'in transito',
    leaving: 'si allontana',
    still: 'quasi fermo',
  },

  overhead: (storm) => `${storm} in corso`,
  likely: (storm, when) => `${storm} probabile ${when}`,
  likelyNear: (storm, when) => `${storm} atteso vicino ${when}`,
  possible: (storm, when) => `${storm} possibile ${when}`,
  mayPass: (storm, where) => `${storm} possibile ${where}`,
  approaching: (storm, side) => `${storm} possibile da ${SIDE[side]}`,
  mayArrive: (storm, where, when) => `${storm} ${where}, può arrivare ${when}`,
  possibleWithin: (storm, km, when) => `${storm} possibile entro ${km} km ${when}`,

  within: (km, when) => `Entro ${km} km ${when}`,
  chance: (percent) => `probabilità ${percent}`,
  chanceWithin: (percent, km) => `probabilità ${percent} entro ${km} km`,
  chanceFromNow: (percent, km) => `probabilità ${percent} entro ${km} km, da adesso in poi`,
  nowAt: (where) => `Ora ${where}`,
  closest: (where, when) => `Può passare ${where} ${when}`,
  overOrNear: 'Sul posto o vicino',
  clears: {
    at: (clock) => `fine verso le ${clock}`,
    now: 'sta per finire',
    beyond: (clock) => `dura oltre le ${clock}`,
  },
  spellEnds: {
    at: (clock) => `temporali fino alle ${clock} circa`,
    beyond: (clock) => `temporali oltre le ${clock}`,
  },
  leaves: (km) => ({
    at: (clock) => `oltre ${km} km verso le ${clock}`,
    now: `oltre ${km} km a momenti`,
    beyond: (clock) => `ancora entro ${km} km alle ${clock}`,
  }),

  stormsNearby: 'Temporali nei dintorni',
  stormsLikely: 'Temporali probabili',
  stormsPossible: 'Possibili temporali',
  risk: (percent, strong, km, clock) =>
    `Rischio ${percent} di temporale ${strong ? 'forte ' : ''}entro ${km} km fino alle ${clock}`,
  strongOrWorse: (percent, km) => `rischio ${percent} di temporale almeno forte entro ${km} km`,
  anyRisk: (percent) => `Rischio ${percent} di un temporale di qualsiasi intensità`,
  strongRisk: (percent) => `Rischio ${percent} di un temporale forte`,
  clear: 'Nessun temporale in arrivo',
  noneUntil: (km, clock) => `Nessuno previsto entro ${km} km fino alle ${clock}`,
  noStormUntil: (km, clock) => `Nessun temporale previsto entro ${km} km fino alle ${clock}`,
  thenUnobserved: (side) => `Poi nessuna previsione: il radar non vede a ${SIDE[side]}`,
  noneSeen: 'Nessun temporale visto, radar parziale',
  unobservedSide: (side) => `Il radar non vede a ${SIDE[side]}`,
  unobservedPlace: 'Il radar non vede questo luogo',
  notRuledOut: 'Non si possono escludere temporali',

  cell: {
    over: (place) => `Ora ${on(place)}`,
    onTrack: (place, when) => `Atteso ${on(place)} ${when}`,
    overOrNear: (place, when) => `Possibile ${on(place)} o vicino ${when}`,
    mayPass: (place, where) => `Può passare ${where} ${of(place)}`,
    lies: (place, where) => `${where} ${of(place)}`,
    staysOut: (place, km) => `La traiettoria resta a più di ${km} km ${from(place)}`,
    heading: (side, kmh) => `Va verso ${SIDE[side]} a ${kmh} km/h`,
    wasHeading: (side, kmh) => `Andava verso ${SIDE[side]} a ${kmh} km/h`,
    still: 'È fermo',
    wasStill: 'Era fermo',
  },

  area: {
    over: (storm, town) => `${storm} su ${town}`,
    beside: (storm, town) => `${storm} presso ${town}`,
    near: (storm, town, where) => `${storm} ${where} di ${town}`,
    towards: (town, when) => `Può raggiungere ${town} ${when}`,
    strongestOf: (count) => `Il più forte di ${count} temporali nella zona`,
    quiet: 'Nessun temporale nella zona',
    noneSeen: 'Nessun temporale visto',
    partlyUnobserved: 'Il radar non vede tutta la zona',
  },

  alert: {
    issued: (storm, clock) => `${storm}: avviso delle ${clock}`,
    already: (km) => `Già entro ${km} km`,
    was: (km, clock) => `Era entro ${km} km alle ${clock}`,
    wasDue: (km, when) => `Era atteso entro ${km} km ${when}`,
    expected: (storm, place, minutes) =>
      `${storm} previsto ${on(place)} ${minutes ? `tra circa ${minutes} minuti` : 'a momenti'}`,
    arrived: (storm, place, km) => `${storm} in corso entro ${km} km ${from(place)}`,
    earlier: (storm, place, clock) =>
      `${storm}: questo avviso per ${place ?? 'la tua posizione'} è delle ${clock}`,
    testTitle: 'Avviso di prova',
    testBody: 'È solo una prova. Un avviso vero ti arriverà nello stesso modo.',
  },
};
