import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisierung',
  syncNow: 'Jetzt synchronisieren',
  lastSynced: 'Zuletzt am {{time}}',
  neverSynced: 'Auf diesem Gerät noch nicht synchronisiert',
  status: {
    attention: 'Bitte prüfen',
    offline: 'Du bist offline',
    failed: 'Unterbrochen',
    syncing: 'Wird übertragen',
    synced: 'Alles aktuell',
  },
  explanation: {
    attention: 'Nichts geht verloren. Alles hier bleibt auf diesem Gerät, bis du entscheidest.',
    offline:
      'Mach einfach weiter. Deine Änderungen sind auf diesem Gerät gespeichert und werden übertragen, sobald du wieder online bist.',
    failed:
      'Radstand ist gerade nicht erreichbar. Deine Änderungen sind hier sicher, und wir versuchen es weiter.',
    syncing: 'Du kannst die App währenddessen weiter nutzen.',
    synced: 'Alles ist in deinem Konto gespeichert und auf allen deinen Geräten verfügbar.',
  },
  offlineRecords: {
    title: 'Offline verfügbar',
    empty: 'Alles, was du anlegst, funktioniert auch ohne Verbindung.',
  },
  pendingUploads_one:
    'Deine Einträge sind in deinem Konto gespeichert. 1 Foto ist noch nicht gesichert.',
  pendingUploads_other:
    'Deine Einträge sind in deinem Konto gespeichert. {{count}} Fotos sind noch nicht gesichert.',
  queued: 'Noch zu übertragen',
  operations: { created: 'Neu', edited: 'Geändert', deleted: 'Gelöscht' },
  types: {
    vehicle_one: 'Fahrzeug',
    vehicle_other: 'Fahrzeuge',
    customField_one: 'Eigenes Feld',
    customField_other: 'Eigene Felder',
    diaryEntry_one: 'Tagebucheintrag',
    diaryEntry_other: 'Tagebucheinträge',
    maintenanceItem_one: 'Wartung',
    maintenanceItem_other: 'Wartungen',
    workshopVisit_one: 'Werkstatttermin',
    workshopVisit_other: 'Werkstatttermine',
    parkingSpot_one: 'Parkplatz',
    parkingSpot_other: 'Parkplätze',
    checklistEntry_one: 'Checklistenpunkt',
    checklistEntry_other: 'Checklistenpunkte',
    photo_one: 'Foto',
    photo_other: 'Fotos',
    recallRepair_one: 'Erledigter Rückruf',
    recallRepair_other: 'Erledigte Rückrufe',
    research_one: 'Prüfergebnis',
    research_other: 'Prüfergebnisse',
    trip_one: 'Fahrt',
    trip_other: 'Fahrten',
    damage_one: 'Schaden',
    damage_other: 'Schäden',
    auditPlan_one: 'Prüfplan',
    auditPlan_other: 'Prüfpläne',
    auditResult_one: 'Prüfung',
    auditResult_other: 'Prüfungen',
  },
  fields: {
    name: 'Name',
    value: 'Wert',
    status: 'Status',
    coverPhoto: 'Titelbild',
    ownPhoto: 'Eigenes Foto',
    yes: 'Ja',
    no: 'Nein',
    months_one: '1 Monat',
    months_other: '{{count}} Monate',
    itemStatuses: { open: 'Offen', planned: 'Gebucht', done: 'Erledigt' },
  },
  conflict: {
    title: 'Auf zwei Geräten geändert',
    device: { local: 'Dieses Gerät', remote: 'Anderes Gerät' },
    current: 'Gilt zurzeit',
    losing: 'Zurückgestellt',
    keep: { local: 'Diese behalten', remote: 'Andere behalten' },
    emptyValue: 'Leer',
    noDifferences: 'Die Angaben beider Versionen sind gleich.',
    resolved: 'Version gespeichert',
  },
  rejection: {
    title: 'Nur auf diesem Gerät',
    reasons: {
      vehicle_limit_reached: {
        title: 'Deine Garage ist voll',
        message:
          'Der kostenlose Tarif synchronisiert {{limit}}\u00a0Fahrzeuge. Dieses folgt samt Einträgen von selbst, sobald du den Tarif wechselst oder ein anderes als verkauft markierst.',
      },
      plan_lapsed: {
        title: 'Das Abo des Fuhrparks ist abgelaufen',
        message: 'Diese Änderungen folgen von selbst, sobald das Business-Abo wieder läuft.',
      },
      record_deleted: {
        title: 'Auf einem anderen Gerät gelöscht',
        message:
          'Deine Änderung lässt sich nicht mehr übernehmen. Du kannst sie hier noch ansehen.',
      },
      not_accessible: {
        title: 'Fahrzeug nicht mehr verfügbar',
        message: 'Es wurde gelöscht, oder du hast keinen Zugriff mehr darauf.',
      },
      not_permitted: {
        title: 'Änderung nicht erlaubt',
        message: 'Dein Konto darf diese Änderung nicht vornehmen.',
      },
      invalid_values: {
        title: 'Angaben nicht angenommen',
        message: 'Eine der Angaben ist ungültig. Korrigiere sie und speichere erneut.',
      },
    },
    retried: 'Wird erneut übertragen',
    discard: 'Verwerfen',
    discardTitle_one: 'Änderung verwerfen?',
    discardTitle_other: '{{countText}} Änderungen verwerfen?',
    discardDescription:
      'Dieses Gerät kehrt zum Stand in deinem Konto zurück. Das lässt sich nicht rückgängig machen.',
    confirmDiscard: 'Endgültig verwerfen',
    discarded: 'Verworfen',
  },
  signOut: {
    title_one: '1 Änderung ist nicht synchronisiert',
    title_other: '{{countText}} Änderungen sind nicht synchronisiert',
    message_one:
      'Sie bleibt nur auf diesem Gerät, bis du dich hier wieder mit diesem Konto anmeldest.',
    message_other:
      'Sie bleiben nur auf diesem Gerät, bis du dich hier wieder mit diesem Konto anmeldest.',
  },
};
