import { and, eq } from 'drizzle-orm';

import type { SyncCursor, SyncResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { cursors, installation, pendingChanges } from '@/lib/database/schema/sync';
import {
  deleteRows,
  isAnyOf,
  replaceRows,
  runTransaction,
  updateRows,
} from '@/lib/database/statements';
import { getIds, indexById } from '@/lib/ids';

import { applyResults } from './apply-results';
import { type PendingChange, readPendingChanges } from './queue';
import { removeRecords, removeSyncedVehicleRecords, storeRecords } from './record-storage';
import { RECORD_TYPES, type RecordType } from './record-types';

/** Removes the vehicles that are no longer accessible, or that the account now only drives. */
function removeOutdatedSpaces(
  database: Database,
  sent: SyncCursor[],
  response: SyncResponse,
): void {
  const roles = new Map(response.cursors.map(({ spaceId, role }) => [spaceId, role]));
  const spaceIds = sent
    .filter(({ spaceId, role }) => {
      const newRole = roles.get(spaceId);
      return newRole === undefined || (newRole === 'driver' && role !== 'driver');
    })
    .map(({ spaceId }) => spaceId);
  if (spaceIds.length === 0) return;
  deleteRows(database, cursors, isAnyOf(cursors.spaceId, spaceIds));
  removeSyncedVehicleRecords(database, spaceIds);
  const isAffected = isAnyOf(pendingChanges.vehicleId, spaceIds);
  updateRows(database, pendingChanges, { serverRecord: null }, isAffected);
}

/** Queues the records again that were rejected because the server did not list their vehicle. */
function requeueNewSpaces(database: Database, sent: SyncCursor[], response: SyncResponse): void {
  const sentIds = new Set(sent.map(({ spaceId }) => spaceId));
  const newIds = response.cursors.map(({ spaceId }) => spaceId).filter((id) => !sentIds.has(id));
  const { rejectionReason, vehicleId } = pendingChanges;
  const isAccessibleNow = and(eq(rejectionReason, 'not_accessible'), isAnyOf(vehicleId, newIds));
  updateRows(database, pendingChanges, { rejectionReason: null }, isAccessibleNow);
}

function storeCursors(database: Database, sent: SyncCursor[], response: SyncResponse): void {
  const sentById = new Map(sent.map((cursor) => [cursor.spaceId, cursor]));
  const mileages = new Map(
    response.mileages.map((item) => [item.vehicleId, item.highestMileageKm]),
  );
  const changedCursors = response.cursors
    .filter(({ spaceId, role, version }) => {
      const sentCursor = sentById.get(spaceId);
      return sentCursor?.version !== version || sentCursor.role !== role;
    })
    .map((cursor) => ({ ...cursor, serverMileageKm: mileages.get(cursor.spaceId) }));
  replaceRows(database, cursors, changedCursors);
}

/** A record with a pending change keeps its local values; the pulled ones are kept beside them. */
function applyPull(database: Database, type: RecordType, response: SyncResponse): void {
  const records: RecordMetadata[] = response.records[type];
  const deletedIds = getIds(response.deletions.filter((deletion) => deletion.type === type));
  if (records.length + deletedIds.length === 0) return;

  const changes = readPendingChanges(database, type, [...getIds(records), ...deletedIds]);
  const recordsById = indexById(records);
  const updatedChanges = [...changes.values()].map((change) => ({
    ...change,
    serverRecord: deletedIds.includes(change.recordId) ? null : recordsById.get(change.recordId),
  }));
  const replacedRecords = records.filter(({ id }) => !changes.has(id));
  const removedIds = deletedIds.filter((id) => !changes.has(id));
  replaceRows(database, pendingChanges, updatedChanges);
  storeRecords(database, type, replacedRecords);
  removeRecords(database, type, removedIds);
}

/** An accepted record leaves the device if the account can no longer access its vehicle. */
function removeUnlistedRecords(database: Database, sent: PendingChange[], response: SyncResponse) {
  const listedIds = new Set(response.cursors.map(({ spaceId }) => spaceId));
  const vehicleIds = sent.flatMap(({ vehicleId }) => vehicleId ?? []);
  const unlistedIds = vehicleIds.filter((id) => !listedIds.has(id));
  removeSyncedVehicleRecords(database, unlistedIds);
}

export function applyResponse(
  database: Database,
  sentCursors: SyncCursor[],
  sentChanges: PendingChange[],
  response: SyncResponse,
): void {
  runTransaction(database, () => {
    updateRows(database, installation, { epoch: response.epoch });
    removeOutdatedSpaces(database, sentCursors, response);
    storeCursors(database, sentCursors, response);
    for (const type of RECORD_TYPES) {
      applyResults(database, type, sentChanges, response);
      applyPull(database, type, response);
    }
    requeueNewSpaces(database, sentCursors, response);
    removeUnlistedRecords(database, sentChanges, response);
  });
}
