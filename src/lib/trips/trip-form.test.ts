import { locales } from '@/lib/i18n/locale';

import { buildTripInput, createTripSchema } from './trip-form';

const schema = createTripSchema(locales.de);
const TRIP = {
  date: '2026-03-02',
  startKm: 1000,
  endKm: 1040,
  destination: 'Erding',
  reason: 'Service',
};
const INPUT = buildTripInput(TRIP, locales.de);

it.each([
  [{ endKm: '999' }, 'endKm'],
  [{ destination: ' ' }, 'destination'],
  [{ reason: '' }, 'reason'],
  [{ date: '2099-01-01' }, 'date'],
])('rejects %j', (changes, expectedField) => {
  const { error } = schema.safeParse({ ...INPUT, ...changes });

  expect(error?.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

it('reads a mileage with a thousands separator and a unit', () => {
  expect(schema.parse({ ...INPUT, endKm: '1.040 km' }).endKm).toBe(1040);
});

it('keeps only the distance of a private trip', () => {
  const values = schema.parse({ ...INPUT, purpose: 'private', note: 'Lake' });

  expect(values).toMatchObject({ destination: null, reason: null, partner: null, note: null });
});
