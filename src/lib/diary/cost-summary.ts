import type { DiaryCategory } from '@/lib/api/generated';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  getMonth,
  includesMonth,
  subtractMonths,
  type CalendarMonth,
  type MonthRange,
} from '@/lib/dates/calendar-month';
import { sumBy } from '@/lib/sum-by';

import { CATEGORY_GROUPS, COST_GROUPS, type CostGroup } from './categories';

export interface CategoryCost {
  category: DiaryCategory;
  amountCents: number;
}

/** The entries of one category in one month. */
export interface MonthlyCost extends CategoryCost {
  month: CalendarMonth;
  minMileageKm: number | null;
  maxMileageKm: number | null;
}

export interface GroupCost {
  group: CostGroup;
  amountCents: number;
}

export function sumAmounts(costs: { amountCents: number }[]): number {
  return sumBy(costs, (cost) => cost.amountCents);
}

/** Returns the running costs: everything but the price of the vehicle itself. */
export function omitPurchases<Cost extends CategoryCost>(costs: Cost[]): Cost[] {
  return costs.filter((cost) => cost.category !== 'purchase');
}

/** Returns null below 1 cent, which only an incomplete diary or a mistyped mileage gives. */
export function calculateCentsPerKm(costs: CategoryCost[], distanceKm: number): number | null {
  const centsPerKm = sumAmounts(omitPurchases(costs)) / distanceKm;
  return distanceKm > 0 && centsPerKm >= 1 ? centsPerKm : null;
}

/** Returns the categories that occur in costs, the most expensive first. */
export function sumByCategory(costs: CategoryCost[]): CategoryCost[] {
  return [...new Set(costs.map((cost) => cost.category))]
    .map((category) => ({
      category,
      amountCents: sumAmounts(costs.filter((cost) => cost.category === category)),
    }))
    .sort((first, second) => second.amountCents - first.amountCents);
}

export function sumByGroup(costs: CategoryCost[]): GroupCost[] {
  return COST_GROUPS.map((group) => ({
    group,
    amountCents: sumAmounts(costs.filter((cost) => CATEGORY_GROUPS[cost.category] === group)),
  })).filter((cost) => cost.amountCents !== 0);
}

/**
 * Returns the kilometres driven in range, counted from the last reading of the month before it.
 * ownMileageKm, the reading in the vehicle's profile, has no date: it counts as today's if no entry
 * is higher, and as the start of the diary if no entry is lower.
 */
export function calculateDistanceKm(
  allCosts: MonthlyCost[],
  range: MonthRange,
  ownMileageKm: number | null,
  today: CalendarDate,
): number {
  const previousMonth = subtractMonths(range.firstMonth, 1);
  const readings = listReadings(allCosts.filter((cost) => includesMonth(range, cost.month)));
  const previousReadings = listReadings(allCosts.filter((cost) => cost.month === previousMonth));
  if (previousReadings.length > 0) readings.push(Math.max(...previousReadings));
  if (readings.length === 0) return 0;

  const includesStart = allCosts.every((cost) => cost.month >= range.firstMonth);
  const includesToday = includesMonth(range, getMonth(today));
  const ownReadings = ownMileageKm ? [ownMileageKm] : [];
  const startKm = Math.min(...readings, ...(includesStart ? ownReadings : []));
  const endKm = Math.max(...readings, ...(includesToday ? ownReadings : []));
  return endKm - startKm;
}

function listReadings(costs: MonthlyCost[]): number[] {
  return costs
    .flatMap((cost) => [cost.minMileageKm, cost.maxMileageKm])
    .filter((mileageKm) => mileageKm !== null);
}
