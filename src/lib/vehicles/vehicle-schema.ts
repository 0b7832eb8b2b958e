import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { BodyType, FuelType, PaintColor } from '@/lib/api/generated';
import {
  createMileageSchema,
  createNumberSchema,
  createTextSchema,
  makeOptional,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';
import { HSN_PATTERN, TSN_PATTERN } from '@/lib/type-codes/patterns';
import { createMakeModelYearSchema } from '@/lib/vehicle-names/make-model-year';

const VIN_LENGTH = 17;
const MAX_PLATE_LENGTH = 15;
const MAX_POWER_KW = 2000;

function createVinSchema({ t }: Locale) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[0-9A-HJ-NPR-Z]*$/, t('vehicleForm.invalidVinCharacters'))
    .length(VIN_LENGTH, t('vehicleForm.invalidVinLength'));
}

function createPlateSchema(locale: Locale) {
  return createTextSchema(locale, MAX_PLATE_LENGTH)
    .toUpperCase()
    .transform((text) => text.replace(/[\s:-]+/g, ' ').trim() || null);
}

export function createVehicleSchema(locale: Locale) {
  const { t } = locale;
  return createMakeModelYearSchema(locale).extend({
    nickname: makeOptional(createTextSchema(locale)),
    plate: makeOptional(createPlateSchema(locale)),
    mileageKm: makeOptional(createMileageSchema(locale)),
    inspectionDue: z.string().nullable(),
    insuranceDue: z.string().nullable(),
    bodyType: z.custom<BodyType | null>(),
    paintColor: z.custom<PaintColor | null>(),
    engine: makeOptional(createTextSchema(locale)),
    fuelType: z.custom<FuelType | null>(),
    powerKw: makeOptional(createNumberSchema(locale, { min: 1, max: MAX_POWER_KW })),
    vin: makeOptional(createVinSchema(locale)),
    hsn: makeOptional(z.string().regex(HSN_PATTERN, t('typeCodes.invalidHsn'))),
    tsn: makeOptional(z.string().toUpperCase().regex(TSN_PATTERN, t('typeCodes.invalidTsn'))),
  });
}

export type VehicleInput = z.input<ReturnType<typeof createVehicleSchema>>;
export type VehicleValues = z.output<ReturnType<typeof createVehicleSchema>>;
export type VehicleFormApi = UseFormReturn<VehicleInput, unknown, VehicleValues>;

/** The values of a saved vehicle, a scan or a listing. */
export type PartialVehicleValues = { [Name in keyof VehicleValues]?: VehicleValues[Name] | null };

export function buildVehicleInput(values: PartialVehicleValues): VehicleInput {
  return {
    make: values.make ?? '',
    model: values.model ?? '',
    year: values.year?.toString() ?? '',
    nickname: values.nickname ?? '',
    plate: values.plate ?? '',
    mileageKm: values.mileageKm?.toString() ?? '',
    inspectionDue: values.inspectionDue ?? null,
    insuranceDue: values.insuranceDue ?? null,
    bodyType: values.bodyType ?? null,
    paintColor: values.paintColor ?? null,
    engine: values.engine ?? '',
    fuelType: values.fuelType ?? null,
    powerKw: values.powerKw?.toString() ?? '',
    vin: values.vin ?? '',
    hsn: values.hsn ?? '',
    tsn: values.tsn ?? '',
  };
}
