import type { audits as english } from '../en/audits';

export const audits: typeof english = {
  title: 'Prüfpläne',
  add: 'Neuer Prüfplan',
  edit: 'Prüfplan bearbeiten',
  upcoming: 'Anstehend',
  empty: {
    title: 'Keine Prüfung mehr verpassen',
    description: 'Starte mit einer Vorlage wie der UVV-Prüfung und halte jedes Ergebnis fest.',
  },
  locked: {
    title: 'Prüfpläne gibt es mit Business Pro',
    description: 'Wiederkehrende Checklisten je Fahrzeug, mit Terminen und allen Ergebnissen.',
  },
  headline: {
    overdue: '{{count}} überfällig',
    soon: '{{count}} bald fällig',
    nothingDue: 'Nichts ist fällig',
    plans_one: '1 Prüfplan',
    plans_other: '{{count}} Prüfpläne',
  },
  due: {
    tileOverdue: 'Prüfung überfällig',
    tileDate: 'Prüfung {{date}}',
  },
  intervals: {
    days_one: 'Täglich',
    days_other: 'Alle {{count}} Tage',
    halfYear: 'Halbjährlich',
    year: 'Jährlich',
  },
  form: {
    chooseTemplate: 'Was möchtest du prüfen?',
    custom: 'Eigene Checkliste',
    customHint: 'Ohne Vorlage starten',
    title: 'Titel',
    vehiclesRequired: 'Wähle mindestens ein Fahrzeug.',
    interval: 'Intervall',
    intervalUnit: 'Tage',
    nextDue: 'Nächster Termin',
    checklist: 'Checkliste',
    checklistHint: 'Ein Punkt pro Zeile.',
    checklistLimit: 'Nutze höchstens {{itemCount}} Zeilen mit je {{maxLength}} Zeichen.',
  },
  complete: {
    action: 'Prüfung durchführen',
    date: 'Geprüft am',
    inspector: 'Geprüft von',
    note: 'Mängel und Reparaturtermin',
    passed: 'OK',
    failed: 'Mangel',
    passRemaining: 'Rest als OK markieren',
    incomplete: 'Markiere jeden Punkt mit OK oder Mangel.',
    saved: 'Gespeichert. Nächster Termin: {{date}}',
  },
  results: {
    title: 'Ergebnisse',
    passed: 'Ohne Mängel',
    failed_one: '1 Mangel',
    failed_other: '{{count}} Mängel',
  },
  delete: {
    title: 'Prüfplan löschen?',
    description: 'Die bisherigen Ergebnisse bleiben erhalten.',
  },
  templates: {
    safety_check: {
      title: 'UVV-Prüfung',
      basis: 'Mindestens jährlich durch eine sachkundige Person (DGUV Vorschrift 70 §\u00a057).',
      checklist:
        'Bremsen\nLenkung\nReifen\nBeleuchtung\nScheiben und Spiegel\nSitze und Gurte\nLadungssicherung\nAnhängerkupplung\nWeste, Warndreieck und Verbandkasten\nLadekabel',
    },
    driver_check: {
      title: 'Abfahrtkontrolle',
      basis: 'Vor jeder Schicht (DGUV Vorschrift 70 §\u00a036).',
      checklist:
        'Sichtbare Schäden\nReifen\nBeleuchtung\nUndichtigkeiten\nWarnleuchten\nBremsen\nLadung\nNotfallausrüstung',
    },
    licence_check: {
      title: 'Führerscheinkontrolle',
      basis: 'Vor der ersten Fahrt, danach meist halbjährlich. Der Halter haftet (StVG §\u00a021).',
      checklist: 'Original gesehen\nKlassen und Auflagen\nAblaufdatum',
    },
    driver_instruction: {
      title: 'Fahrerunterweisung',
      basis: 'Vor der ersten Nutzung, danach mindestens jährlich (BetrSichV §\u00a012).',
      checklist:
        'Bedienung und Assistenzsysteme\nLadungssicherung\nHandy, Alkohol und Medikamente\nUnfall und Panne\nFahren im Winter\nLaden',
    },
    tyre_change: {
      title: 'Reifenwechsel',
      basis: 'Üblich im Oktober und April. Der Halter ist verantwortlich (StVZO §\u00a031).',
      checklist: 'Alpine-Symbol\nProfiltiefe\nReifenalter\nLuftdruck\nRadschrauben nachgezogen',
    },
    charging_cable: {
      title: 'Ladekabelprüfung',
      basis: 'In der Regel jährlich (DGUV Vorschrift 3).',
      checklist: 'Stecker\nIsolierung\nProtokoll der Elektrofachkraft',
    },
  },
};
