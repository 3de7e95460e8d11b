import type { CompassPoint } from '../outlook/gap.ts';
import type { Phrases } from './it.ts';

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
  `de ${named(place)}`
    .replace(/^de le /i, 'du ')
    .replace(/^de les /i, 'des ')
    .replace(/^de (?=[aeiouàâéèêîô]|hy)/i, 'd’');

const NAME = { 1: 'Averse', 2: 'Orage modéré', 3: 'Orage fort', 4: 'Orage très fort' };

export const fr: Phrases = {
  fullName: NAME,
  name: NAME,
  here: 'Votre position',
  gap: (km, side) => `à ${km} km ${at(side)}`,
  motion: {
    approaching: 'en approche',
    passing: 'de passage',
    leaving: 's’éloigne',
    still: 'stationnaire',
  },
  percent: (percent) => `${percent}\u00A0%`,
  underTen: 'moins de 10\u00A0%',

  seen: {
    overhead: (storm) => `${storm} en cours`,
    overheadBrief: 'en cours',
    edge: (storm) => `En bordure d’un ${storm}`,
    veryClose: (storm) => `${storm} tout proche`,
    possible: 'Orages possibles',
    limited: 'Aucun orage détecté, radar partiel',
    none: 'Aucun orage détecté',
    clear: 'Aucun orage en approche',
    loading: 'Vérification du radar…',
    noRadar: 'Aucune donnée radar récente',
  },
  forecast: {
    here: (percent, when) => `Orage ici\u00A0: ${percent}${when ? `, ${when}` : ''}`,
    from: (clock) => `dès ${clock}`,
    fromNow: 'dès maintenant',
    anyMinute: 'sous peu',
    eases: (clock) => `Peut faiblir ${clock ? `vers ${clock}` : 'sous peu'}`,
    lasts: (clock) => `Peut durer au-delà de ${clock}`,
    noneUntil: (clock) => `Aucun n’est prévu d’ici ${clock}`,
  },
  hazards: {
    1: 'Pluie passagère',
    2: 'Forte pluie',
    3: 'Pluie intense, rafales',
    4: 'Pluie intense, rafales, grêle possible',
  },
  worse: {
    3: 'Fort dans le secteur\u00A0: pluie intense, rafales',
    4: 'Très fort dans le secteur\u00A0: grêle possible',
  },

  limit: {
    motion: 'Déplacement encore inconnu',
    noForecast: 'Prévision indisponible',
    blindSide: (side) => `Le radar ne voit pas ${at(side)}`,
    blindHere: 'Le radar ne voit pas ce lieu',
    notRuledOut: 'Des orages ne sont pas exclus',
    asOf: (clock) => `Radar de ${clock}`,
    cutOff: 'Serveur injoignable',
  },
  eta: {
    already: (km) => `Déjà à moins de ${km} km`,
    another: (km) => `Un autre est déjà à moins de ${km} km`,
    anyMinute: (km) => `À moins de ${km} km d’un instant à l’autre`,
    inMinutes: (km, minutes) => `À moins de ${km} km dans environ ${minutes} min`,
    about: (km, clock) => `À moins de ${km} km vers ${clock}`,
  },
  shelter: {
    2: 'Restez près d’un abri et rentrez si vous entendez le tonnerre.',
    3: 'Abritez-vous dans un bâtiment ou une voiture, loin des arbres et de l’eau.',
    4: 'Restez à l’intérieur, loin des fenêtres. Évitez cours d’eau et passages souterrains.',
  },
  beReady: 'Repérez un abri et vérifiez à nouveau dans quelques minutes.',

  cell: {
    covers: (place) => `S’étend sur ${named(place)}`,
    lies: (place, where) => `${where.replace('à', 'À')} ${of(place)}`,
    staysOut: (km) => `Sa trajectoire reste à plus de ${km} km`,
    heading: (side, kmh) => `Vers ${the(side)} à ${kmh} km/h`,
    still: 'Stationnaire',
  },

  area: {
    beside: (storm, town) => `${storm} près ${of(town)}`,
    near: (storm, town, where) => `${storm} ${where} ${of(town)}`,
    strongestOf: (count) => `Le plus fort des ${count} orages de la zone`,
    quiet: 'Aucun orage dans la zone',
    partlyUnobserved: 'Le radar ne voit pas toute la zone',
  },

  alert: {
    expected: (storm, place, minutes, km) =>
      `${storm} attendu sur ${named(place)} ${minutes ? `dans environ ${minutes} minutes` : 'd’un instant à l’autre'}, dans un rayon de ${km} km`,
    arrived: (storm, place, km) => `${storm} déjà à moins de ${km} km ${of(place)}`,
    overhead: 'Un orage est en cours sur place',
    chance: (percent) => `Probabilité d’un orage sur place\u00A0: ${percent}`,
    others: (places) => `Alerte aussi pour\u00A0: ${places}`,
    hail: 'grêle possible',
    earlier: (storm, place, clock) =>
      `${storm}\u00A0: cette alerte pour ${named(place)} date de ${clock}`,
    testTitle: 'Alerte de test',
    testBody: 'Ce n’est qu’un test. Une vraie alerte vous parviendra de la même façon.',
  },
};
