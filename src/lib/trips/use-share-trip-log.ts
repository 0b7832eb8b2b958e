import { useAccount } from '@/lib/auth/use-account';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { usePersonNames } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import type { HistoryContext } from './history';
import { buildLogDocument } from './log-document';
import { useTripLog, useTripTotals } from './queries';
import { filterByMonths } from './trip-log';

export function useHistoryContext(): HistoryContext {
  return { locale: useLocale(), accountId: useAccount().id, getName: usePersonNames() };
}

export function useShareTripLog(vehicle: Vehicle, range: MonthRange) {
  const context = useHistoryContext();
  const entries = filterByMonths(useTripLog(vehicle), range);
  const totals = useTripTotals(range, vehicle.id);
  return useShareDocument(() => buildLogDocument({ vehicle, entries, totals }, context));
}
