import type { en } from './en.ts';

export const fr: typeof en = {
  still: 'immobile',
  legend: {
    title: 'Légende',
    rain: 'Pluie',
    level1: 'Faible',
    level2: 'Modéré',
    level3: 'Fort',
    level4: 'Très fort',
    unobserved: 'Hors radar',
  },
  credits: 'Données : {{names}}',
  token: {
    title: 'La carte a besoin d’un jeton Mapbox',
    advice: 'Définissez {{setting}} et recompilez l’application. Les alertes fonctionnent sans.',
  },
};
