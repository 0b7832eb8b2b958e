import type { fleet as english } from '../en/fleet';

export const fleet: typeof english = {
  title: 'Fuhrpark',
  personal: 'Privat',
  teaser: 'Firmenwagen, Fahrer und Fahrtenbuch',
  roles: { admin: 'Admin', driver: 'Fahrer', owner: 'Inhaber' },
  roleHints: {
    admin: 'Sieht und verwaltet den ganzen Fuhrpark.',
    driver: 'Sieht zugewiesene Fahrzeuge und die eigenen Fahrten und Kosten.',
  },
  formerDriver: 'Ehemaliger Fahrer',
  colleague: 'Jemand aus dem Team',
  vehicles: 'Fahrzeuge',
  vehicleCount_one: '1 Fahrzeug',
  vehicleCount_other: '{{count}} Fahrzeuge',
  addCost: 'Kosten eintragen',
  showPlans: 'Tarife ansehen',
  offline:
    'Du bist offline. Fahrten, Kosten und Schäden trägst du wie gewohnt ein; zum Verwalten brauchst du eine Verbindung.',
  incompleteSync: {
    pending: 'Der Fuhrpark wird geladen. Listen und Summen sind noch unvollständig.',
    failed:
      'Der Fuhrpark ist nicht vollständig geladen. Der Rest folgt, sobald Radstand erreichbar ist.',
  },
  offer: {
    title: 'Alle Firmenwagen an\u00a0einem\u00a0Ort',
    description: 'Der Fuhrpark gehört zu den Business-Tarifen. Deine Fahrer sind kostenlos dabei.',
    drivers: 'Mitarbeitende einladen, Fahrzeuge zuweisen',
    trips: 'Mit Korrekturen, Summen und PDF',
    damages: 'Vor Ort gemeldet, mit Fotos',
    costsTitle: 'Kosten und Export',
    costs: 'Nach Fahrzeug und Monat, auch als CSV',
    audits: 'Und das Web-Dashboard, mit Business Pro',
    driverHint:
      'Du fährst einen Firmenwagen? Lass dich mit {{email}} einladen. Du brauchst kein Abo.',
  },
  setup: {
    title: 'Richte deinen Fuhrpark ein',
    description: 'Gib ihm einen Namen. Danach fügst du Fahrzeuge hinzu und lädst Fahrer ein.',
    name: 'Firmenname',
    action: 'Fuhrpark anlegen',
  },
  home: {
    thisMonth: 'Dieser Monat',
    openCount: '{{count}} offen',
    dueCount: '{{count}} fällig',
    invitedCount: '{{count}} offen',
    yourVehicles: 'Deine Fahrzeuge',
    admins: 'Deine Ansprechpartner',
    privacy: 'Admins sehen nie deine privaten Fahrzeuge, Checks oder deinen Parkplatz.',
    adminLink: 'Fahrer, Fahrten, Kosten',
    driverLink: 'Fahrten und Schäden',
  },
  noVehicles: {
    admin: {
      title: 'Noch keine Firmenwagen',
      description:
        'Füge einen hinzu oder wähle im Menü eines privaten Fahrzeugs „In den Fuhrpark verschieben“.',
    },
    driver: {
      title: 'Kein Fahrzeug zugewiesen',
      description: 'Sobald dir ein Admin ein Fahrzeug zuweist, erscheint es hier.',
    },
  },
  lapsed: {
    title: 'Das Business-Abo ist abgelaufen',
    admin:
      'Du kannst weiter alles lesen und exportieren. Neue Einträge bleiben auf diesem Gerät, bis das Abo wieder läuft.',
    driver:
      'Du kannst weiter alles lesen. Neue Einträge bleiben auf diesem Gerät, bis das Abo wieder läuft.',
    renew: 'Abo erneuern',
  },
  late: {
    badge: 'Nachgereicht',
    message: 'Eingegangen, nachdem die Zuweisung am {{date}} geendet hat.',
  },
  invitation: {
    title: '{{name}} lädt dich ein',
    driver:
      'Tritt dem Fuhrpark als Fahrer bei. Du brauchst kein Abo, und deine privaten Fahrzeuge bleiben privat.',
    admin:
      'Tritt dem Fuhrpark als Admin bei. Du brauchst kein Abo, und deine privaten Fahrzeuge bleiben privat.',
    accept: 'Beitreten',
    decline: 'Ablehnen',
  },
  members: {
    title: 'Fahrer',
    invite: 'Fahrer einladen',
    inviteHint: 'Wer sich mit dieser Adresse anmeldet, findet die Einladung in der Garage.',
    email: 'E-Mail',
    name: 'Name',
    nameHint: 'Steht im Fahrtenbuch und in Berichten.',
    role: 'Rolle',
    send: 'Einladung senden',
    sent: 'Einladung gesendet',
    invited: 'Eingeladen',
    invitedOn: 'Eingeladen am {{date}}, noch nicht angenommen.',
    resend: 'Erneut senden',
    rename: 'Namen ändern',
    noVehicle: 'Kein Fahrzeug zugewiesen',
    noVehicleHints: {
      admin: 'Admins können jedes Fahrzeug auch ohne Zuweisung nutzen.',
      driver: 'Erst mit einem Fahrzeug lassen sich Fahrten, Kosten und Schäden eintragen.',
    },
    allVehicles: 'Zugriff auf alle Fahrzeuge',
    noDriver: 'Niemand zugewiesen',
    assignVehicles: 'Fahrzeuge zuweisen',
    assignDrivers: 'Fahrer zuweisen',
  },
  confirmations: {
    withdraw: {
      action: 'Einladung zurückziehen',
      title: 'Einladung zurückziehen?',
      description: '{{name}} kann dem Fuhrpark dann nicht mehr beitreten.',
      confirm: 'Zurückziehen',
    },
    remove: {
      action: 'Aus dem Fuhrpark entfernen',
      title: '{{name}} entfernen?',
      description:
        'Die Firmenwagen verschwinden von den Geräten dieser Person. Ihre Fahrten, Kosten und Schadenmeldungen bleiben bei dir.',
      confirm: 'Entfernen',
    },
    promote: {
      action: 'Zum Admin machen',
      title: '{{name}} zum Admin machen?',
      description:
        'Admins sehen alle Fahrzeuge, Fahrten und Kosten des Fuhrparks und können Personen einladen und entfernen.',
      confirm: 'Rolle ändern',
    },
    demote: {
      action: 'Zum Fahrer machen',
      title: '{{name}} zum Fahrer machen?',
      description: 'Fahrer sehen nur zugewiesene Fahrzeuge und die eigenen Fahrten und Kosten.',
      confirm: 'Rolle ändern',
    },
    leave: {
      action: 'Fuhrpark verlassen',
      title: '{{name}} verlassen?',
      description:
        'Die Firmenwagen verschwinden von deinen Geräten. Deine Fahrten, Kosten und Schadenmeldungen bleiben im Fuhrpark.',
      confirm: 'Verlassen',
    },
    delete: {
      action: 'Fuhrpark löschen',
      title: '{{name}} löschen?',
      description:
        'Alle Fahrzeuge, Fahrtenbücher, Kosten, Schäden und Prüfungen werden für alle endgültig gelöscht. Exportiere vorher, was du aufbewahren musst.',
      confirm: 'Endgültig löschen',
      export: 'Daten exportieren',
    },
    move: {
      action: 'In den Fuhrpark verschieben',
      title: 'Fahrzeug zu {{name}} verschieben?',
      description:
        'Es gehört dann mit allen Einträgen, Wartungen und Fotos dem Fuhrpark, und alle Admins sehen es. Das lässt sich nicht rückgängig machen.',
      confirm: 'Verschieben',
    },
  },
  rename: 'Fuhrpark umbenennen',
  addToFleet: 'Firmenwagen',
  addToFleetHint: 'Gehört zu {{name}}. Zum Speichern brauchst du eine Verbindung.',
  exportPdf: 'PDF exportieren',
};
