import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  tagline: 'Fahrzeuge, Fahrer und Kosten.\nDein ganzer Fuhrpark auf einen Blick.',
  language: 'Sprache',
  legal: {
    title: 'Impressum und Datenschutz',
    browserStorage:
      'Dieser Browser speichert nur deine Anmeldung und deine Sprache. Die vollständige Datenschutzerklärung mit deinen Rechten steht in der Radstand-App.',
  },
  signIn: {
    title: 'Beim Fuhrpark anmelden',
    description:
      'Nimm dieselbe Adresse wie in der Radstand-App. Wir mailen dir einen 6-stelligen Code.',
  },
  gate: {
    noFleet: {
      title: 'Dieses Konto hat keinen Fuhrpark',
      description:
        'Das Dashboard ist für Fuhrpark-Admins mit Business Pro. Richte deinen Fuhrpark in der Radstand-App unter Konto ein oder nimm deine Einladung in der Garage an.',
    },
    role: {
      title: 'Das Dashboard ist für Admins',
      description:
        'Als Fahrer findest du deine Fahrzeuge, Fahrten und Schäden in der Radstand-App.',
    },
    plan: {
      title: 'Das Dashboard gibt es mit Business Pro',
      description:
        'Der Inhaber des Fuhrparks kann den Tarif in der Radstand-App unter Konto wechseln. In der App kannst du den Fuhrpark mit jedem Tarif ansehen und exportieren.',
    },
    checkAgain: 'Erneut prüfen',
  },
  table: {
    vehicle: 'Fahrzeug',
    status: 'Status',
    action: 'Aktion',
    range: '{{first}}–{{last}} von {{total}}',
    previousPage: 'Vorherige Seite',
    nextPage: 'Nächste Seite',
    noMatch: 'Nichts gefunden',
    noMatchHint: 'Prüfe die Schreibweise oder suche nach einem einzelnen Wort.',
    clearSearch: 'Suche löschen',
  },
  picker: {
    all: 'Alle',
    none: 'Keine',
    selected: '{{count}} ausgewählt',
    searchForMore: 'Weitere findest du über die Suche.',
  },
  overview: {
    title: 'Übersicht',
    description: 'Was dein Fuhrpark kostet und was als Nächstes ansteht.',
    memberCount_one: '1 Mitglied',
    memberCount_other: '{{count}} Mitglieder',
    openDamages: 'Offene Schäden',
    distanceByPurpose: 'Strecke nach Fahrtart',
    dueDates: 'Termine',
    dueBy: 'Bis {{date}}',
    nothingDue: 'Nichts ist fällig',
    nothingDueHint: 'Anstehende Termine für HU, Versicherung, Wartung und Prüfungen stehen hier.',
  },
  recalls: {
    title: 'Offene Rückrufe',
    column: 'Rückrufe',
    none: 'Keine bekannt',
    doNotDrive: 'Nicht fahren',
    unchecked: 'Noch nicht geprüft',
    uncheckedCount_one: '1 Fahrzeug noch nicht geprüft',
    uncheckedCount_other: '{{count}} Fahrzeuge noch nicht geprüft',
    checkedDaily: 'Täglich je Modell geprüft',
    appHint: 'In der App siehst du die Details und hakst Reparaturen ab.',
  },
  vehicles: {
    title: 'Fahrzeuge',
    description: 'Öffne ein Fahrzeug, um Rückrufe zu sehen oder Fahrer zuzuweisen.',
    search: 'Kennzeichen, Modell oder Fahrer',
    mileage: 'km-Stand',
    sold: 'Verkauft',
    emptyHint: 'Füge deine Firmenwagen in der Radstand-App hinzu. Sie erscheinen sofort hier.',
  },
  drivers: {
    title: 'Fahrer',
    description: 'Alle in deinem Fuhrpark und deine offenen Einladungen.',
    search: 'Name, E-Mail oder Fahrzeug',
    active: 'Aktiv',
    edit: 'Mitglied bearbeiten',
  },
  trips: {
    title: 'Fahrten',
    description: 'Die Fahrtenbücher aller Fahrzeuge.',
    search: 'Ziel, Fahrer oder Fahrzeug',
    flags: 'Hinweise',
    empty: 'Keine Fahrten in diesem Zeitraum',
    emptyHint: 'Fahrten erscheinen hier, sobald sie in der App eingetragen sind.',
  },
  costs: {
    title: 'Kosten',
    description: 'Alle Kosten deiner Fahrzeuge.',
    overTime: 'Kostenverlauf',
    withoutPurchases: 'Ohne Fahrzeugkäufe',
    rate: 'Kilometerkosten',
    allCategories: 'Alle Kategorien',
  },
  damages: {
    title: 'Schäden',
    description: 'Was Fahrer gemeldet haben, mit Fotos und Reparaturkosten.',
    search: 'Beschreibung, Fahrer oder Fahrzeug',
    emptyHint: 'Schäden, die Fahrer in der App melden, erscheinen hier.',
    photo: 'Foto des Schadens',
    photoUnavailable: 'Foto noch nicht verfügbar',
  },
  audits: {
    title: 'Prüfungen',
    description: 'Wiederkehrende Prüfungen je Fahrzeug und ihre Ergebnisse.',
    search: 'Titel oder Fahrzeug',
    chooseTemplate: 'Vorlage wählen',
    result: 'Ergebnis',
    lastResult: 'Letztes Ergebnis',
    noResults: 'Noch keine Ergebnisse',
    noResultsHint: 'Schließe eine Prüfung ab, dann steht ihr Ergebnis hier.',
  },
  exports: {
    title: 'Export',
    description: 'Dein Fuhrpark als CSV-Dateien, für Excel und die Buchhaltung.',
    download: 'Herunterladen',
  },
};
