import type { en } from './en.ts';

export const fr: typeof en = {
  outlook: {
    loading: 'Vérification du radar…',
    behind: 'Le radar affiché est antérieur à cette alerte',
    noRadar: 'Pas de radar récent',
  },
  area: { name: 'Toute la zone' },
  panel: {
    choosePlace: 'Choisir le lieu, actuellement {{name}}',
    showStrip: 'Afficher les deux heures',
    hideStrip: 'Masquer les deux heures',
    showCell: 'Voir cet orage',
    within: 'Pluie et orages à moins de {{km}} km',
    spell: '{{storm}} à moins de {{km}} km\u00A0: ',
  },
  cell: {
    close: 'Fermer',
    trend: {
      new: 'vient de se former',
      growing: 'se renforce',
      steady: 'stable',
      weakening: 's’affaiblit',
    },
    was: {
      new: 'venait de se former',
      growing: 'se renforçait',
      steady: 'était stable',
      weakening: 'faiblissait',
    },
    at: 'À {{time}}',
    latest: 'Au dernier radar, {{time}}',
    towns: 'Sur sa route (environ)',
    noPlaces: 'Enregistrez un lieu pour savoir quand un orage l’atteint',
    noTowns: 'Aucune commune couverte sur sa trajectoire',
    absent: 'Absent du radar à {{time}}',
    gone: 'Il s’est depuis dissipé ou a rejoint une autre cellule',
    noForecast: 'Pas de radar récent, donc pas d’heure d’arrivée',
  },
};
