import { parseISO } from 'date-fns/parseISO';

import { DAYS_PER_YEAR, toCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { sumBy } from '@/lib/sum-by';

import * as rates from './vehicle-tax-rates';
import { sumMarginalBands } from '../bands';

// 29 February never counts towards a season.
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

interface CombustionCar {
  kind: 'petrol' | 'diesel';
  firstRegistration: CalendarDate;
  displacementCcm: number;
  co2GramsPerKm: number;
  emissionClass: (typeof rates.EMISSION_CLASSES)[number];
}

export type TaxedVehicle =
  | CombustionCar
  | { kind: 'electric'; firstRegistration: CalendarDate; weightKg: number }
  | { kind: 'motorcycle'; displacementCcm: number; powerKw: number }
  | { kind: 'motorhome'; weightKg: number; motorhomeClass: keyof typeof rates.MOTORHOME_TARIFFS }
  | { kind: 'van'; weightKg: number }
  | { kind: 'trailer'; weightKg: number; noseWeightKg: number | null }
  | { kind: 'historicCar' | 'historicMotorcycle' };

/** Months from 1 to 12, both inclusive. A season may span New Year. */
export interface Season {
  firstMonth: number;
  lastMonth: number;
}

interface TaxPart {
  kind: 'displacement' | 'co2' | 'weight' | 'flatRate' | 'electricDiscount' | 'exemption';
  /** Negative for a reduction. */
  cents: number;
  units?: { count: number; size: number; symbol: string };
}

export interface VehicleTax {
  parts: TaxPart[];
  payableCents: number;
  seasonDayCount: number | null;
}

export function usesCo2Tariff(firstRegistration: CalendarDate): boolean {
  return firstRegistration >= rates.CO2_TARIFF_START;
}

export function usesEmissionClassTariff(firstRegistration: CalendarDate): boolean {
  return firstRegistration <= rates.EMISSION_CLASS_TARIFF_END;
}

/** Returns null if an electric vehicle with that first registration has no ten-year exemption. */
export function getLastExemptDay(firstRegistration: CalendarDate): CalendarDate | null {
  const { registeredFrom, registeredUntil, yearCount, latestEnd } = rates.ELECTRIC_EXEMPTION;
  if (firstRegistration < registeredFrom || firstRegistration > registeredUntil) return null;
  const start = parseISO(firstRegistration);
  const lastDay = toCalendarDate(
    new Date(start.getFullYear() + yearCount, start.getMonth(), start.getDate() - 1),
  );
  return lastDay < latestEnd ? lastDay : latestEnd;
}

export function countSeasonMonths({ firstMonth, lastMonth }: Season): number {
  return ((lastMonth - firstMonth + 12) % 12) + 1;
}

function countSeasonDays(season: Season): number {
  const startIndex = season.firstMonth - 1;
  const twoYears = [...DAYS_PER_MONTH, ...DAYS_PER_MONTH];
  const dayCounts = twoYears.slice(startIndex, startIndex + countSeasonMonths(season));
  return sumBy(dayCounts, (dayCount) => dayCount);
}

function sumParts(parts: TaxPart[]): number {
  return sumBy(parts, (part) => part.cents);
}

function buildDisplacementPart(ccm: number, unitCcm: number, centsPerUnit: number): TaxPart {
  const units = { count: Math.ceil(ccm / unitCcm), size: unitCcm, symbol: 'cm³' };
  return { kind: 'displacement', cents: units.count * centsPerUnit, units };
}

function buildWeightPart(weightKg: number, tariff: rates.WeightTariff): TaxPart {
  const count = Math.ceil(weightKg / rates.WEIGHT_UNIT_KG);
  const cents = Math.min(sumMarginalBands(tariff.bands, count), tariff.maxCents ?? Infinity);
  return { kind: 'weight', cents, units: { count, size: rates.WEIGHT_UNIT_KG, symbol: 'kg' } };
}

function listCombustionCarParts(car: CombustionCar): TaxPart[] {
  const { kind, firstRegistration, displacementCcm } = car;
  const classCents = rates.EMISSION_CLASS_CENTS[car.emissionClass][kind];
  const classParts = [buildDisplacementPart(displacementCcm, rates.CAR_UNIT_CCM, classCents)];
  const co2Tariff = rates.CO2_TARIFFS.find((tariff) => firstRegistration >= tariff.registeredFrom);
  if (!co2Tariff) return classParts;

  const co2Parts: TaxPart[] = [
    buildDisplacementPart(displacementCcm, rates.CAR_UNIT_CCM, rates.DISPLACEMENT_CENTS[kind]),
    { kind: 'co2', cents: sumMarginalBands(co2Tariff.bands, car.co2GramsPerKm) },
  ];
  // Where both tariffs apply, the lower one counts (KraftStG § 18 (4a)).
  const isClassTariffLower = sumParts(classParts) < sumParts(co2Parts);
  return usesEmissionClassTariff(firstRegistration) && isClassTariffLower ? classParts : co2Parts;
}

function addExemption(part: TaxPart): TaxPart[] {
  return [part, { kind: 'exemption', cents: -part.cents }];
}

function listTaxParts(vehicle: TaxedVehicle, today: CalendarDate): TaxPart[] {
  switch (vehicle.kind) {
    case 'petrol':
    case 'diesel':
      return listCombustionCarParts(vehicle);
    case 'electric': {
      const part = buildWeightPart(vehicle.weightKg, rates.VAN_TARIFF);
      const lastExemptDay = getLastExemptDay(vehicle.firstRegistration);
      if (lastExemptDay !== null && today <= lastExemptDay) return addExemption(part);
      return [part, { kind: 'electricDiscount', cents: -part.cents / 2 }];
    }
    case 'motorcycle': {
      const { unitCcm, centsPerUnit, maxExemptCcm, maxExemptKw } = rates.MOTORCYCLE_TARIFF;
      const part = buildDisplacementPart(vehicle.displacementCcm, unitCcm, centsPerUnit);
      const isExempt = vehicle.displacementCcm <= maxExemptCcm && vehicle.powerKw <= maxExemptKw;
      return isExempt ? addExemption(part) : [part];
    }
    case 'motorhome':
      return [buildWeightPart(vehicle.weightKg, rates.MOTORHOME_TARIFFS[vehicle.motorhomeClass])];
    case 'van':
      return [buildWeightPart(vehicle.weightKg, rates.VAN_TARIFF)];
    case 'trailer': {
      const taxedWeightKg = vehicle.weightKg - (vehicle.noseWeightKg ?? 0);
      return [buildWeightPart(taxedWeightKg, rates.TRAILER_TARIFF)];
    }
    case 'historicCar':
    case 'historicMotorcycle':
      return [{ kind: 'flatRate', cents: rates.HISTORIC_CENTS[vehicle.kind] }];
  }
}

/** The amount is rounded down to whole euros once, after the season (KraftStG § 11 (5)). */
export function calculateVehicleTax(
  vehicle: TaxedVehicle,
  season: Season | null,
  today: CalendarDate,
): VehicleTax {
  const parts = listTaxParts(vehicle, today);
  const seasonDayCount = season && countSeasonDays(season);
  const dayCount = seasonDayCount ?? DAYS_PER_YEAR;
  const payableEuros = Math.floor((sumParts(parts) * dayCount) / (DAYS_PER_YEAR * 100));
  return { parts, payableCents: payableEuros * 100, seasonDayCount };
}
