import { z } from 'zod';

import { createNumberSchema, makeOptional } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { ENERGY_TYPES, type EnergyType } from './energy';
import {
  buildCrossFieldError,
  createAnnualCentsSchema,
  createPriceCentsSchema,
} from '../input-schemas';

const DISTANCE_RANGE = { min: 0.1, max: 500_000, fractionDigits: 1 };
const ANNUAL_KM_RANGE = { min: 1, max: 200_000 };
const YEAR_COUNT_RANGE = { min: 1, max: 30 };
const CONSUMPTION_RANGE = { min: 0.1, max: 100, fractionDigits: 2 };

/** Fuel and electricity have separate fields, so that a litre price is never read per kWh. */
export function buildEnergyDefaults({ formatNumber }: Locale) {
  return {
    type: 'petrol' as EnergyType,
    fuel: { consumption: formatNumber(6.8, 1), unitPrice: formatNumber(1.799, 3) },
    electricity: { consumption: '18', unitPrice: formatNumber(0.35, 2) },
  };
}

export type EnergyValues = ReturnType<typeof buildEnergyDefaults>;

function createEnergyUseSchema(locale: Locale) {
  return z.object({
    consumption: createNumberSchema(locale, CONSUMPTION_RANGE),
    unitPrice: createNumberSchema(locale, { min: 0, max: 10, fractionDigits: 3 }),
  });
}

function createEnergySchema(locale: Locale) {
  const energyUse = createEnergyUseSchema(locale);
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.enum(['petrol', 'diesel']), fuel: energyUse }),
      z.object({ type: z.literal('electric'), electricity: energyUse }),
    ])
    .transform((energy) => ({
      type: energy.type,
      ...(energy.type === 'electric' ? energy.electricity : energy.fuel),
    }));
}

export function createTripCostsSchema(locale: Locale) {
  return z.object({
    distanceKm: createNumberSchema(locale, DISTANCE_RANGE),
    isRoundTrip: z.boolean(),
    personCount: createNumberSchema(locale, { min: 1, max: 9 }),
    energy: createEnergySchema(locale),
  });
}

export function createConsumptionSchema(locale: Locale) {
  return z
    .object({
      energyType: z.enum(ENERGY_TYPES),
      distanceKm: createNumberSchema(locale, DISTANCE_RANGE),
      quantity: createNumberSchema(locale, { min: 0.1, max: 50_000, fractionDigits: 2 }),
      annualKm: createNumberSchema(locale, ANNUAL_KM_RANGE),
      ratedConsumption: makeOptional(createNumberSchema(locale, CONSUMPTION_RANGE)),
    })
    .refine(
      ({ quantity, distanceKm }) => (quantity * 100) / distanceKm <= CONSUMPTION_RANGE.max,
      buildCrossFieldError('distanceKm', locale.t('tools.consumption.distanceTooShort')),
    );
}

export function createOwnershipSchema(locale: Locale) {
  return z
    .object({
      priceCents: createPriceCentsSchema(locale, 0),
      resaleCents: createPriceCentsSchema(locale, 0),
      yearCount: createNumberSchema(locale, YEAR_COUNT_RANGE),
      annualKm: createNumberSchema(locale, ANNUAL_KM_RANGE),
      energy: createEnergySchema(locale),
      insuranceCents: createAnnualCentsSchema(locale),
      taxCents: createAnnualCentsSchema(locale),
      upkeepCents: createAnnualCentsSchema(locale),
    })
    .refine(
      ({ priceCents, resaleCents }) => resaleCents <= priceCents,
      buildCrossFieldError('resaleCents', locale.t('tools.ownership.resaleTooHigh')),
    );
}

export function createFinancingSchema(locale: Locale) {
  return z
    .object({
      priceCents: createPriceCentsSchema(locale),
      downPaymentCents: createPriceCentsSchema(locale, 0),
      balloonCents: makeOptional(createPriceCentsSchema(locale, 0)).transform(
        (cents) => cents ?? 0,
      ),
      effectiveRatePercent: createNumberSchema(locale, { min: 0, max: 30, fractionDigits: 2 }),
      monthCount: createNumberSchema(locale, { min: 1, max: 120 }),
    })
    .refine(
      (loan) => loan.downPaymentCents < loan.priceCents,
      buildCrossFieldError('downPaymentCents', locale.t('tools.financing.downPaymentTooHigh')),
    )
    .refine(
      (loan) => loan.balloonCents <= loan.priceCents - loan.downPaymentCents,
      buildCrossFieldError('balloonCents', locale.t('tools.financing.balloonTooHigh')),
    );
}

export function createComparisonSchema(locale: Locale) {
  const car = createEnergyUseSchema(locale).extend({
    priceCents: createPriceCentsSchema(locale, 0),
    annualFixedCents: createAnnualCentsSchema(locale),
  });
  return z.object({
    annualKm: createNumberSchema(locale, ANNUAL_KM_RANGE),
    yearCount: createNumberSchema(locale, YEAR_COUNT_RANGE),
    electric: car,
    combustion: car,
  });
}
