import type { commonIssues as english } from '../en/common-issues';

export const commonIssues: typeof english = {
  count_one: '{{count}} bekannter Mangel',
  count_other: '{{count}} bekannte Mängel',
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
};
