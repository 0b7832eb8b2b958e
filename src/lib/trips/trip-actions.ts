import { randomUUID } from 'expo-crypto';

import type { Database } from '@/lib/database/database';
import type { RecordValues } from '@/lib/sync/record-types';
import { createRecord } from '@/lib/sync/records';

import type { TripFormValues } from './trip-form';
import type { LogEntry } from './trip-log';

export function logTrip(
  database: Database,
  vehicleId: string,
  driverId: string,
  values: TripFormValues,
): void {
  createRecord(database, 'trip', {
    ...values,
    vehicleId,
    driverId,
    revision: 0,
    isCancellation: false,
  });
}

/** Appends a revision. The server renumbers it if another one arrives first. */
export function reviseTrip(
  database: Database,
  entry: LogEntry,
  changes: Partial<RecordValues<'trip'>>,
): void {
  createRecord(database, 'trip', {
    ...entry.trip,
    ...changes,
    id: randomUUID(),
    originalId: entry.id,
    revision: entry.trip.revision + 1,
    receivedAt: null,
    unassignedAt: null,
  });
}
