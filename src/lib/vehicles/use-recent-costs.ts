import { and, between, eq, sum } from 'drizzle-orm';

import { diaryEntries } from '@/lib/database/schema/diary';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { getDateBounds } from '@/lib/dates/calendar-month';
import { getMonthRange } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';

/** The diary's total for the last 12 months; null if they have no entry. */
export function useRecentCostCents(vehicleId: string): number | null {
  const { firstDate, lastDate } = getDateBounds(getMonthRange('last12Months', useToday()));
  const isRecent = between(diaryEntries.date, firstDate, lastDate);
  return useLocalQuery({
    key: ['recentCosts', vehicleId, lastDate],
    tables: [diaryEntries],
    read: (database) =>
      database
        .select({ cents: sum(diaryEntries.amountCents).mapWith(Number) })
        .from(diaryEntries)
        .where(and(eq(diaryEntries.vehicleId, vehicleId), isRecent))
        .get()?.cents ?? null,
  });
}
