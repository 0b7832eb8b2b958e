import type { fleetReports as english } from '../en/fleet-reports';

export const fleetReports: typeof english = {
  costs: {
    title: 'Kosten',
    summary: 'Nach Fahrzeug, Art und Monat',
    byCategory: 'Kosten nach Kategorie',
    byVehicle: 'Kosten nach Fahrzeug',
    empty: {
      title: 'Keine Kosten in diesem Zeitraum',
      description: 'Hier erscheinen Tankbelege und Rechnungen von dir und deinen Fahrern.',
    },
  },
  export: {
    title: 'CSV-Export',
    summary: 'Für Excel und die Buchhaltung',
    periods: {
      allTime: 'Gesamte Zeit',
      thisMonth: 'Dieser Monat',
      lastMonth: 'Letzter Monat',
      thisYear: 'Dieses Jahr',
      lastYear: 'Letztes Jahr',
      custom: 'Frei wählen',
    },
    startDate: 'Von',
    endDate: 'Bis',
    endBeforeStart: 'Das Ende darf nicht vor dem Anfang liegen.',
    files: 'Dateien',
    kinds: {
      trips: 'Fahrten',
      costs: 'Kosten',
      damages: 'Schäden',
      vehicles: 'Fahrzeuge',
      drivers: 'Fahrer',
      audits: 'Prüfungen',
      photos: 'Schadenfotos',
    },
    contents: {
      trips: 'Mit allen Korrekturen und Stornos',
      costs: 'Jeder Tankbeleg, jede Rechnung',
      damages: 'Mit Reparaturkosten und Status',
      vehicles: 'Mit Terminen, Strecke und Kosten',
      drivers: 'Mit Fahrzeugen und Strecke',
      audits: 'Jedes Ergebnis mit seinen Mängeln',
      photos: 'Alle in einer ZIP-Datei',
    },
    format: 'Passend für deutsches Excel: Semikolon und Dezimalkomma.',
  },
};
