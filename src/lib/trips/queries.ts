import { and, between, desc, eq, lt, max, type SQL, sql } from 'drizzle-orm';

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

import { hasCurrentRowId, isCurrentTrip } from './current-trips';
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

const distanceKm = sql<number>`sum(${trips.endKm} - ${trips.startKm})`;

function matchCurrentTrips({ vehicleId, driverId }: TripFilter) {
  if (vehicleId) return and(eq(trips.vehicleId, vehicleId), isCurrentTrip);
  if (driverId) return and(eq(trips.driverId, driverId), isCurrentTrip);
  return hasCurrentRowId;
}

/** Newest month first. */
export function readMonthTotals(
  database: Database,
  range: MonthRange,
  filter: TripFilter,
): MonthTotal[] {
  const { firstDate, lastDate } = getDateBounds(range);
  // Grouping by date follows the index, so SQLite does not sort the trips.
  const days = database
    .select({ date: trips.date, purpose: trips.purpose, distanceKm: distanceKm.as('distance_km') })
    .from(trips)
    .where(and(between(trips.date, firstDate, lastDate), matchCurrentTrips(filter)))
    .groupBy(trips.date, trips.purpose)
    .as('days');
  const month = sql<CalendarMonth>`substr(${days.date}, 1, 7)`;
  return database
    .select({ month, purpose: days.purpose, distanceKm: sql<number>`sum(${days.distanceKm})` })
    .from(days)
    .groupBy(month, days.purpose)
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
  return database
    .select({ driverId: trips.driverId, purpose: trips.purpose, distanceKm })
    .from(trips)
    .where(and(isInRange, matchCurrentTrips(filter)))
    .groupBy(trips.driverId, trips.purpose)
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
