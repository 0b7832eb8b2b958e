import { and, between, desc, eq, gt, lt, max, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/database/database';
import { trips } from '@/lib/database/schema/fleet';
import {
  type CalendarMonth,
  getDateBounds,
  getMonth,
  type MonthRange,
} from '@/lib/dates/calendar-month';
import { matchVehicle } from '@/lib/fleet/match-vehicle';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { hasOutdatedRowId, isCurrentTrip } from './current-trips';
import type { DriverTotal, MonthTotal } from './totals';
import { buildTripLog, type LogEntry } from './trip-log';

/** Selects one vehicle or one driver; an empty filter selects the whole fleet. */
export interface TripFilter {
  vehicleId?: string;
  driverId?: string;
}

export interface LogSummary {
  distanceKm: number;
  /** The trips with a gap, an overlap or a late revision. */
  flaggedCount: number;
}

function matchFilter({ vehicleId, driverId }: TripFilter): SQL | undefined {
  return driverId ? eq(trips.driverId, driverId) : matchVehicle(trips, vehicleId);
}

/**
 * The distances of all revisions by keyColumn and purpose, followed by negative rows for the outdated
 * ones. This is twice as fast as testing each trip, because an index covers the first sum.
 */
function selectDistances(
  database: Database,
  keyColumn: SQLiteColumn,
  isInRange: SQL,
  filter: TripFilter,
) {
  const isMatch = matchFilter(filter);
  const selectSums = (distanceKm: SQL, condition?: SQL) =>
    database
      .select({
        key: sql<string | null>`${keyColumn}`.as('key'),
        purpose: trips.purpose,
        distanceKm: sql<number>`sum(${distanceKm})`.as('distance_km'),
      })
      .from(trips)
      .where(and(isInRange, isMatch, condition))
      .groupBy(keyColumn, trips.purpose);
  const isOutdated = isMatch ? not(isCurrentTrip) : hasOutdatedRowId;
  return selectSums(sql`${trips.endKm} - ${trips.startKm}`)
    .unionAll(selectSums(sql`${trips.startKm} - ${trips.endKm}`, isOutdated))
    .as('distances');
}

/** Newest month first. */
export function readMonthTotals(
  database: Database,
  range: MonthRange,
  filter: TripFilter,
): MonthTotal[] {
  const { firstDate, lastDate } = getDateBounds(range);
  const isInRange = between(trips.date, firstDate, lastDate);
  // Grouping by date follows the index, so SQLite does not sort the trips.
  const days = selectDistances(database, trips.date, isInRange, filter);
  const month = sql<CalendarMonth>`substr(${days.key}, 1, 7)`;
  const distanceKm = sql<number>`sum(${days.distanceKm})`;
  return database
    .select({ month, purpose: days.purpose, distanceKm })
    .from(days)
    .groupBy(month, days.purpose)
    .having(gt(distanceKm, 0))
    .orderBy(desc(month))
    .all();
}

export function readDriverTotals(
  database: Database,
  range: MonthRange,
  filter: TripFilter,
): DriverTotal[] {
  const { firstDate, lastDate } = getDateBounds(range);
  // The unary plus makes SQLite choose the index by driver instead of the one by date.
  const isInRange = between(sql`+${trips.date}`, firstDate, lastDate);
  const drivers = selectDistances(database, trips.driverId, isInRange, filter);
  const distanceKm = sql<number>`sum(${drivers.distanceKm})`;
  return database
    .select({ driverId: drivers.key, purpose: drivers.purpose, distanceKm })
    .from(drivers)
    .groupBy(({ driverId, purpose }) => [driverId, purpose])
    .having(gt(distanceKm, 0))
    .all();
}

/** The last month with a trip of each year, newest first. Takes one index lookup per year. */
export function readLastMonthsByYear(database: Database, vehicleId?: string): CalendarMonth[] {
  const readLastDate = (condition?: SQL) =>
    database
      .select({ date: max(trips.date) })
      .from(trips)
      .where(and(matchVehicle(trips, vehicleId), condition))
      .get()?.date;
  const months: CalendarMonth[] = [];
  let date = readLastDate();
  while (date) {
    months.push(getMonth(date));
    date = readLastDate(lt(trips.date, `${date.slice(0, 4)}-01-01`));
  }
  return months;
}

export function readTripLog(
  database: Database,
  { id, role }: Pick<Vehicle, 'id' | 'role'>,
): LogEntry[] {
  return buildTripLog(database.select().from(trips).where(eq(trips.vehicleId, id)).all(), role);
}

/** Finds the same gaps as buildTripLog, without loading the trips. */
export function readLogSummary(
  database: Database,
  range: MonthRange,
  { id, role }: Pick<Vehicle, 'id' | 'role'>,
): LogSummary {
  const { firstDate, lastDate } = getDateBounds(range);
  const { startKm, endKm } = trips;
  const isVehicleTrip = eq(trips.vehicleId, id);
  const tripId = sql`coalesce(${trips.originalId}, ${trips.id})`;
  const previousEndKm = sql`max(${endKm}) over (
    order by ${startKm}, ${endKm} rows between unbounded preceding and 1 preceding)`;
  const hasGap =
    role === 'driver' ? sql`false` : sql`${startKm} != min(${previousEndKm}, ${endKm})`;
  const isLate = sql`${tripId} in (
    select ${tripId} from ${trips} where ${isVehicleTrip} and ${trips.unassignedAt} is not null)`;
  return database.get<LogSummary>(sql`
    select total(distanceKm) as distanceKm, total(isFlagged) as flaggedCount
    from (
      select ${trips.date}, ${endKm} - ${startKm} as distanceKm, ${hasGap} or ${isLate} as isFlagged
      from ${trips} where ${isVehicleTrip} and ${isCurrentTrip})
    where date between ${firstDate} and ${lastDate}`);
}
