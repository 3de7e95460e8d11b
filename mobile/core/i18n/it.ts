import type { en } from './en.ts';

export const it: typeof en = {
  tabs: { map: 'Mappa', places: 'Luoghi', settings: 'Impostazioni' },
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    retry: 'Riprova',
    loading: 'Caricamento',
    km: '{{km}} km',
    openSettings: 'Apri le impostazioni',
    browserSettings: 'Puoi cambiarlo nelle impostazioni del browser per questo sito.',
  },
  onboarding: {
    step: 'Passo {{step}} di {{steps}}',
    next: 'Continua',
    skip: 'Non ora',
    language: {
      title: 'Prima che arrivi il temporale',
      body: 'Storm Alert segue i temporali sul Nord-Ovest e sulla Costa Azzurra. Scegli la tua lingua.',
    },
    notifications: {
      title: 'Un avviso in tempo',
      body: 'Consenti le notifiche e saprai quando un temporale forte si dirige verso uno dei tuoi luoghi, anche ad app chiusa.',
      inBrowser:
        'Consenti le notifiche e saprai quando un temporale forte si dirige verso uno dei tuoi luoghi, finché questa pagina resta aperta.',
    },
    whileUsing: {
      title: 'Avvisi dove ti trovi',
      body: 'Consenti la posizione mentre usi l’app per ricevere avvisi dove ti trovi. Viene inviata al nostro server, che la cancella dopo due ore o quando disattivi Posizione attuale.',
    },
    always: {
      title: 'Avvisi che ti seguono',
      body: 'Storm Alert invia la tua posizione al suo server per avvisarti dei temporali vicini, anche quando l’app è chiusa o non in uso. Per questo, consenti sempre la posizione. Altrimenti gli avvisi valgono per l’ultima posizione nota, al massimo per due ore.',
    },
  },
  places: {
    saved: 'Luoghi salvati',
    empty: 'Ancora nessun luogo – aggiungine uno per ricevere gli avvisi di temporale',
    add: 'Aggiungi luogo',
    full: 'Hai {{max}} luoghi, il massimo consentito. Eliminane uno per aggiungerne un altro.',
    edit: 'Modifica {{name}}',
    remove: 'Elimina {{name}}',
    alertsFor: 'Avvisi per {{name}}',
    alertsOff: 'Avvisi disattivati',
    near: 'A {{km}} km da {{town}}',
    unsaved: 'Un luogo che stavi compilando non è ancora salvato.',
    resume: 'Riprendi',
    confirmDelete: {
      title: 'Eliminare «{{name}}»?',
      body: 'Non riceverai più avvisi per questo luogo.',
      confirm: 'Elimina',
    },
  },
  sync: {
    synced: 'Sincronizzato',
    pending: 'In attesa',
    failed: 'Non inviato',
  },
  warnings: {
    notifications: 'Gli avvisi sono disattivati – attiva le notifiche',
    enable: 'Attiva',
    noToken:
      'Il telefono non è riuscito a registrarsi per le notifiche: nessun avviso può raggiungerlo.',
    offline:
      'Sei offline. Le modifiche restano qui e avranno effetto al ritorno della connessione.',
    syncSlow:
      'In attesa del server. Finché non risponde, gli avvisi non tengono conto delle ultime modifiche.',
    syncFailed:
      'Alcune modifiche non sono arrivate al server: gli avvisi non ne tengono ancora conto.',
    writeFailed:
      'Le ultime modifiche non sono state salvate sul telefono. Libera un po’ di spazio.',
    noServer:
      'Questa build non ha l’indirizzo del server. Imposta EXPO_PUBLIC_SERVER_URL e ricompilala.',
  },
  position: {
    name: 'Posizione attuale',
    off: 'Attivala per ricevere avvisi dove ti trovi',
    radius: 'Raggio attorno alla tua posizione',
    denied: 'L’accesso alla posizione è disattivato: gli avvisi non possono seguirti.',
    unasked: 'L’accesso alla posizione è scaduto: gli avvisi non possono seguirti.',
    allow: 'Consenti la posizione',
    unknown: 'Posizione sconosciuta',
    unknownHint: 'Nessun avviso per la tua posizione finché non viene ritrovata.',
    outsideHint: 'Nessun avviso per la tua posizione finché non rientri nell’area.',
    lastKnown: 'Ad app chiusa, gli avvisi seguono l’ultima posizione nota.',
    allowAlways: 'Consenti sempre',
    service: {
      title: 'Gli avvisi di temporale ti seguono',
      body: 'Per interrompere, disattiva Posizione attuale in Luoghi.',
    },
  },
  form: {
    editTitle: 'Modifica luogo',
    location: 'Posizione',
    search: 'Cerca un comune',
    clearSearch: 'Cancella la ricerca',
    noTown: 'Nessun comune con questo nome nel nostro elenco. Tocca la mappa.',
    unchosen: 'Scegli un comune dall’elenco, oppure cancella la ricerca.',
    covered: 'Copertura radar: {{area}}',
    pickHint: 'Cerca, oppure tocca la mappa',
    name: 'Nome',
    nameError: 'Inserisci un nome da 1 a {{max}} caratteri',
    radius: 'Raggio di avviso',
    alerts: 'Avvisi per questo luogo',
    save: 'Salva',
    gone: 'Questo luogo è stato eliminato.',
    pointError: {
      missing: 'Scegli un punto: cerca, oppure tocca la mappa',
      outside: 'Fuori dalla copertura radar',
    },
    discard: {
      title: 'Scartare le modifiche?',
      body: 'Non sono state salvate.',
      confirm: 'Scarta',
    },
  },
  delivery: {
    title: 'Modalità di avviso',
    channel: 'Avvisi di temporale: {{mode}}',
    quietChannel: 'Aggiornamenti silenziosi sui temporali',
    silent: { name: 'Solo messaggio', hint: 'Una notifica, senza suono' },
    vibrate: { name: 'Vibrazione', hint: 'Una notifica e una vibrazione' },
    sound: { name: 'Suono', hint: 'Una notifica e il suono di avviso' },
    voice: { name: 'Voce', hint: 'Il suono di avviso, poi la lettura nell’app' },
  },
  settings: {
    language: 'Lingua',
    intensity: {
      title: 'Intensità minima',
      level2: { name: 'Moderata', hint: 'Anche i rovesci intensi: più avvisi' },
      level3: { name: 'Forte', hint: 'Temporali forti e molto forti' },
      level4: { name: 'Molto forte', hint: 'Solo i temporali più violenti' },
    },
    night: {
      title: 'Di notte',
      name: 'Modalità notte',
      hint: 'Trattiene gli avvisi moderati e forti. Quelli molto forti arrivano sempre, con il suono.',
      start: 'Inizia alle',
      end: 'Finisce alle',
      empty: 'Inizio e fine coincidono, quindi nessun avviso viene trattenuto.',
    },
    permissions: {
      title: 'Autorizzazioni',
      notifications: 'Notifiche',
      location: 'Posizione',
      system: 'Impostazioni di sistema',
      granted: 'Consentite',
      always: 'Sempre',
      whileUsing: 'Mentre usi l’app',
      denied: 'Accesso negato',
      unasked: 'Da consentire',
    },
    information: 'Informazioni',
    coverage: {
      title: 'Area coperta',
      body: 'Piemonte e Liguria; le province di Como, Cremona, Lecco, Lodi, Milano, Monza, Pavia, Varese e Piacenza; Alpi Marittime, Var e Monaco.',
    },
  },
  about: {
    title: 'Informazioni sui dati',
    limits: 'Ciò che l’app non può sapere',
    lightning: {
      name: 'Radar, non fulmini',
      hint: 'Il radar vede pioggia e grandine. I fulmini possono cadere anche lontano: se senti un tuono, mettiti al riparo.',
    },
    official: {
      name: 'Non è un’allerta ufficiale',
      hint: 'Gli avvisi sono automatici. Segui sempre la protezione civile e i servizi meteorologici.',
    },
    forecast: {
      name: 'Solo i temporali già formati',
      hint: 'La previsione sposta di un’ora i temporali in corso. Uno che non si è ancora formato non si può prevedere.',
    },
    mute: {
      name: 'L’ultima parola è del telefono',
      hint: 'Il silenzioso, Non disturbare o la mancanza di rete possono comunque zittire un avviso.',
    },
    sources: 'Fonti',
    noSources: 'Le fonti radar compaiono dopo il primo collegamento al server.',
    simulated: 'Questo server mostra temporali simulati, non il tempo reale.',
    replayed: 'Questo server riproduce radar registrati, non il tempo di oggi.',
    geography: 'Mappe e comuni',
  },
  testAlert: {
    name: 'Invia un avviso di prova',
    hint: 'Segue lo stesso percorso di uno vero',
    sending: 'Invio in corso…',
    delivered:
      'Accettato dal servizio di notifiche del telefono. Se non è comparso nulla, controlla le impostazioni di sistema.',
    blocked: 'È stato inviato, ma le notifiche dell’app erano disattivate.',
    recorded:
      'Non inviato: questo server non è configurato per raggiungere il tuo telefono, nemmeno con gli avvisi veri.',
    browser:
      'Non inviato: un browser non riceve notifiche push. Mostra gli avvisi veri solo con questa pagina aperta.',
    failed:
      'Non inviato: il servizio di notifiche l’ha rifiutato o non ha risposto. Riprova più tardi.',
    dead_token:
      'Non inviato: il servizio di notifiche non riconosce più questo telefono. Riavvia l’app e riprova.',
    no_token: 'Non inviato: questo telefono non è registrato per le notifiche.',
    limited: 'Non inviato: troppe prove. Riprova tra dieci minuti.',
    unreached: 'Il server non ha confermato la prova. Controlla la connessione e riprova.',
  },
  hibernation: {
    title: 'Avvisi attivi tutto l’anno',
    body: 'Android blocca gli avvisi di un’app che non viene aperta per qualche mese. Nelle impostazioni dell’app, disattiva l’opzione che la sospende o la gestisce se inutilizzata.',
  },
  data: {
    title: 'I tuoi dati',
    kept: {
      name: 'Nessun account',
      hint: 'Il server conserva luoghi e impostazioni sotto un codice casuale, e gli avvisi per 7 giorni. Una posizione viene cancellata, anche dagli avvisi, due ore dopo l’invio o quando disattivi Posizione attuale. Eliminare un luogo ne cancella nome e coordinate.',
    },
    page: 'Informativa sulla privacy',
    pageFailed: 'Impossibile aprire la pagina.',
    erase: {
      name: 'Elimina i miei dati',
      hint: 'Dal server e da questo telefono',
      title: 'Eliminare tutti i tuoi dati?',
      body: 'Luoghi, posizione, impostazioni e avvisi saranno cancellati e non riceverai più avvisi. L’operazione non si può annullare.',
      confirm: 'Elimina tutto',
      done: 'I tuoi dati sono stati eliminati.',
      failed:
        'Il server non ha confermato, quindi i tuoi dati restano. Controlla la connessione e riprova.',
    },
  },
  storage: {
    title: 'Impossibile leggere i tuoi luoghi',
    body: 'I dati sul telefono sono danneggiati o provengono da una versione più recente dell’app. Non sono stati modificati. Riprova o aggiorna l’app.',
    stillUnreadable: 'I dati sono ancora illeggibili.',
    reset: 'Ricomincia',
    confirmTitle: 'Ricominciare senza luoghi?',
    confirmBody:
      'Dovrai aggiungere di nuovo i tuoi luoghi. Una copia dei vecchi dati resta sul telefono.',
    resetFailed: 'Non è stato possibile copiare i vecchi dati, quindi nulla è cambiato.',
  },
};
