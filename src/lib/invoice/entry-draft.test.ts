import type { InvoiceResult } from '@/lib/api/generated';

import { buildEntryDraft } from './entry-draft';

const FUEL_RECEIPT: InvoiceResult = {
  title: 'Super E10',
  issuer: 'Sample Station',
  date: '2026-03-01',
  mileageKm: null,
  category: 'fuel',
  currency: 'EUR',
  totalCents: 7290,
  fuel: { quantity: 41.2, unit: 'litre', amountCents: 7000 },
  lines: [],
  comparison: null,
  hourlyRate: null,
  sumChecks: [],
  rating: null,
  questions: [],
};

it('takes the fuel amount of a receipt without its shop items', () => {
  expect(buildEntryDraft(FUEL_RECEIPT)).toMatchObject({ amountCents: 7000, fuelQuantity: 41.2 });
});

it('leaves the amount of a foreign currency empty', () => {
  expect(buildEntryDraft({ ...FUEL_RECEIPT, currency: 'CHF' }).amountCents).toBeNull();
});
