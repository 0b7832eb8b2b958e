import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  summary: 'E-Mail, Sprache, deine Daten',
  version: 'Version {{version}}',
  sections: { general: 'Allgemein', data: 'Deine Daten', about: 'Über Radstand' },
  language: { title: 'Sprache', system: 'Gerätesprache', de: 'Deutsch', en: 'English' },
  email: {
    title: 'E-Mail ändern',
    newAddress: 'Neue E-Mail-Adresse',
    steps: {
      code: { title: 'Neue Adresse', detail: 'Bekommt einen Bestätigungscode' },
      notice: { title: 'Alte Adresse', detail: 'Wird über die Änderung informiert' },
      signOut: { title: 'Andere Geräte', detail: 'Werden abgemeldet' },
    },
    done: 'Deine E-Mail-Adresse wurde geändert.',
  },
  export: {
    title: 'Daten exportieren',
    headline: 'Eine ZIP-Datei mit etwa',
    size: '{{megabytes}} MB',
    vehicleCount: 'Fahrzeuge',
    diaryEntryCount: 'Einträge',
    researchCount: 'Analysen',
    photoCount: 'Fotos',
    description: 'Die Daten bekommst du als JSON, Fotos als JPEG.',
    otherData: 'Alle weiteren Daten',
    otherDataDetail: 'Wartung, Credits, Parkplätze und mehr',
    unsynced_one: '1 Änderung liegt bisher nur auf diesem Gerät und fehlt in der Datei.',
    unsynced_other:
      '{{count}} Änderungen liegen bisher nur auf diesem Gerät und fehlen in der Datei.',
    openSync: 'Status ansehen',
    fleet:
      'Von {{name}} enthält die Datei deine eigenen Einträge. Alles Weitere können Admins im Fuhrpark exportieren.',
    action: 'ZIP-Datei exportieren',
    pending: 'Lass Radstand geöffnet, bis die Datei fertig ist.',
  },
  deletion: {
    title: 'Konto löschen',
    headline: 'Das ist endgültig',
    description: 'Deine Daten werden von unseren Servern und diesem Gerät gelöscht.',
    vehicles_one: '1 Fahrzeug',
    vehicles_other: '{{count}} Fahrzeuge',
    vehiclesDetail: 'Mit Tagebuch, Wartung und Fotos',
    records: 'Alles Gespeicherte',
    recordsDetail: 'Analysen, Parkplätze und Checklisten',
    credits_one: '1 Credit',
    credits_other: '{{count}} Credits',
    creditsDetail: 'Nicht auf ein neues Konto übertragbar',
    exportFirst: 'Erst Daten exportieren',
    member: {
      title: 'Du verlässt {{name}}',
      message: 'Deine Fahrten, Kosten und Schadenmeldungen bleiben im Fuhrpark, ohne deinen Namen.',
    },
    owner: {
      title: '{{name}} wird mitgelöscht',
      message:
        'Der Fuhrpark gehört dir. Fahrzeuge, Fahrtenbücher, Fotos und Prüfungen verschwinden für alle Mitglieder. Exportiere, was du aufbewahren musst.',
      vehicleCount: 'Fahrzeuge',
      memberCount: 'Mitglieder',
      tripCount: 'Fahrten',
      costCount: 'Kosten',
      damageCount: 'Schäden',
      export: 'Fuhrpark exportieren',
    },
    subscription: {
      title: '{{plan}} läuft weiter',
      message: 'Ein Abo endet dadurch nicht. Du musst es {{store}} kündigen.',
      stores: { app_store: 'im App Store', google_play: 'bei Google Play' },
      cancel: 'Im Store kündigen',
    },
    dialog: {
      title: 'Konto wirklich löschen?',
      description: '{{email}} wird mit allen Daten unwiderruflich gelöscht.',
      ownerDescription: '{{email}} und der ganze Fuhrpark {{name}} werden unwiderruflich gelöscht.',
      confirm: 'Endgültig löschen',
    },
    done: 'Dein Konto wurde gelöscht.',
    deviceNotCleared:
      'Dein Konto wurde gelöscht. Deinstalliere die App, um die letzten Dateien zu entfernen.',
    sessionEnded:
      'Du warst schon abgemeldet. Falls dein Konto noch besteht, melde dich an und lösche es erneut.',
  },
};
