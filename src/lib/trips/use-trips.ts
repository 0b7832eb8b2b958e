import { eq } from 'drizzle-orm';

import { useAccount } from '@/lib/auth/use-account';
import { trips } from '@/lib/database/schema/fleet';
import { useLocalQuery } from '@/lib/database/use-local-query';
import type { CalendarMonth, MonthRange } from '@/lib/dates/calendar-month';
import { usePersonNames } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import type { HistoryContext } from './history';
import {
  type LogSummary,
  readDriverTotals,
  readLogSummary,
  readMonthTotals,
  readTripMonths,
  type TripFilter,
} from './queries';
import type { DriverTotal, MonthTotal } from './totals';
import { buildTripLog, type LogEntry } from './trip-log';

export function useMonthTotals(range: MonthRange, filter: TripFilter): MonthTotal[] {
  return useLocalQuery({
    key: ['monthTotals', range, filter],
    tables: [trips],
    read: (database) => readMonthTotals(database, range, filter),
  });
}

export function useDriverTotals(range: MonthRange, filter: TripFilter): DriverTotal[] {
  return useLocalQuery({
    key: ['driverTotals', range, filter],
    tables: [trips],
    read: (database) => readDriverTotals(database, range, filter),
  });
}

export function useTripMonths(vehicleId?: string): CalendarMonth[] {
  return useLocalQuery({
    key: ['tripMonths', vehicleId],
    tables: [trips],
    read: (database) => readTripMonths(database, vehicleId),
  });
}

export function useLogSummary(range: MonthRange, { id, role }: Vehicle): LogSummary {
  return useLocalQuery({
    key: ['logSummary', range, id, role],
    tables: [trips],
    read: (database) => readLogSummary(database, range, { id, role }),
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

export function useHistoryContext(): HistoryContext {
  return { locale: useLocale(), accountId: useAccount().id, getName: usePersonNames() };
}
