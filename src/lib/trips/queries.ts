import { and, between, desc, eq, sql } from 'drizzle-orm';

import { trips } from '@/lib/database/schema/fleet';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { getDateBounds, type CalendarMonth, type MonthRange } from '@/lib/dates/calendar-month';
import { matchVehicle } from '@/lib/fleet/match-vehicle';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { isCurrentTrip } from './current-trips';
import type { TripTotal } from './totals';
import { buildTripLog, type LogEntry } from './trip-log';

const tripMonth = sql<CalendarMonth>`substr(${trips.date}, 1, 7)`;

/** Newest month first. Without vehicleId, the totals cover all vehicles. */
export function useTripTotals(range: MonthRange, vehicleId?: string): TripTotal[] {
  const { firstDate, lastDate } = getDateBounds(range);
  const isInRange = between(trips.date, firstDate, lastDate);
  return useLocalQuery({
    key: ['tripTotals', range, vehicleId],
    tables: [trips],
    read: (database) =>
      database
        .select({
          driverId: trips.driverId,
          month: tripMonth,
          purpose: trips.purpose,
          distanceKm: sql<number>`sum(${trips.endKm} - ${trips.startKm})`,
        })
        .from(trips)
        .where(and(matchVehicle(trips, vehicleId), isInRange, isCurrentTrip))
        .groupBy(tripMonth, trips.driverId, trips.purpose)
        .orderBy(desc(tripMonth))
        .all(),
  });
}

/** The months that have a trip, newest first. */
export function useTripMonths(vehicleId?: string): CalendarMonth[] {
  return useLocalQuery({
    key: ['tripMonths', vehicleId],
    tables: [trips],
    read: (database) =>
      database
        .selectDistinct({ month: tripMonth })
        .from(trips)
        .where(matchVehicle(trips, vehicleId))
        .orderBy(desc(tripMonth))
        .all()
        .map(({ month }) => month),
  });
}

export function useTripLog({ id, role }: Vehicle): LogEntry[] {
  return useLocalQuery({
    key: ['tripLog', id, role],
    tables: [trips],
    read: (database) =>
      buildTripLog(database.select().from(trips).where(eq(trips.vehicleId, id)).all(), role),
  });
}
