import type { invoice as english } from '../en/invoice';

export const invoice: typeof english = {
  submit: 'Rechnung prüfen',
  guide: {
    title: 'Fotografiere die Rechnung',
    description: 'Bis zu vier Seiten, flach und scharf. Name und Adresse kannst du abdecken.',
  },
  rating: 'Bewertung',
  ratings: {
    low: 'Günstig',
    fair: 'Fair',
    questionable: 'Nachfragen',
    high: 'Zu teuer',
  },
  explanation: {
    low: 'Teile und Arbeit kosten weniger als die üblichen {{range}}.',
    fair: 'Teile und Arbeit liegen im üblichen Rahmen von {{range}}.',
    high: 'Teile und Arbeit kosten mehr als die üblichen {{range}}.',
    unrated: 'Für diesen Beleg gibt es keine Vergleichspreise.',
    highLines_one: 'Eine Position ist auffällig teuer.',
    highLines_other: '{{count}} Positionen sind auffällig teuer.',
    highRate: 'Der Stundensatz ist hoch.',
    wrongSum: 'Die gelesenen Beträge gehen nicht auf.',
  },
  unratedLines_one: '{{count}} Position hat keinen Vergleichspreis und zählt hier nicht mit.',
  unratedLines_other:
    '{{count}} Positionen haben keinen Vergleichspreis und zählen hier nicht mit.',
  lineTypes: {
    part: 'Teile',
    labor: 'Arbeit',
    paintwork: 'Lackierung',
    other: 'Sonstige Posten',
  },
  line: 'Position',
  lines: 'Positionen',
  quantity: 'Menge',
  unitPrice: 'Preis',
  aboveRange: '{{amount}} darüber',
  charged: 'Berechnet, inkl. MwSt.',
  marketRange: 'Üblich',
  hourlyRate: {
    title: 'Stundensatz, netto',
    references: {
      independent: 'Freie Werkstätten',
      brand: 'Markenwerkstätten',
      unknown: 'Werkstätten in Deutschland',
    },
    note: 'Grobe Richtwerte. In Städten ist es teurer, Unfallreparaturen lagen 2024 im Schnitt bei 170\u00a0€ (GDV).',
    assumption: 'Wir haben {{unitCount}} Arbeitswerte (AW) pro Stunde angenommen.',
  },
  sums: {
    title: 'Summen und Mehrwertsteuer',
    line_totals: 'Mengen × Einzelpreise',
    subtotal: 'Summe der Positionen',
    vat: 'Mehrwertsteuer',
    total: 'Gesamtbetrag',
    correct: '{{name}}: {{stated}} stimmt.',
    incorrect: '{{name}}: Gelesen haben wir {{stated}}, errechnet {{expected}}.',
  },
  questions: 'Fragen an die Werkstatt',
  addToDiary: 'Ins Tagebuch',
  addedToDiary: 'Im Tagebuch gespeichert',
  disclaimer:
    'Eine KI hat die Rechnung gelesen, vergleiche die Beträge also mit dem Original. Übliche Preise sind KI-Schätzungen. Positionen zeigen wir inklusive Mehrwertsteuer.',
  receipt: {
    scan: 'Beleg scannen',
    description:
      'Fotografiere einen Tankbeleg oder eine Werkstattrechnung, und wir füllen den Eintrag aus.',
    submit: 'Beleg auslesen',
    reading: 'Beleg wird gelesen',
    filled: 'Von einer KI ausgefüllt. Vergleiche die Werte mit deinem Beleg.',
    foreignCurrency:
      'Von einer KI ausgefüllt. Der Beleg lautet auf {{currency}}, trag also den Betrag in Euro ein.',
  },
};
