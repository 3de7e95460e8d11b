import type { en } from './en.ts';

export const it: typeof en = {
  outlook: {
    loading: 'Controllo del radar…',
    behind: 'Il radar mostrato è precedente a questo avviso',
    noRadar: 'Nessun dato radar recente',
  },
  area: { name: 'Tutta la zona' },
  panel: {
    choosePlace: 'Scegli il luogo, ora {{name}}',
    showStrip: 'Mostra le due ore',
    hideStrip: 'Nascondi le due ore',
    showCell: 'Mostra questo temporale',
    within: 'Pioggia e temporali entro {{km}} km',
    spell: '{{storm}} entro {{km}} km: ',
  },
  cell: {
    close: 'Chiudi',
    trend: {
      new: 'appena formato',
      growing: 'in crescita',
      steady: 'stabile',
      weakening: 'in attenuazione',
    },
    was: {
      new: 'si era appena formato',
      growing: 'stava crescendo',
      steady: 'era stabile',
      weakening: 'si stava indebolendo',
    },
    at: 'Alle {{time}}',
    latest: 'Nell’ultimo radar, alle {{time}}',
    towns: 'Sul percorso (circa)',
    noPlaces: 'Salva un luogo per sapere quando arriva un temporale',
    noTowns: 'Nessun comune coperto sul percorso',
    absent: 'Non presente sul radar alle {{time}}',
    gone: 'Nel frattempo si è esaurito o unito a un’altra cella',
    noForecast: 'Nessun dato radar recente: niente orari di arrivo',
  },
};
