import type { en } from './en.ts';

export const fr: typeof en = {
  tabs: { map: 'Carte', places: 'Lieux', settings: 'Réglages' },
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    retry: 'Réessayer',
    loading: 'Chargement',
    km: '{{km}} km',
    openSettings: 'Ouvrir les réglages',
    browserSettings: 'Modifiez ce choix dans les réglages du navigateur pour ce site.',
  },
  onboarding: {
    step: 'Étape {{step}} sur {{steps}}',
    next: 'Continuer',
    skip: 'Plus tard',
    language: {
      title: 'Avant que l’orage arrive',
      body: 'Storm Alert suit les orages sur le nord-ouest de l’Italie et la Côte d’Azur. Choisissez votre langue.',
    },
    notifications: {
      title: 'Une alerte à temps',
      body: 'Autorisez les notifications pour savoir quand un orage fort se dirige vers l’un de vos lieux, même si l’app est fermée.',
      inBrowser:
        'Autorisez les notifications pour savoir quand un orage fort se dirige vers l’un de vos lieux, tant que cette page reste ouverte.',
    },
    hibernation: {
      title: 'Des alertes toute l’année',
      body: 'Android coupe les alertes d’une app qui n’est pas ouverte pendant quelques mois. Dans les réglages de l’app, désactivez l’option qui la met en pause ou la gère si elle est inutilisée.',
    },
    whileUsing: {
      title: 'Des alertes là où vous êtes',
      body: 'Autorisez la localisation quand l’app est active pour être alerté là où vous êtes. Votre position est envoyée à notre serveur, qui l’efface après deux heures, ou quand vous désactivez Position actuelle.',
    },
    always: {
      title: 'Des alertes qui vous suivent',
      body: 'Storm Alert envoie votre position à son serveur pour vous prévenir des orages proches, même quand l’app est fermée ou inutilisée. Pour cela, autorisez toujours la localisation. Sinon, les alertes suivent votre dernière position connue, deux heures au plus.',
    },
  },
  places: {
    saved: 'Lieux enregistrés',
    empty: 'Aucun lieu pour l’instant – ajoutez-en un pour recevoir les alertes d’orage',
    add: 'Ajouter un lieu',
    full: 'Vous avez {{max}} lieux, c’est le maximum. Supprimez-en un pour en ajouter un autre.',
    edit: 'Modifier {{name}}',
    remove: 'Supprimer {{name}}',
    alertsFor: 'Alertes pour {{name}}',
    alertsOff: 'Alertes désactivées',
    near: '{{town}}, à {{km}} km',
    unsaved: 'Un lieu que vous aviez commencé n’est pas encore enregistré.',
    resume: 'Reprendre',
    confirmDelete: {
      title: 'Supprimer «\u00A0{{name}}\u00A0»\u00A0?',
      body: 'Vous ne recevrez plus d’alerte pour ce lieu.',
      confirm: 'Supprimer',
    },
  },
  sync: {
    synced: 'Synchronisé',
    pending: 'En attente',
    failed: 'Non envoyé',
  },
  warnings: {
    notifications: 'Les alertes sont désactivées – activez les notifications',
    enable: 'Activer',
    noToken:
      'Ce téléphone n’a pas pu s’inscrire aux notifications\u00A0: aucune alerte ne peut lui parvenir.',
    offline:
      'Vous êtes hors ligne. Vos modifications sont gardées ici et prendront effet à la reconnexion.',
    serverDown: 'Serveur injoignable',
    alertsAtRisk: 'Tant qu’il ne répond pas, les alertes peuvent ne pas arriver.',
    unsent:
      'Des modifications ne sont pas parvenues au serveur\u00A0: les alertes n’en tiennent pas encore compte.',
    writeFailed:
      'Vos dernières modifications n’ont pas pu être enregistrées sur ce téléphone. Libérez de l’espace.',
    noServer:
      'Cette version n’a pas d’adresse de serveur. Définissez EXPO_PUBLIC_SERVER_URL et recompilez-la.',
  },
  position: {
    name: 'Position actuelle',
    off: 'Activez-la pour des alertes là où vous êtes',
    radius: 'Rayon autour de votre position',
    denied: 'La localisation est désactivée\u00A0: les alertes ne peuvent pas vous suivre.',
    unasked:
      'L’autorisation de localisation a expiré\u00A0: les alertes ne peuvent pas vous suivre.',
    allow: 'Autoriser la localisation',
    unknown: 'Position inconnue',
    unknownHint: 'Aucune alerte pour votre position tant qu’elle n’est pas retrouvée.',
    outsideHint: 'Aucune alerte pour votre position avant votre retour dans la zone.',
    asOf: 'Pour votre position de {{time}}',
    lastKnown: 'Quand l’app est fermée, les alertes suivent votre dernière position connue.',
    allowAlways: 'Toujours autoriser',
    service: {
      title: 'Les alertes d’orage vous suivent',
      body: 'Pour arrêter, désactivez Position actuelle dans Lieux.',
    },
  },
  form: {
    editTitle: 'Modifier le lieu',
    location: 'Emplacement',
    search: 'Rechercher une commune',
    clearSearch: 'Effacer la recherche',
    noTown:
      'Absent de notre liste des communes couvertes par le radar. Si ce lieu est dans la zone, touchez-le sur la carte.',
    unchosen: 'Choisissez une commune dans la liste, ou effacez la recherche.',
    covered: 'Couverture radar\u00A0: {{area}}',
    pickHint: 'Recherchez, ou touchez la carte',
    name: 'Nom',
    nameError: 'Saisissez un nom de 1 à {{max}} caractères',
    radius: 'Rayon d’alerte',
    alerts: 'Alertes pour ce lieu',
    save: 'Enregistrer',
    gone: 'Ce lieu a été supprimé.',
    pointError: {
      missing: 'Choisissez un point\u00A0: recherchez, ou touchez la carte',
      outside: 'Hors de la couverture radar',
    },
    discard: {
      title: 'Abandonner les modifications\u00A0?',
      body: 'Elles n’ont pas été enregistrées.',
      confirm: 'Abandonner',
    },
  },
  delivery: {
    title: 'Mode d’alerte',
    channel: 'Alertes d’orage\u00A0: {{mode}}',
    quietChannel: 'Suivi discret des orages',
    silent: { name: 'Affichage seul', hint: 'Une bannière, sans son' },
    vibrate: { name: 'Vibration', hint: 'Une bannière et une vibration' },
    sound: { name: 'Son', hint: 'Une bannière et le son d’alerte' },
    voice: { name: 'Voix', hint: 'Le son d’alerte, puis la lecture dans l’app' },
  },
  settings: {
    language: 'Langue',
    intensity: {
      title: 'Intensité minimale',
      level2: { name: 'Modérée', hint: 'Aussi les fortes averses\u00A0: plus d’alertes' },
      level3: { name: 'Forte', hint: 'Les orages forts et très forts' },
      level4: { name: 'Très forte', hint: 'Seulement les orages les plus violents' },
    },
    night: {
      title: 'La nuit',
      name: 'Mode nuit',
      hint: 'Retient les alertes modérées et fortes. Les très fortes arrivent toujours, avec le son.',
      start: 'Début',
      end: 'Fin',
      empty: 'Le début et la fin sont identiques\u00A0: aucune alerte n’est retenue.',
    },
    permissions: {
      title: 'Autorisations',
      notifications: 'Notifications',
      location: 'Localisation',
      system: 'Réglages du système',
      granted: 'Autorisées',
      always: 'Toujours',
      whileUsing: 'Si l’app est active',
      denied: 'Accès refusé',
      unasked: 'À autoriser',
    },
    information: 'Informations',
    coverage: {
      title: 'Zone couverte',
      body: 'Piémont et Ligurie\u00A0; les provinces de Côme, Crémone, Lecco, Lodi, Milan, Monza, Pavie, Varèse et Plaisance\u00A0; les Alpes-Maritimes, le Var et Monaco.',
    },
  },
  about: {
    title: 'À propos des données',
    limits: 'Ce que l’app ne peut pas savoir',
    lightning: {
      name: 'Le radar, pas la foudre',
      hint: 'Le radar voit la pluie et la grêle. La foudre peut frapper bien plus loin\u00A0: si vous entendez le tonnerre, abritez-vous.',
    },
    official: {
      name: 'Pas une vigilance officielle',
      hint: 'Les alertes sont automatiques. Suivez toujours la sécurité civile et les services météorologiques.',
    },
    forecast: {
      name: 'Seulement les orages déjà formés',
      hint: 'La prévision déplace sur une heure les orages en cours. Un orage qui n’est pas encore né ne peut pas être prévu.',
    },
    mute: {
      name: 'Votre téléphone a le dernier mot',
      hint: 'Le mode silencieux, Ne pas déranger ou l’absence de réseau peuvent toujours faire taire une alerte.',
    },
    sources: 'Sources',
    noSources: 'Les sources radar s’affichent après la première connexion au serveur.',
    simulated: 'Ce serveur montre des orages simulés, pas la météo réelle.',
    replayed: 'Ce serveur rejoue des images radar enregistrées, pas la météo du jour.',
    geography: 'Cartes et communes',
  },
  testAlert: {
    name: 'Envoyer une alerte de test',
    hint: 'Elle suit le même chemin qu’une vraie',
    sending: 'Envoi en cours…',
    delivered:
      'Acceptée par le service de notifications du téléphone. Si rien n’est apparu, vérifiez les réglages du système.',
    blocked: 'Elle est partie, mais les notifications de l’app étaient désactivées.',
    recorded:
      'Non envoyée\u00A0: ce serveur n’est pas configuré pour joindre votre téléphone, même pour de vraies alertes.',
    browser:
      'Non envoyée\u00A0: un navigateur ne reçoit pas de push. Il n’affiche les vraies alertes que si cette page est ouverte.',
    failed:
      'Non envoyée\u00A0: le service de notifications l’a refusée ou n’a pas répondu. Réessayez plus tard.',
    dead_token:
      'Non envoyée\u00A0: le service de notifications ne connaît plus ce téléphone. Relancez l’app et réessayez.',
    no_token: 'Non envoyée\u00A0: ce téléphone n’est pas inscrit aux notifications.',
    limited: 'Non envoyée\u00A0: trop de tentatives. Réessayez dans dix minutes.',
    serverFault: 'Le serveur est en panne\u00A0: les vraies alertes peuvent aussi manquer.',
    unreached: 'Le serveur n’a pas confirmé le test. Vérifiez votre connexion et réessayez.',
  },
  data: {
    title: 'Vos données',
    kept: {
      name: 'Aucun compte',
      hint: 'Le serveur garde vos lieux et réglages sous un identifiant aléatoire, et vos alertes pendant 7 jours. Une position est effacée, des alertes aussi, deux heures après son envoi ou quand vous désactivez Position actuelle. Supprimer un lieu efface son nom et ses coordonnées.',
    },
    page: 'Politique de confidentialité',
    pageFailed: 'Impossible d’ouvrir la page.',
    erase: {
      name: 'Supprimer mes données',
      hint: 'Du serveur et de ce téléphone',
      title: 'Supprimer toutes vos données\u00A0?',
      body: 'Vos lieux, votre position, vos réglages et vos alertes seront effacés, et vous ne recevrez plus d’alerte. C’est définitif.',
      confirm: 'Tout supprimer',
      done: 'Vos données ont été supprimées.',
      waiting:
        'Vos données ne sont plus sur ce téléphone. Gardez l’app jusqu’à ce que le serveur confirme avoir effacé sa copie.',
    },
  },
  storage: {
    title: 'Impossible de lire vos lieux',
    body: 'Les données de ce téléphone sont endommagées ou viennent d’une version plus récente de l’app. Elles n’ont pas été modifiées. Réessayez, ou mettez l’app à jour.',
    stillUnreadable: 'Les données sont toujours illisibles.',
    reset: 'Recommencer',
    confirmTitle: 'Recommencer sans aucun lieu\u00A0?',
    confirmBody:
      'Vous devrez ajouter vos lieux de nouveau. Une copie des anciennes données reste sur le téléphone.',
    resetFailed: 'Les anciennes données n’ont pas pu être copiées\u00A0: rien n’a été modifié.',
  },
  fault: {
    title: 'Cet écran ne fonctionne plus',
    body: 'Vos lieux et vos réglages sont conservés, et les alertes ne dépendent pas de cet écran.',
  },
  alert: {
    title: 'Alerte d’orage',
    history: 'Historique des alertes',
    none: 'Aucune alerte pour l’instant. Elles apparaîtront ici, avec celles que le mode nuit retient.',
    expired: 'Cette alerte a expiré',
    asIssued: 'Au moment de l’alerte',
    open: 'Ouvrir',
    liveMap: 'Voir le radar actuel',
    missing: 'Le serveur n’a plus cette alerte.',
    noMap: 'La carte de cette alerte n’a pas pu être chargée.',
    oldHistory: 'Le serveur est injoignable\u00A0: des alertes récentes peuvent manquer.',
    expiredMark: 'Expirée',
    now: 'En ce moment',
    outcome: 'Notification',
    count: '{{count}} alertes',
    erasedPlace: 'Un lieu supprimé',
    erased: 'L’emplacement de cette alerte a été effacé\u00A0: elle n’a donc pas de carte.',
    limits:
      'Ces données viennent du radar de pluie, qui ne détecte pas la foudre. Ce n’est pas une vigilance officielle.',
    fate: {
      waiting: 'Envoi en cours',
      delivered: 'Envoyée',
      quiet: 'Envoyée en silence',
      recorded: 'Consignée, non envoyée',
      failed: 'Échec de l’envoi',
      dead_token: 'Non remise\u00A0: l’inscription du téléphone avait expiré',
      no_token: 'Non envoyée\u00A0: les notifications n’étaient pas activées',
      suppressed: 'Retenue par le mode nuit',
      withdrawn: 'Non envoyée\u00A0: les alertes ont été désactivées',
      too_late: 'Non envoyée à temps',
    },
  },
};
