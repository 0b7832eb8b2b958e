import type { TripPurpose } from '@/lib/api/generated';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import type { GetPersonName } from '@/lib/fleet/people';
import type { Locale } from '@/lib/i18n/locale';
import { sumBy } from '@/lib/sum-by';

export const TRIP_PURPOSES = ['business', 'commute', 'private'] as const;

export interface TripTotal {
  purpose: TripPurpose;
  distanceKm: number;
}

export type MonthTotal = TripTotal & { month: CalendarMonth };
export type DriverTotal = TripTotal & { driverId: string | null };

export interface TotalGroup {
  label: string;
  totals: TripTotal[];
}

export function sumDistances(totals: TripTotal[], purpose?: TripPurpose): number {
  return sumBy(totals, (total) => (!purpose || total.purpose === purpose ? total.distanceKm : 0));
}

function groupTotals<Total extends TripTotal, Key>(
  totals: Total[],
  getKey: (total: Total) => Key,
  getLabel: (key: Key) => string,
): TotalGroup[] {
  const groups = new Map<Key, TotalGroup>();
  for (const total of totals) {
    const key = getKey(total);
    const group = groups.get(key) ?? { label: getLabel(key), totals: [] };
    group.totals.push(total);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Longest distance first. */
export function groupByDriver(totals: DriverTotal[], getName: GetPersonName): TotalGroup[] {
  return groupTotals(totals, ({ driverId }) => driverId, getName).sort(
    (first, second) => sumDistances(second.totals) - sumDistances(first.totals),
  );
}

export function groupByMonth(totals: MonthTotal[], { formatDate }: Locale): TotalGroup[] {
  return groupTotals(
    totals,
    ({ month }) => month,
    (month) => formatDate(month, 'monthYear'),
  );
}
