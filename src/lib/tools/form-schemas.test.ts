import type { z } from 'zod';

import { locales } from '@/lib/i18n/locale';

import { buildEnergyDefaults, createFinancingSchema, createTripCostsSchema } from './costs/forms';
import { createVehicleTaxSchema, VEHICLE_TAX_DEFAULTS } from './taxes/vehicle-tax-form';
import {
  createStoppingSchema,
  createTrailerLicenceSchema,
  createTyreCodesSchema,
} from './technical/forms';
import { createSwitzerlandSchema } from './travel/forms';

const locale = locales.en;

function listInvalidFields(schema: z.ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return [...new Set(issues.map((issue) => issue.path.join('.')))];
}

it.each(['', '-50', '0', '9999', '1e3', 'fast'])('rejects the speed %j', (speedKmh) => {
  expect(listInvalidFields(createStoppingSchema(locale), { speedKmh })).toEqual(['speedKmh']);
});

it.each([
  [{ co2GramsPerKm: '' }, ['vehicle.co2GramsPerKm']],
  [{ co2GramsPerKm: '', firstRegistration: '2008-11-04' }, []],
  [{ displacementCcm: '', kind: 'van' }, []],
  [{ firstRegistration: '0202-01-01' }, ['vehicle.firstRegistration']],
  [{ kind: 'van', weightKg: '3501' }, ['vehicle.weightKg']],
  [{ kind: 'trailer', weightKg: '750', noseWeightKg: '750' }, ['vehicle.noseWeightKg']],
])('validates only the visible tax fields of %j', (changes, expectedFields) => {
  const { vehicle, season } = VEHICLE_TAX_DEFAULTS;
  const values = { vehicle: { ...vehicle, ...changes }, season };

  expect(listInvalidFields(createVehicleTaxSchema(locale), values)).toEqual(expectedFields);
});

it.each([
  [3, ['season.lastMonth']],
  [4, []],
  [1, []],
  [2, ['season.lastMonth']],
])('validates a season from March to month %i', (lastMonth, expectedFields) => {
  const values = { ...VEHICLE_TAX_DEFAULTS, season: { isEnabled: true, firstMonth: 3, lastMonth } };

  expect(listInvalidFields(createVehicleTaxSchema(locale), values)).toEqual(expectedFields);
});

it.each(['1,799', '1.799', '1,799 €'])('reads the fuel price %s', (unitPrice) => {
  const energy = { ...buildEnergyDefaults(locale), fuel: { consumption: '6,8', unitPrice } };
  const values = { distanceKm: '1.000', personCount: '1', isRoundTrip: false, energy };

  expect(createTripCostsSchema(locales.de).parse(values)).toMatchObject({
    distanceKm: 1000,
    energy: { consumption: 6.8, unitPrice: 1.799 },
  });
});

it.each([
  [{ downPaymentCents: '20001' }, ['downPaymentCents']],
  [{ balloonCents: '15001' }, ['balloonCents']],
  [{ priceCents: '' }, ['priceCents']],
  [{ priceCents: '-1' }, ['priceCents']],
])('marks only the faulty financing field of %j', (changes, expectedFields) => {
  const values = {
    priceCents: '20000',
    downPaymentCents: '5000',
    balloonCents: '',
    effectiveRatePercent: '5',
    monthCount: '48',
    ...changes,
  };

  expect(listInvalidFields(createFinancingSchema(locale), values)).toEqual(expectedFields);
});

it.each(['2027-06-30', '2030-01-01'])('rejects the return date %s', (returnDate) => {
  const values = { outboundDate: '2027-07-01', returnDate, hasTrailer: false, usesTunnel: false };

  expect(listInvalidFields(createSwitzerlandSchema(locale), values)).toEqual(['returnDate']);
});

it.each(['0327', '9919', ''])('rejects the DOT code %j on 9 January 2027', (dot) => {
  const schema = createTyreCodesSchema(locale, '2027-01-09');

  expect(listInvalidFields(schema, { dot, indices: '91V' })).toEqual(['dot']);
});

it('rejects a combination above 12,000 kg', () => {
  const values = { carKg: '3500', trailerKg: '8501' };

  expect(listInvalidFields(createTrailerLicenceSchema(locale), values)).toEqual(['trailerKg']);
});
