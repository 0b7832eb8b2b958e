import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { RateSource } from '../rate-source';

export const COMPANY_CAR_SOURCE: RateSource = {
  basisKey: 'tools.companyCar.basis',
  period: { from: '2020-01-01', until: '2030-12-31' },
};

export const COMPANY_CAR_DRIVES = ['combustion', 'plugInHybrid', 'electric'] as const;

const REDUCTION_START = '2019-01-01';
const BATTERY_DEDUCTION_END = '2022-12-31';
const MAX_HYBRID_CO2_GRAMS_PER_KM = 50;
const BASE_STEP_CENTS = 10_000;
const PRIVATE_USE_BASIS_POINTS = 100;
const COMMUTE_BASIS_POINTS_PER_KM = 3;

const ELECTRIC_PRICE_CAPS = [
  { acquiredUntil: '2023-12-31', maxPriceCents: 6_000_000 },
  { acquiredUntil: '2025-06-30', maxPriceCents: 7_000_000 },
  { acquiredUntil: '2030-12-31', maxPriceCents: 10_000_000 },
];

const HYBRID_MIN_RANGES = [
  { acquiredUntil: '2021-12-31', minRangeKm: 40 },
  { acquiredUntil: '2024-12-31', minRangeKm: 60 },
  { acquiredUntil: '2030-12-31', minRangeKm: 80 },
];

type CompanyCar = { listPriceCents: number; commuteKm: number; taxRatePercent: number } & (
  | { drive: 'combustion' }
  | { drive: 'electric'; acquiredOn: CalendarDate }
  | { drive: 'plugInHybrid'; acquiredOn: CalendarDate; co2GramsPerKm: number; rangeKm: number }
);

function getListPriceDivisor(car: CompanyCar): 1 | 2 | 4 {
  if (car.drive === 'combustion' || car.acquiredOn < REDUCTION_START) return 1;
  if (car.drive === 'electric') {
    const cap = ELECTRIC_PRICE_CAPS.find((row) => car.acquiredOn <= row.acquiredUntil);
    if (!cap) return 1;
    return car.listPriceCents <= cap.maxPriceCents ? 4 : 2;
  }
  const range = HYBRID_MIN_RANGES.find((row) => car.acquiredOn <= row.acquiredUntil);
  if (!range) return 1;
  const hasLowEmissions = car.co2GramsPerKm <= MAX_HYBRID_CO2_GRAMS_PER_KM;
  return hasLowEmissions || car.rangeKm >= range.minRangeKm ? 2 : 1;
}

/** Returns monthly amounts. The list price is reduced first and rounded down afterwards. */
export function calculateCompanyCarBenefit(car: CompanyCar) {
  const divisor = getListPriceDivisor(car);
  const baseCents = Math.floor(car.listPriceCents / divisor / BASE_STEP_CENTS) * BASE_STEP_CENTS;
  const basisPointCents = baseCents / 10_000;
  const fullCommuteKm = Math.floor(car.commuteKm);
  const privateUseCents = basisPointCents * PRIVATE_USE_BASIS_POINTS;
  const commuteCents = basisPointCents * COMMUTE_BASIS_POINTS_PER_KM * fullCommuteKm;
  const benefitCents = privateUseCents + commuteCents;
  return {
    divisor,
    baseCents,
    fullCommuteKm,
    privateUseCents,
    commuteCents,
    benefitCents,
    taxCents: Math.round((benefitCents * car.taxRatePercent) / 100),
    hasBatteryDeduction:
      car.drive !== 'combustion' && divisor === 1 && car.acquiredOn <= BATTERY_DEDUCTION_END,
  };
}

export type CompanyCarBenefit = ReturnType<typeof calculateCompanyCarBenefit>;
