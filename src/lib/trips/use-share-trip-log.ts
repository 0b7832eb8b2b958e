import { useDatabase } from '@/lib/database/database';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useFleetSyncStatus } from '@/lib/fleet/use-fleet-sync-status';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { buildLogDocument } from './log-document';
import { readDriverTotals, readMonthTotals, readTripLog } from './queries';
import { filterByMonths } from './trip-log';
import { useHistoryContext } from './use-trips';

export function useShareTripLog(vehicle: Vehicle, range: MonthRange) {
  const database = useDatabase();
  const context = useHistoryContext();
  const isComplete = useFleetSyncStatus() === 'complete';
  return useShareDocument(() => {
    const entries = filterByMonths(readTripLog(database, vehicle), range);
    const monthTotals = readMonthTotals(database, range, { vehicleId: vehicle.id });
    const driverTotals = readDriverTotals(database, range, { vehicleId: vehicle.id });
    return buildLogDocument({ vehicle, entries, monthTotals, driverTotals, isComplete }, context);
  });
}
