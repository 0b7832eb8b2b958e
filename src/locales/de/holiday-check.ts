import type { holidayCheck as english } from '../en/holiday-check';

export const holidayCheck: typeof english = {
  heading: 'Bereit für die Reise?',
  submit: 'Check starten',
  repeat: 'Erneut prüfen',
  parts: {
    recalls: 'Offene Rückrufe',
    dueTasks: 'HU und Wartung',
    checklist: 'Reise-Checkliste',
  },
  confirmation: {
    paid: 'Die typischen Mängel kosten 1 Credit, weil es für dieses Auto kein Ergebnis aus den letzten 30 Tagen gibt. Alles andere ist kostenlos.',
    reused: 'Dieser Check ist kostenlos: Er nutzt dein Ergebnis zu typischen Mängeln vom {{date}}.',
    noCredits:
      'Du hast keine Credits, deshalb entfallen die typischen Mängel. Alles andere ist kostenlos.',
  },
  verdict: {
    open_one: '{{count}} offener Punkt',
    open_other: '{{count}} offene Punkte',
    ready: 'Keine offenen Punkte',
    incomplete: 'Check unvollständig',
  },
  inspection: 'HU',
  nothingDue: 'Von deinen Einträgen wird demnächst nichts fällig.',
  inspectionUnknown:
    'Im Profil fehlt der HU-Termin. Sieh auf die Plakette am hinteren Kennzeichen.',
  repairedRecalls_one: 'Nicht mitgezählt: ein Rückruf, den du als erledigt markiert hast.',
  repairedRecalls_other: 'Nicht mitgezählt: {{count}} Rückrufe, die du als erledigt markiert hast.',
  recallsNotChecked: 'Rückrufe nicht geprüft',
  issuesNotChecked: 'Mängel nicht geprüft',
  notCharged: 'Das hat dich keinen Credit gekostet.',
  issuesSkipped: 'Typische Mängel kosten 1 Credit. Starte den Check dafür noch einmal.',
  vehicleNotSynced:
    'Rückrufe und typische Mängel kommen dazu, sobald dieses Auto synchronisiert ist.',
  checklist: {
    sections: {
      car: 'Am Auto',
      equipment: 'An Bord',
      papers: 'Papiere',
    },
    items: {
      tyres: 'Reifenprofil und Luftdruck für volle Ladung',
      fluids: 'Öl, Kühlmittel und Wischwasser',
      lights: 'Licht und Scheiben\u00adwischer',
      load: 'Gepäck und Kindersitze gesichert',
      safetyKit: 'Warndreieck, Verbandkasten, Warnwesten für alle',
      spareWheel: 'Ersatzrad oder Pannenset',
      provisions: 'Wasser, Medikamente, Ladekabel',
      documents: 'Führerschein, Ausweis und Fahrzeugschein',
      insurance: 'Versicherungs\u00adkarte und Pannennummer',
      tolls: 'Vignetten und Umwelt\u00adplaketten',
    },
    countryRules: 'Regeln im Reiseland',
    clearTicks: 'Alle Haken entfernen',
  },
  views: {
    findings: 'Offen',
    issues: 'Mängel',
    checklist: 'Checkliste',
  },
};
