import type { en } from './en.ts';

export const it: typeof en = {
  area: { name: 'Tutta la zona' },
  panel: {
    choosePlace: 'Scegli il luogo, ora {{name}}',
    showCell: 'Mostra questo temporale',
    whatToDo: 'Cosa fare',
    saveSpot: 'Salva questo punto come luogo',
    lastStorm: 'Ultimo temporale rilevato entro {{km}} km alle {{time}}, {{minutes}} min fa.',
    wait: 'Di norma si aspettano 30 minuti dall’ultimo tuono.',
    stripKey:
      'Le barre mostrano la pioggia caduta qui, poi la probabilità di temporale. In grigio ciò che non è noto.',
  },
  cell: {
    close: 'Chiudi',
    trend: {
      new: 'appena formato',
      growing: 'in crescita',
      steady: 'stabile',
      weakening: 'in attenuazione',
    },
    at: 'Alle {{time}}',
    latest: 'Nell’ultima immagine radar, alle {{time}}',
    noPlaces: 'Salva un luogo per sapere quando arriva un temporale',
    absent: 'Non presente sul radar alle {{time}}',
    gone: 'Nel frattempo si è esaurito o unito a un’altra cella',
    noForecast: 'Nessun dato radar recente: niente orari di arrivo',
  },
};
