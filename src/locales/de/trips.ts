import type { trips as english } from '../en/trips';

export const trips: typeof english = {
  title: 'Fahrtenbuch',
  trip: 'Fahrt',
  log: 'Fahrt eintragen',
  saved: 'Fahrt gespeichert',
  count_one: '1 Fahrt',
  count_other: '{{countText}} Fahrten',
  purposes: { business: 'Dienstlich', commute: 'Arbeitsweg', private: 'Privat' },
  fields: {
    date: 'Datum',
    driver: 'Fahrer',
    startKm: 'Start',
    endKm: 'Ende',
    distance: 'Strecke',
    purpose: 'Art der Fahrt',
    destination: 'Ziel',
    reason: 'Anlass',
    partner: 'Geschäftspartner',
    note: 'Notiz',
    revisionReason: 'Grund der Änderung',
  },
  form: {
    recent: 'Letzte Ziele',
    destinationPlaceholder: 'Straße, Hausnummer und Ort',
    detourPlaceholder: 'Route bei einem Umweg',
    privateHint: 'Bei einer Privatfahrt wird nur die Strecke festgehalten.',
    endBeforeStart: 'Der Endstand darf nicht unter dem Start liegen.',
    gap: 'Der letzte Stand ist {{reading}}. So entsteht eine Lücke von {{distance}}.',
    overlap: 'Der letzte Stand ist {{reading}}. Diese Fahrt beginnt davor.',
    longDistance: 'Das ist eine sehr lange Fahrt. Bitte prüfe den Endstand.',
    correctionHint: 'Die frühere Version bleibt im Fahrtenbuch sichtbar, mit Name und Zeitpunkt.',
  },
  empty: {
    title: 'Noch keine Fahrten',
    description: 'Trag jede Fahrt gleich nach der Ankunft ein. Der Start ist schon ausgefüllt.',
  },
  totals: {
    title: 'Summen',
    trips: 'Fahrten',
    drivers: 'Fahrer',
    months: 'Monate',
    month: 'Monat',
  },
  flags: {
    count: '{{count}} zu prüfen',
    gap: '{{distance}} Lücke',
    overlap: '{{distance}} doppelt',
    corrected: 'Korrigiert',
    cancelled: 'Storniert',
    gapDetail: 'Vor dieser Fahrt fehlen {{distance}} im Fahrtenbuch.',
    overlapDetail: '{{distance}} dieser Fahrt gehören auch zu einer früheren.',
  },
  history: {
    title: 'Verlauf',
    logged: 'Eingetragen',
    received: 'Diese Version ist am {{time}} auf dem Server eingegangen.',
    notReceived: 'Diese Version ist noch nicht synchronisiert.',
  },
  correct: 'Fahrt korrigieren',
  cancel: {
    action: 'Fahrt stornieren',
    title: 'Diese Fahrt stornieren?',
    description: 'Sie zählt nicht mehr zu den Summen, bleibt aber im Fahrtenbuch sichtbar.',
    keep: 'Fahrt behalten',
  },
  deletedWithVehicle:
    'Auch das Fahrtenbuch wird gelöscht. Du musst es eventuell bis zu zehn Jahre aufbewahren.',
  incompleteLog:
    'Dieses Fahrtenbuch ist möglicherweise unvollständig: Beim Export waren noch nicht alle Fahrten geladen.',
  disclaimer:
    'Einträge lassen sich weder ändern noch löschen; jede Korrektur steht bei ihrer Fahrt. Ob ein Fahrtenbuch steuerlich gilt, entscheidet das Finanzamt.',
};
