import type { Language } from '@storm-alert/domain';

interface PrivacyText {
  title: string;
  /** Each is a heading and its paragraphs. */
  sections: [string, ...string[]][];
  operator: string;
  unnamed: string;
  rights: string;
}

/** Every period here is one that `store/purge.ts` enforces. */
export const PRIVACY_TEXT: Readonly<Record<Language, PrivacyText>> = {
  en: {
    title: 'Privacy',
    sections: [
      [
        'What the server keeps',
        'Storm Alert has no account and shows no advertising. Its server keeps this, only to send the alerts that you ask for:',
        'Your app: a random identifier, your alert settings, language and time zone, the kind of phone, and its address for notifications.',
        'Your places: the name, spot and radius of each, until you delete it.',
        'Your position, only while Current position is on: the latest one, and any that an alert was about. Each is erased 2 hours after the phone reported it, or as soon as the server hears that you switched it off.',
        'Your alerts, for 7 days. Once a place is deleted or a position erased, its alerts lose the name, the spot, the forecast and the storm. They keep the level, the time, the radius and how they were sent. When a position expires, an alert keeps its storm until it is an hour old, so that it is not sent twice.',
      ],
      [
        'Who else sees something',
        'Apple or Google carries each notification, with the place’s name and the storm’s distance, but no coordinates. Mapbox supplies the base map, so it sees your network address and the area that you look at. The server counts requests by network address to limit abuse, and does not store the address.',
      ],
      [
        'Erasing everything',
        'In Settings, “Delete my data” erases all of the above from the server. Removing the app does not: the data then stays until a notification can no longer reach the phone and the app has been silent for 400 days. Erased data can remain in the operator’s backups, and as traces in the database’s files, until those are overwritten.',
      ],
    ],
    operator: 'Who runs this server',
    unnamed: 'The operator has not given a name or a contact.',
    rights:
      'You may ask the operator to see, correct or erase your data, and complain to your country’s data protection authority.',
  },
  it: {
    title: 'Privacy',
    sections: [
      [
        'Che cosa conserva il server',
        'Storm Alert non ha account e non mostra pubblicità. Il suo server conserva questi dati, solo per inviare gli avvisi che chiedi:',
        'La tua app: un identificativo casuale, le impostazioni degli avvisi, la lingua e il fuso orario, il tipo di telefono e il suo indirizzo per le notifiche.',
        'I tuoi luoghi: nome, punto e raggio di ciascuno, finché non lo elimini.',
        'La tua posizione, solo mentre Posizione attuale è attiva: l’ultima, e quelle a cui si riferiva un avviso. Ognuna è cancellata 2 ore dopo che il telefono l’ha comunicata, o appena il server sa che l’hai disattivata.',
        'I tuoi avvisi, per 7 giorni. Quando un luogo è eliminato o una posizione cancellata, i suoi avvisi perdono il nome, il punto, la previsione e il temporale. Restano il livello, l’ora, il raggio e il modo in cui sono stati inviati. Quando una posizione scade, un avviso conserva il suo temporale fino a un’ora dall’invio, per non essere ripetuto.',
      ],
      [
        'Chi altro vede qualcosa',
        'Apple o Google recapita ogni notifica, con il nome del luogo e la distanza del temporale, ma senza coordinate. Mapbox fornisce la mappa di base, quindi vede il tuo indirizzo di rete e la zona che guardi. Il server conta le richieste per indirizzo di rete per limitare gli abusi, e non salva l’indirizzo.',
      ],
      [
        'Cancellare tutto',
        'In Impostazioni, «Elimina i miei dati» cancella tutto questo dal server. Disinstallare l’app non basta: i dati restano finché una notifica non può più raggiungere il telefono e l’app tace da 400 giorni. I dati cancellati possono restare nei backup del gestore e, come tracce, nei file del database finché non vengono sovrascritti.',
      ],
    ],
    operator: 'Chi gestisce questo server',
    unnamed: 'Il gestore non ha indicato un nome né un contatto.',
    rights:
      'Puoi chiedere al gestore di vedere, correggere o cancellare i tuoi dati, e presentare reclamo all’autorità per la protezione dei dati del tuo paese.',
  },
  fr: {
    title: 'Confidentialité',
    sections: [
      [
        'Ce que le serveur conserve',
        'Storm Alert n’a pas de compte et n’affiche pas de publicité. Son serveur conserve ceci, uniquement pour envoyer les alertes que vous demandez :',
        'Votre application : un identifiant aléatoire, vos réglages d’alerte, la langue et le fuseau horaire, le type de téléphone et son adresse pour les notifications.',
        'Vos lieux : le nom, l’emplacement et le rayon de chacun, jusqu’à ce que vous le supprimiez.',
        'Votre position, seulement quand Position actuelle est activée : la dernière, et celles sur lesquelles portait une alerte. Chacune est effacée 2 heures après son envoi par le téléphone, ou dès que le serveur apprend que vous l’avez désactivée.',
        'Vos alertes, pendant 7 jours. Quand un lieu est supprimé ou une position effacée, ses alertes perdent le nom, l’emplacement, la prévision et l’orage. Elles gardent le niveau, l’heure, le rayon et la façon dont elles ont été envoyées. Quand une position expire, une alerte garde son orage jusqu’à une heure après son envoi, pour ne pas être répétée.',
      ],
      [
        'Qui d’autre voit quelque chose',
        'Apple ou Google achemine chaque notification, avec le nom du lieu et la distance de l’orage, mais sans coordonnées. Mapbox fournit le fond de carte, et voit donc votre adresse réseau et la zone que vous regardez. Le serveur compte les requêtes par adresse réseau pour limiter les abus, et n’enregistre pas l’adresse.',
      ],
      [
        'Tout effacer',
        'Dans Réglages, « Supprimer mes données » efface tout cela du serveur. Désinstaller l’application ne suffit pas : les données restent jusqu’à ce qu’une notification ne puisse plus atteindre le téléphone et que l’application soit muette depuis 400 jours. Les données effacées peuvent subsister dans les sauvegardes de l’exploitant et, à l’état de traces, dans les fichiers de la base jusqu’à leur écrasement.',
      ],
    ],
    operator: 'Qui exploite ce serveur',
    unnamed: 'L’exploitant n’a indiqué ni nom ni contact.',
    rights:
      'Vous pouvez demander à l’exploitant de consulter, corriger ou effacer vos données, et saisir l’autorité de protection des données de votre pays.',
  },
};
