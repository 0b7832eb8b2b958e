import { z } from 'zod';

import { createNumberSchema, makeOptional } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { countSeasonMonths, type TaxedVehicle, usesCo2Tariff } from './vehicle-tax';
import { EMISSION_CLASSES, MAX_VAN_WEIGHT_KG, MOTORHOME_CLASSES } from './vehicle-tax-rates';
import { buildCrossFieldError, createBoundedDateSchema } from '../input-schemas';

export const VEHICLE_KINDS = [
  'petrol',
  'diesel',
  'electric',
  'motorcycle',
  'motorhome',
  'van',
  'trailer',
  'historicCar',
  'historicMotorcycle',
] as const;

export const VEHICLE_TAX_DEFAULTS = {
  vehicle: {
    kind: 'petrol' as TaxedVehicle['kind'],
    firstRegistration: '2021-06-01',
    displacementCcm: '1498',
    co2GramsPerKm: '130',
    emissionClass: 'euro3',
    weightKg: '2200',
    noseWeightKg: '',
    powerKw: '54',
    motorhomeClass: 's4',
  },
  season: { isEnabled: false, firstMonth: 3, lastMonth: 10 },
};

export type VehicleTaxValues = typeof VEHICLE_TAX_DEFAULTS;

function createVehicleSchema(locale: Locale) {
  const firstRegistration = createBoundedDateSchema(locale, '1900-01-01');
  const displacementCcm = createNumberSchema(locale, { min: 1, max: 10_000 });
  const vanWeightKg = createNumberSchema(locale, { min: 1, max: MAX_VAN_WEIGHT_KG });
  const weightKg = createNumberSchema(locale, { min: 1, max: 40_000 });
  const noseWeightKg = makeOptional(createNumberSchema(locale, { min: 0, max: 4000 }));
  const powerKw = createNumberSchema(locale, { min: 1, max: 300, fractionDigits: 1 });
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.enum(['petrol', 'diesel']),
      firstRegistration,
      displacementCcm,
      co2GramsPerKm: createNumberSchema(locale, { min: 0, max: 700 }),
      emissionClass: z.enum(EMISSION_CLASSES),
    }),
    z.object({ kind: z.literal('electric'), firstRegistration, weightKg: vanWeightKg }),
    z.object({ kind: z.literal('motorcycle'), displacementCcm, powerKw }),
    z.object({ kind: z.literal('motorhome'), weightKg, motorhomeClass: z.enum(MOTORHOME_CLASSES) }),
    z.object({ kind: z.literal('van'), weightKg: vanWeightKg }),
    z
      .object({ kind: z.literal('trailer'), weightKg, noseWeightKg })
      .refine(
        (trailer) => !trailer.noseWeightKg || trailer.noseWeightKg < trailer.weightKg,
        buildCrossFieldError('noseWeightKg', locale.t('tools.vehicleTax.noseWeightTooHigh')),
      ),
    z.object({ kind: z.enum(['historicCar', 'historicMotorcycle']) }),
  ]);
}

/** The CO2 field is hidden for an old car, so its content must not cause an error. */
function clearHiddenCo2(vehicle: VehicleTaxValues['vehicle']) {
  return usesCo2Tariff(vehicle.firstRegistration) ? vehicle : { ...vehicle, co2GramsPerKm: '0' };
}

export function createVehicleTaxSchema(locale: Locale) {
  return z.object({
    vehicle: z.preprocess(clearHiddenCo2, createVehicleSchema(locale)),
    season: z
      .object({ isEnabled: z.boolean(), firstMonth: z.number(), lastMonth: z.number() })
      .transform(({ isEnabled, ...season }) => (isEnabled ? season : null))
      .refine(
        (season) => !season || (countSeasonMonths(season) >= 2 && countSeasonMonths(season) <= 11),
        buildCrossFieldError('lastMonth', locale.t('tools.vehicleTax.invalidSeason')),
      ),
  });
}
