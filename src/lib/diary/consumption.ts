import type { FuelUnit } from '@/lib/api/generated';
import { sumBy } from '@/lib/sum-by';

export const FUEL_UNITS: FuelUnit[] = ['litre', 'kwh'];

export interface FillUp {
  id: string;
  mileageKm: number | null;
  fuelQuantity: number | null;
  isFullFillUp: boolean;
  isPreviousFillUpMissed: boolean;
}

/** The quantity consumed between two full fill-ups; entryId is the later one. */
export interface FuelInterval {
  entryId: string;
  quantity: number;
  distanceKm: number;
}

/** Takes the fill-ups of one fuel unit, oldest first. */
export function findFuelIntervals(fillUps: FillUp[]): FuelInterval[] {
  const intervals: FuelInterval[] = [];
  let startKm: number | null = null;
  let quantity = 0;

  for (const { id, mileageKm, fuelQuantity, isFullFillUp, isPreviousFillUpMissed } of fillUps) {
    if (isPreviousFillUpMissed || fuelQuantity === null) startKm = null;
    quantity += fuelQuantity ?? 0;
    if (!isFullFillUp || mileageKm === null) continue;

    if (startKm !== null && mileageKm > startKm) {
      intervals.push({ entryId: id, quantity, distanceKm: mileageKm - startKm });
    }
    startKm = mileageKm;
    quantity = 0;
  }
  return intervals;
}

/** Returns the quantity per 100 km over at least one interval, weighted by distance. */
export function calculateConsumption(intervals: FuelInterval[]): number {
  const quantity = sumBy(intervals, (interval) => interval.quantity);
  return (100 * quantity) / sumBy(intervals, (interval) => interval.distanceKm);
}

export interface ConsumptionSummary {
  average: number;
  /** Since the previous full fill-up. */
  byEntryId: Map<string, number>;
}

/** Returns null without a complete interval. */
export function summarizeConsumption(fillUps: FillUp[]): ConsumptionSummary | null {
  const intervals = findFuelIntervals(fillUps);
  if (intervals.length === 0) return null;
  return {
    average: calculateConsumption(intervals),
    byEntryId: new Map(
      intervals.map((interval) => [interval.entryId, calculateConsumption([interval])]),
    ),
  };
}
