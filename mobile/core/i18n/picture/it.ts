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
  },
  credits: 'Dati: {{names}}',
  token: {
    title: 'La mappa richiede un token Mapbox',
    advice: 'Imposta {{setting}} e ricompila l’app. Le allerte funzionano anche senza.',
  },
};
