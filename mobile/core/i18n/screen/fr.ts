import type { en } from './en.ts';

export const fr: typeof en = {
  map: 'Carte des orages',
  header: {
    updated: 'Mis à jour à {{time}}',
    late: 'Mis à jour à {{time}}, en retard',
    offline: 'Hors ligne – données de {{time}}',
    unreachable: 'Serveur injoignable – données de {{time}}',
    outdated: 'Pas de radar récent, donc pas de prévision',
    simulated: 'Orages simulés',
    replay: 'Rediffusion du {{date}}',
    waiting: 'Chargement du radar…',
    offlineEmpty: 'Hors ligne – connectez-vous pour charger le radar',
    unreachableEmpty: 'Serveur injoignable – nouvel essai en cours',
    empty: 'Pas encore de données radar – nouvel essai en cours',
  },
  tilesFailed:
    'Des images radar n’ont pas été chargées. Elles restent grises pendant le nouvel essai.',
  layers: {
    title: 'Calques',
    radar: 'Radar',
    temperatures: 'Températures',
    temperaturesHint: 'Zoomez pour les voir',
    close: 'Fermer le menu',
  },
  locate: {
    title: 'Me localiser',
    denied: 'La localisation n’est pas autorisée : la carte ne peut pas montrer où vous êtes.',
    unavailable: 'Votre position n’est pas disponible pour le moment.',
    outside: 'Vous êtes hors de la couverture radar.',
  },
  time: {
    slider: 'Heure',
    play: 'Lecture',
    pause: 'Pause',
    toNow: 'Actuel',
    toNowLabel: 'Revenir au moment actuel',
    observed: 'Observé',
    forecast: 'Prévision',
    loading: 'Chargement…',
    failed: 'Non chargé',
    noForecast: 'Pas de prévision',
    present: 'maintenant',
  },
};
