import type { CompassPoint } from '../outlook/gap.ts';
import type { Phrases } from './phrases.ts';

const SIDE = {
  n: 'nord',
  ne: 'nord-est',
  e: 'est',
  se: 'sud-est',
  s: 'sud',
  sw: 'sud-ouest',
  w: 'ouest',
  nw: 'nord-ouest',
};

const elides = (side: CompassPoint): boolean => side === 'e' || side === 'w';
const the = (side: CompassPoint): string => `${elides(side) ? 'l’' : 'le '}${SIDE[side]}`;
const at = (side: CompassPoint): string => `${elides(side) ? 'à l’' : 'au '}${SIDE[side]}`;
const named = (place: string | null): string => place ?? 'votre position';
const of = (place: string | null): string =>
  /^[aeiouàâéèêîô]/i.test(named(place)) ? `d’${place}` : `de ${named(place)}`;

const NAME = { 1: 'Averse', 2: 'Orage modéré', 3: 'Orage fort', 4: 'Orage très fort' };

export const fr: Phrases = {
  fullName: NAME,
  name: NAME,
  another: 'Un autre',
  hazards: {
    1: 'Pluie passagère',
    2: 'Forte pluie',
    3: 'Pluie intense, rafales',
    4: 'Déluge, rafales, grêle possible',
  },
  advice: {
    2: 'Restez près d’un abri et rentrez si vous entendez le tonnerre.',
    3: 'Abritez-vous dans un bâtiment ou une voiture, loin des arbres et de l’eau.',
    4: 'Restez à l’intérieur, loin des fenêtres. Évitez cours d’eau et passages souterrains.',
  },
  here: 'Votre position',

  about: (clock) => `vers ${clock}`,
  now: 'dès maintenant',
  countdown: (minutes, clock) => `dans env. ${minutes} min (${clock})`,
  gap: (km, side) => `à ${km} km ${at(side)}`,
  percent: (percent) => `${percent}\u00A0%`,
  under: '<',
  motion: {
    closing: 'en approche',
    abreast: 'de passage',
    leaving: 's’éloigne',
    still: 'stationnaire',
  },

  overhead: (storm) => `${storm} en cours`,
  likely: (storm, when) => `${storm} probable ${when}`,
  likelyNear: (storm, when) => `${storm} probable alentour ${when}`,
  possible: (storm, when) => `${storm} possible ${when}`,
  mayPass: (storm, where) => `${storm} possible ${where}`,
  approaching: (storm, side) => `${storm} possible par ${the(side)}`,
  mayArrive: (storm, where, when) => `${storm} ${where}, peut arriver ${when}`,
  possibleWithin: (storm, km, when) => `${storm} possible à moins de ${km} km ${when}`,

  within: (km, when) => `À moins de ${km} km ${when}`,
  chance: (percent) => `risque ${percent}`,
  chanceWithin: (percent, km) => `risque ${percent} à moins de ${km} km`,
  chanceFromNow: (percent, km) => `risque ${percent} à moins de ${km} km, à tout moment`,
  nowAt: (where) => `Il est ${where}`,
  closest: (where, when) => `Peut passer ${where} ${when}`,
  overOrNear: 'Sur place ou tout près',
  clears: {
    at: (clock) => `fin vers ${clock}`,
    now: 'touche à sa fin',
    beyond: (clock) => `dure au-delà de ${clock}`,
  },
  spellEnds: {
    at: (clock) => `orages jusque vers ${clock}`,
    beyond: (clock) => `orages au-delà de ${clock}`,
  },
  leaves: (km) => ({
    at: (clock) => `à plus de ${km} km vers ${clock}`,
    now: `bientôt à plus de ${km} km`,
    beyond: (clock) => `encore à moins de ${km} km à ${clock}`,
  }),

  stormsNearby: 'Orages dans les environs',
  stormsLikely: 'Orages probables',
  stormsPossible: 'Orages possibles',
  risk: (percent, strong, km, clock) =>
    `${percent} de risque d’orage ${strong ? 'fort ' : ''}à moins de ${km} km d’ici ${clock}`,
  strongOrWorse: (percent, km) => `risque ${percent} d’orage fort ou pire à moins de ${km} km`,
  anyRisk: (percent) => `${percent} de risque d’orage, quelle que soit sa force`,
  strongRisk: (percent) => `${percent} de risque d’orage fort`,
  clear: 'Aucun orage en approche',
  noneUntil: (km, clock) => `Aucun n’est prévu à moins de ${km} km d’ici ${clock}`,
  noStormUntil: (km, clock) => `Aucun orage prévu à moins de ${km} km d’ici ${clock}`,
  thenUnobserved: (side) => `Pas de prévision ensuite\u00A0: pas de radar ${at(side)}`,
  noneSeen: 'Aucun orage vu, mais radar partiel',
  unobservedSide: (side) => `Le radar ne voit pas ${at(side)}`,
  unobservedPlace: 'Le radar ne voit pas ce lieu',
  notRuledOut: 'Des orages ne sont pas exclus',

  cell: {
    over: (place) => `Au-dessus ${of(place)}`,
    onTrack: (place, when) => `Devrait atteindre ${named(place)} ${when}`,
    overOrNear: (place, when) => `Possible sur ${named(place)} ou tout près ${when}`,
    mayPass: (place, where) => `Peut passer ${where} ${of(place)}`,
    lies: (place, where) => `${where} ${of(place)}`,
    staysOut: (place, km) => `Sa trajectoire reste à plus de ${km} km ${of(place)}`,
    heading: (side, kmh) => `Va vers ${the(side)} à ${kmh} km/h`,
    wasHeading: (side, kmh) => `Allait vers ${the(side)} à ${kmh} km/h`,
    still: 'Reste sur place',
    wasStill: 'Restait sur place',
  },

  area: {
    over: (storm, town) => `${storm} sur ${town}`,
    beside: (storm, town) => `${storm} près ${of(town)}`,
    near: (storm, town, where) => `${storm} ${where} ${of(town)}`,
    towards: (town, when) => `Peut atteindre ${town} ${when}`,
    strongestOf: (count) => `Le plus fort des ${count} orages de la zone`,
    quiet: 'Aucun orage dans la zone',
    noneSeen: 'Aucun orage vu',
    partlyUnobserved: 'Le radar ne voit pas toute la zone',
  },

  alert: {
    issued: (storm, clock) => `${storm}\u00A0: alerte de ${clock}`,
    already: (km) => `Déjà à moins de ${km} km`,
    was: (km, clock) => `Était à moins de ${km} km à ${clock}`,
    wasDue: (km, when) => `Était attendu à moins de ${km} km ${when}`,
    expected: (storm, place, minutes) =>
      `${storm} attendu sur ${named(place)} ${minutes ? `dans environ ${minutes} minutes` : 'd’un instant à l’autre'}`,
    arrived: (storm, place, km) => `${storm} en cours à moins de ${km} km ${of(place)}`,
    earlier: (storm, place, clock) =>
      `${storm}\u00A0: cette alerte pour ${named(place)} date de ${clock}`,
    testTitle: 'Alerte de test',
    testBody: 'Ce n’est qu’un test. Une vraie alerte vous parviendra de la même façon.',
  },
};
