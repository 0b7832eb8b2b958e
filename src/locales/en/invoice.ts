export const invoice = {
  submit: 'Check invoice',
  guide: {
    title: 'Photograph the invoice',
    description: 'Up to four pages, flat and in focus. You can cover your name and address.',
  },
  rating: 'Verdict',
  ratings: {
    low: 'Good price',
    fair: 'Fair',
    questionable: 'Worth asking',
    high: 'Too expensive',
  },
  explanation: {
    low: 'Parts and labour cost less than the usual {{range}}.',
    fair: 'Parts and labour are within the usual {{range}}.',
    high: 'Parts and labour cost more than the usual {{range}}.',
    unrated: 'There are no market prices to compare this receipt with.',
    highLines_one: '{{count}} line is above its range.',
    highLines_other: '{{count}} lines are above their range.',
    highRate: 'The hourly rate is high.',
    wrongSum: 'The amounts we read don’t add up.',
  },
  unratedLines_one: '{{count}} line has no market range and isn’t included in this comparison.',
  unratedLines_other:
    '{{count}} lines have no market range and aren’t included in this comparison.',
  lineTypes: {
    part: 'Parts',
    labor: 'Labour',
    paintwork: 'Paintwork',
    other: 'Other items',
  },
  line: 'Item',
  charged: 'Charged, incl. VAT',
  marketRange: 'Usual',
  hourlyRate: {
    title: 'Hourly rate, net',
    references: {
      independent: 'Independent workshops',
      brand: 'Brand workshops',
      unknown: 'Workshops in Germany',
    },
    note: 'A rough guide. Cities cost more, and accident repairs averaged €170 in 2024 (GDV).',
    assumption: 'We assumed {{unitCount}} labour units (AW) per hour.',
  },
  sums: {
    title: 'Sums and VAT',
    line_totals: 'Quantities × unit prices',
    subtotal: 'Sum of the lines',
    vat: 'VAT',
    total: 'Total',
    correct: '{{stated}} is correct',
    incorrect: 'We read {{stated}}, but calculate {{expected}}',
  },
  questions: 'Questions for the workshop',
  addToDiary: 'Add to diary',
  disclaimer:
    'The invoice was read by AI, so compare the amounts with the original. Market ranges are AI estimates. Lines are shown including VAT.',
  receipt: {
    scan: 'Scan receipt',
    description: 'Photograph a fuel receipt or a workshop invoice, and we’ll fill in the entry.',
    submit: 'Read receipt',
    reading: 'Reading the receipt',
    filled: 'Filled in by AI. Compare the values with your receipt.',
    foreignCurrency:
      'Filled in by AI. The receipt is in {{currency}}, so enter what you paid in euros.',
  },
};
