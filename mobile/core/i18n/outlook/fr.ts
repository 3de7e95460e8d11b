import type { en } from './en.ts';

export const fr: typeof en = {
  area: { name: 'Toute la zone' },
  panel: {
    choosePlace: 'Choisir le lieu, actuellement {{name}}',
    showCell: 'Voir cet orage',
    whatToDo: 'Que faire',
    saveSpot: 'Enregistrer ce point comme lieu',
    lastStorm: 'Dernier orage détecté à moins de {{km}} km à {{time}}, il y a {{minutes}} min.',
    wait: 'Il est conseillé d’attendre 30 minutes après le dernier coup de tonnerre.',
    stripKey:
      'Les barres montrent la pluie tombée ici, puis la probabilité d’orage. En gris, ce qui est inconnu.',
  },
  cell: {
    close: 'Fermer',
    trend: {
      new: 'vient de se former',
      growing: 'se renforce',
      steady: 'stable',
      weakening: 's’affaiblit',
    },
    at: 'À {{time}}',
    latest: 'Sur la dernière image radar, à {{time}}',
    noPlaces: 'Enregistrez un lieu pour savoir quand un orage l’atteint',
    absent: 'Absent du radar à {{time}}',
    gone: 'Il s’est depuis dissipé ou a rejoint une autre cellule',
    noForecast: 'Pas de donnée radar récente, donc pas d’heure d’arrivée',
  },
};
