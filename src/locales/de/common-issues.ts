import type { commonIssues as english } from '../en/common-issues';

export const commonIssues: typeof english = {
  count_one: '{{count}} typischer Mangel',
  count_other: '{{count}} typische Mängel',
  reliability: {
    good: 'Zuverlässig',
    average: 'Mittelfeld',
    poor: 'Anfällig',
  },
  severity: {
    high: 'Schwer',
    medium: 'Mittel',
    low: 'Leicht',
  },
  details: 'Symptome und Kosten',
  symptoms: 'Symptome',
  inspectionTip: 'So prüfst du es',
  typicalMileage: 'Typische Laufleistung',
  repairCost: 'Geschätzte Reparaturkosten',
  ownMileage: '● Dein Auto: {{mileage}}',
  buyerAdvice: 'Tipps für den Kauf',
  disclaimer:
    'Von einer KI zum Modell allgemein verfasst, keine Diagnose eines einzelnen Autos. Laufleistungen und Kosten sind geschätzt.',
  checkRecalls: 'Rückrufe prüfen',
  submit: 'Mängel finden',
  heading: 'Was geht oft kaputt?',
  description: 'Schwachstellen des Modells, mit Kosten und Kauftipps.',
  engineHint: 'Zum Beispiel 1.4 TSI. Viele Mängel betreffen nur einen Motor.',
  engineMissing: 'Trag den Motor im Profil ein, dann wird das Ergebnis genauer.',
  openRecent: 'Letztes Ergebnis öffnen',
  reliabilityLabel: 'Im Vergleich zur Klasse',
};
