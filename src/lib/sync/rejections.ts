import { and, eq, isNotNull, ne } from 'drizzle-orm';

import type { RejectionReason } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { pendingChanges } from '@/lib/database/schema/sync';
import { deleteRows, runTransaction, updateRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { getRecordIds, type PendingChange, readPendingChanges } from './queue';
import { matchRecords, removeRecords, storeRecords } from './record-storage';
import { RECORD_TYPES, type RecordType } from './record-types';
import { requestSync } from './sync-store';

/** The rejected changes of one vehicle that have the same cause. */
export interface RejectionGroup {
  key: string;
  reason: RejectionReason;
  changes: PendingChange[];
}

export function readRejectionGroups(database: Database): RejectionGroup[] {
  const changes = database
    .select()
    .from(pendingChanges)
    .where(isNotNull(pendingChanges.rejectionReason))
    .orderBy(ne(pendingChanges.type, 'vehicle'), pendingChanges.changeNumber)
    .all();
  const vehicleReasons = new Map(
    changes
      .filter(({ type }) => type === 'vehicle')
      .map(({ vehicleId, rejectionReason }) => [vehicleId, rejectionReason]),
  );
  const groups = new Map<string, RejectionGroup>();
  for (const change of changes) {
    // The records of a rejected new vehicle are inaccessible only as a consequence of that.
    const vehicleReason =
      change.rejectionReason === 'not_accessible' ? vehicleReasons.get(change.vehicleId) : null;
    const reason = vehicleReason ?? change.rejectionReason;
    if (!reason) continue;
    const key = `${change.vehicleId}:${reason}`;
    const group = groups.get(key) ?? { key, reason, changes: [] };
    group.changes.push(change);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function useRejectionGroups(): RejectionGroup[] {
  return useLocalQuery({
    key: ['rejections'],
    tables: [pendingChanges],
    read: readRejectionGroups,
  });
}

export function useIsOverVehicleLimit(vehicleId: string): boolean {
  const { type, recordId, rejectionReason } = pendingChanges;
  const rejectedVehicles = useLocalQuery({
    key: ['vehiclesOverLimit'],
    tables: [pendingChanges],
    read: (database) =>
      database
        .select({ id: recordId })
        .from(pendingChanges)
        .where(and(eq(type, 'vehicle'), eq(rejectionReason, 'vehicle_limit_reached')))
        .all(),
  });
  return rejectedVehicles.some(({ id }) => id === vehicleId);
}

export function retryChanges(database: Database, changes: PendingChange[]): void {
  for (const type of RECORD_TYPES) {
    const isRetried = matchRecords(pendingChanges, type, getRecordIds(changes, type));
    updateRows(database, pendingChanges, { rejectionReason: null }, isRetried);
  }
  requestSync();
}

function restoreServerRecords(database: Database, type: RecordType, ids: string[]): void {
  const changes = [...readPendingChanges(database, type, ids).values()];
  const serverRecords = changes.flatMap(({ serverRecord }) => serverRecord ?? []);
  const localOnlyChanges = changes.filter(({ serverRecord }) => !serverRecord);
  deleteRows(database, pendingChanges, matchRecords(pendingChanges, type, ids));
  storeRecords(database, type, serverRecords);
  removeRecords(database, type, getRecordIds(localOnlyChanges, type));
}

/** Returns each record to the last state that the server sent; works offline. */
export function discardChanges(database: Database, changes: PendingChange[]): void {
  runTransaction(database, () => {
    for (const type of RECORD_TYPES) {
      restoreServerRecords(database, type, getRecordIds(changes, type));
    }
  });
  requestSync();
}
