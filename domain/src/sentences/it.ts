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
  here: 'La tua posizione',
  gap: (km, side) => `${km} km a ${SIDE[side]}`,
  motion: {
    approaching: 'si avvicina',
    passing: 'in transito',
    leaving: 'si allontana',
    still: 'quasi fermo',
  },
  percent: (percent) => `${percent}%`,
  underTen: 'meno del 10%',

  seen: {
    overhead: (storm) => `${storm} in corso`,
    overheadBrief: 'in corso',
    edge: (storm) => `Ai margini di un ${storm}`,
    veryClose: (storm) => `${storm} vicinissimo`,
    possible: 'Possibili temporali',
    limited: 'Nessun temporale rilevato, radar parziale',
    none: 'Nessun temporale rilevato',
    clear: 'Nessun temporale in arrivo',
    loading: 'Controllo del radar…',
    noRadar: 'Nessun dato radar recente',
  },
  forecast: {
    here: (percent, when) => `Temporale qui: ${percent}${when ? `, ${when}` : ''}`,
    from: (clock) => `dalle ${clock}`,
    fromNow: 'da adesso',
    anyMinute: 'a momenti',
    eases: (clock) => `Può attenuarsi ${clock ? `verso le ${clock}` : 'a breve'}`,
    lasts: (clock) => `Può durare oltre le ${clock}`,
    noneUntil: (clock) => `Non ne sono previsti fino alle ${clock}`,
  },
  hazards: {
    1: 'Breve scroscio',
    2: 'Pioggia forte',
    3: 'Acquazzone, raffiche',
    4: 'Acquazzone, raffiche, possibile grandine',
  },
  worse: { 3: 'Forte in zona: acquazzone, raffiche', 4: 'Molto forte in zona: possibile grandine' },

  limit: {
    motion: 'Movimento non ancora noto',
    noForecast: 'Previsione non disponibile',
    blindSide: (side) => `Il radar non vede a ${SIDE[side]}`,
    blindHere: 'Il radar non vede questo luogo',
    notRuledOut: 'Non si possono escludere temporali',
    asOf: (clock) => `Radar delle ${clock}`,
    cutOff: 'Server non raggiungibile',
  },
  eta: {
    already: (km) => `Già entro ${km} km`,
    another: (km) => `Un altro è già entro ${km} km`,
    anyMinute: (km) => `Entro ${km} km a momenti`,
    inMinutes: (km, minutes) => `Entro ${km} km tra circa ${minutes} min`,
    about: (km, clock) => `Entro ${km} km verso le ${clock}`,
  },
  shelter: {
    2: 'Resta vicino a un riparo ed entra se senti tuonare.',
    3: 'Riparati al chiuso o in auto, lontano da alberi e corsi d’acqua.',
    4: 'Riparati al chiuso, lontano dalle finestre. Evita torrenti e sottopassi.',
  },
  beReady: 'Individua un riparo e ricontrolla tra qualche minuto.',

  cell: {
    covers: (place) => `Si estende ${on(place)}`,
    lies: (place, where) => `${where} ${of(place)}`,
    staysOut: (km) => `La traiettoria resta a più di ${km} km`,
    heading: (side, kmh) => `Va verso ${SIDE[side]} a ${kmh} km/h`,
    wasHeading: (side, kmh) => `Andava verso ${SIDE[side]} a ${kmh} km/h`,
    still: 'È fermo',
    wasStill: 'Era fermo',
  },

  area: {
    beside: (storm, town) => `${storm} presso ${town}`,
    near: (storm, town, where) => `${storm} ${where} di ${town}`,
    strongestOf: (count) => `Il più forte di ${count} temporali nella zona`,
    quiet: 'Nessun temporale nella zona',
    partlyUnobserved: 'Il radar non vede tutta la zona',
  },

  alert: {
    expected: (storm, place, minutes, km) =>
      `${storm} previsto ${on(place)} ${minutes ? `tra circa ${minutes} minuti` : 'a momenti'}, nel raggio di ${km} km`,
    arrived: (storm, place, km) => `${storm} già entro ${km} km ${from(place)}`,
    overhead: 'Sul posto è in corso un temporale',
    chance: (percent) => `Probabilità di un temporale sul posto: ${percent}`,
    others: (places) => `Avviso anche per: ${places}`,
    hail: 'possibile grandine',
    earlier: (storm, place, clock) =>
      `${storm}: questo avviso per ${place ?? 'la tua posizione'} è delle ${clock}`,
    testTitle: 'Avviso di prova',
    testBody: 'È solo una prova. Un avviso vero ti arriverà nello stesso modo.',
  },
};
