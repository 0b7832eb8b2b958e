import type { Locale } from '@/lib/i18n/locale';

import { calculateEnergyCents, type EnergyUse } from './energy';
import type { RateSource } from '../rate-source';

export const COMPARISON_SOURCE: RateSource = { basisKey: 'tools.comparison.basis' };

export const COMPARED_DRIVES = ['electric', 'combustion'] as const;

/** A later break-even lies beyond the life of a car. */
const MAX_BREAK_EVEN_YEARS = 50;

interface ComparedCar extends EnergyUse {
  priceCents: number;
  annualFixedCents: number;
}

interface Comparison {
  annualKm: number;
  yearCount: number;
  electric: ComparedCar;
  combustion: ComparedCar;
}

export type ComparisonResult = ReturnType<typeof compareDrives>;

function calculateCarCosts(car: ComparedCar, { annualKm, yearCount }: Comparison) {
  const annualCents = calculateEnergyCents(annualKm, car) + car.annualFixedCents;
  const { priceCents } = car;
  return { priceCents, annualCents, totalCents: priceCents + annualCents * yearCount };
}

export function compareDrives(comparison: Comparison) {
  const electric = calculateCarCosts(comparison.electric, comparison);
  const combustion = calculateCarCosts(comparison.combustion, comparison);
  const extraPriceCents = electric.priceCents - combustion.priceCents;
  const annualSavingCents = combustion.annualCents - electric.annualCents;
  // The totals meet only if the car that costs more to buy costs less to run.
  const hasBreakEven = extraPriceCents * annualSavingCents > 0;
  return {
    electric,
    combustion,
    cheaperDrive: COMPARED_DRIVES[electric.totalCents <= combustion.totalCents ? 0 : 1],
    savingCents: Math.abs(combustion.totalCents - electric.totalCents),
    breakEvenYears: hasBreakEven ? extraPriceCents / annualSavingCents : null,
  };
}

export function formatBreakEven({ breakEvenYears }: ComparisonResult, { t, formatNumber }: Locale) {
  if (breakEvenYears === null || breakEvenYears > MAX_BREAK_EVEN_YEARS) {
    return t('tools.comparison.never');
  }
  return t('tools.comparison.breakEvenYears', { years: formatNumber(breakEvenYears, 1) });
}
