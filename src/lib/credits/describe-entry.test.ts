import { locales } from '@/lib/i18n/locale';

import { describeEntry } from './describe-entry';

it.each([
  ['analysis', -1, 'price', 'Price check'],
  ['analysis', -1, null, 'Analysis'],
  ['refund', 1, 'invoice', 'Refund: Invoice check'],
  ['refund', -15, null, 'Purchase refunded'],
] as const)('describes %s %s of kind %s as "%s"', (reason, delta, researchKind, expectedText) => {
  expect(describeEntry({ reason, delta, researchKind }, locales.en.t)).toBe(expectedText);
});
