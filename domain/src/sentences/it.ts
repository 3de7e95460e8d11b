import type { CompassPoint } from '../outlook/gap.ts';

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

/**
 * The table that the other languages follow. `storm` is a level's name and `where` comes from `gap`.
 * A `place` of null is the current position, and a `clock` of null is a time that has come.
 */
export const it = {
  fullName: NAME,
  name: NAME,
  here: 'La tua posizione',
  gap: (km: number, side: CompassPoint) => `${km} km a ${SIDE[side]}`,
  motion: {
    approaching: 'si\u00A0avvicina',
    passing: 'in transito',
    leaving: 'si\u00A0allontana',
    still: 'quasi fermo',
  },
  percent: (percent: number) => `${percent}%`,
  underTen: 'meno del 10%',

  seen: {
    overhead: (storm: string) => `${storm} in corso`,
    overheadBrief: 'in corso',
    edge: (storm: string) => `Ai margini di un ${storm}`,
    veryClose: (storm: string) => `${storm} vicinissimo`,
    possible: 'Possibili temporali',
    limited: 'Nessun temporale rilevato, radar parziale',
    none: 'Nessun temporale rilevato',
    clear: 'Nessun temporale in arrivo',
    loading: 'Controllo del radar…',
    noRadar: 'Nessun dato radar recente',
  },
  forecast: {
    here: (percent: string, when?: string) => `Temporale qui: ${percent}${when ? `, ${when}` : ''}`,
    from: (clock: string) => `dalle ${clock}`,
    fromNow: 'da adesso',
    anyMinute: 'a momenti',
    eases: (clock: string | null) => `Può attenuarsi ${clock ? `verso le ${clock}` : 'a breve'}`,
    lasts: (clock: string) => `Può durare oltre le ${clock}`,
    noneUntil: (clock: string) => `Non ne sono previsti fino alle ${clock}`,
  },
  hazards: {
    1: 'Breve scroscio',
    2: 'Pioggia forte',
    3: 'Acquazzone, raffiche',
    4: 'Acquazzone, raffiche, rischio grandine',
  },
  worse: { 3: 'Forte in zona: acquazzone, raffiche', 4: 'Molto forte in zona: rischio grandine' },

  limit: {
    motion: 'Movimento non ancora noto',
    noForecast: 'Previsione non disponibile',
    blindSide: (side: CompassPoint) => `Il radar non vede a ${SIDE[side]}`,
    blindHere: 'Il radar non vede questo luogo',
    notRuledOut: 'Non si possono escludere temporali',
    asOf: (clock: string) => `Radar delle ${clock}`,
    cutOff: 'Server non raggiungibile',
  },
  eta: {
    already: (km: number) => `Già entro ${km} km`,
    another: (km: number) => `Un altro è già entro ${km} km`,
    anyMinute: (km: number) => `Entro ${km} km a momenti`,
    inMinutes: (km: number, minutes: number) => `Entro ${km} km tra circa ${minutes} min`,
    about: (km: number, clock: string) => `Entro ${km} km verso le ${clock}`,
  },
  shelter: {
    2: 'Resta vicino a un riparo e vai al chiuso se senti tuonare.',
    3: 'Riparati al chiuso o in auto, lontano da alberi e corsi d’acqua.',
    4: 'Riparati al chiuso, lontano dalle finestre. Evita torrenti e sottopassi.',
  },
  beReady: 'Individua un riparo e ricontrolla tra qualche minuto.',

  cell: {
    covers: (place: string | null) => `Si estende ${on(place)}`,
    lies: (place: string | null, where: string) => `${where} ${of(place)}`,
    staysOut: (km: number) => `La traiettoria resta a più di ${km} km`,
    heading: (side: CompassPoint, kmh: number) => `Diretto verso ${SIDE[side]} a ${kmh} km/h`,
    still: 'Fermo',
  },

  area: {
    beside: (storm: string, town: string) => `${storm} presso ${town}`,
    near: (storm: string, town: string, where: string) => `${storm} ${where} di ${town}`,
    strongestOf: (count: number) => `Il più forte di ${count} temporali nella zona`,
    quiet: 'Nessun temporale nella zona',
    partlyUnobserved: 'Il radar non vede tutta la zona',
  },

  alert: {
    expected: (storm: string, place: string | null, minutes: number, km: number) =>
      `${storm} previsto ${on(place)} ${minutes ? `tra circa ${minutes} minuti` : 'a momenti'}, nel raggio di ${km} km`,
    arrived: (storm: string, place: string | null, km: number) =>
      `${storm} già entro ${km} km ${from(place)}`,
    overhead: 'Sul posto è in corso un temporale',
    chance: (percent: string) => `Probabilità di un temporale sul posto: ${percent}`,
    others: (places: string) => `Avviso anche per: ${places}`,
    hail: 'rischio grandine',
    earlier: (storm: string, place: string | null, clock: string) =>
      `${storm}: questo avviso per ${place ?? 'la tua posizione'} è delle ${clock}`,
    testTitle: 'Avviso di prova',
    testBody: 'È solo una prova. Un avviso vero ti arriverà nello stesso modo.',
  },
};

export type Phrases = typeof it;
