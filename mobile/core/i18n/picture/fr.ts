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
    marks: {
      observed: 'Cellule observée',
      forecast: 'Cellule prévue',
      heading: 'Sa direction',
      track: 'L’heure à venir, un point par 15 min',
      trail: 'Son trajet depuis une heure',
      corridor: 'Où peut passer la cellule choisie',
      ring: 'Un lieu et son rayon',
      coverage: 'Zone couverte par les alertes',
    },
  },
  credits: 'Données : {{names}}',
  token: {
    title: 'La carte a besoin d’un jeton Mapbox',
    advice: 'Définissez {{setting}} et recompilez l’application. Les alertes fonctionnent sans.',
  },
};
