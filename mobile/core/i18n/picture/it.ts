import type { en } from './en.ts';

export const it: typeof en = {
  still: 'fermo',
  legend: {
    title: 'Legenda',
    rain: 'Pioggia',
    level1: 'Debole',
    level2: 'Moderato',
    level3: 'Forte',
    level4: 'Molto forte',
    unobserved: 'No radar',
    marks: {
      observed: 'Cella osservata',
      forecast: 'Cella prevista',
      heading: 'La sua direzione',
      track: 'La prossima ora, un punto ogni 15 min',
      trail: 'Il percorso dell’ultima ora',
      corridor: 'Dove può passare la cella scelta',
      ring: 'Un luogo e il suo raggio',
      coverage: 'Area coperta dalle allerte',
    },
  },
  credits: 'Dati: {{names}}',
  token: {
    title: 'La mappa richiede un token Mapbox',
    advice: 'Imposta {{setting}} e ricompila l’app. Le allerte funzionano anche senza.',
  },
};
