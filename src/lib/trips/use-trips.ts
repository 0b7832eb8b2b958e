import { useIsFocused } from 'expo-router';

import { useAccount } from '@/lib/auth/use-account';
import type { Database } from '@/lib/database/database';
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
  readLastMonthsByYear,
  readLogSummary,
  readMonthTotals,
  readTripLog,
  type TripFilter,
} from './queries';
import type { DriverTotal, MonthTotal } from './totals';
import type { LogEntry } from './trip-log';

/** Pauses while the screen is covered, so that saving a trip does not sum the whole fleet again. */
function useTripAggregate<Result extends object>(
  key: unknown[],
  read: (database: Database) => Result,
): Result {
  return useLocalQuery({ key, tables: [trips], read, subscribed: useIsFocused() });
}

export function useMonthTotals(range: MonthRange, filter: TripFilter): MonthTotal[] {
  return useTripAggregate(['monthTotals', range, filter], (database) =>
    readMonthTotals(database, range, filter),
  );
}

export function useDriverTotals(range: MonthRange, filter: TripFilter): DriverTotal[] {
  return useTripAggregate(['driverTotals', range, filter], (database) =>
    readDriverTotals(database, range, filter),
  );
}

export function useLastMonthsByYear(vehicleId?: string): CalendarMonth[] {
  return useTripAggregate(['lastMonthsByYear', vehicleId], (database) =>
    readLastMonthsByYear(database, vehicleId),
  );
}

export function useLogSummary(range: MonthRange, { id, role }: Vehicle): LogSummary {
  return useTripAggregate(['logSummary', range, id, role], (database) =>
    readLogSummary(database, range, { id, role }),
  );
}

/** Oldest first, so that a new trip keeps the identity of the cached entries. */
export function useTripLog({ id, role }: Vehicle): LogEntry[] {
  return useLocalQuery({
    key: ['tripLog', id, role],
    tables: [trips],
    read: (database) => readTripLog(database, { id, role }),
  });
}

export function useHistoryContext(): HistoryContext {
  return { locale: useLocale(), accountId: useAccount().id, getName: usePersonNames() };
}
