import type { MonthRange } from '@/lib/dates/calendar-month';
import { useShareDocument } from '@/lib/documents/use-share-document';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { buildLogDocument } from './log-document';
import { filterByMonths } from './trip-log';
import { useDriverTotals, useHistoryContext, useMonthTotals, useTripLog } from './use-trips';

export function useShareTripLog(vehicle: Vehicle, range: MonthRange) {
  const context = useHistoryContext();
  const entries = filterByMonths(useTripLog(vehicle), range);
  const monthTotals = useMonthTotals(range, { vehicleId: vehicle.id });
  const driverTotals = useDriverTotals(range, { vehicleId: vehicle.id });
  return useShareDocument(() =>
    buildLogDocument({ vehicle, entries, monthTotals, driverTotals }, context),
  );
}
