/** Reads and writes the typed tables without queueing a change. */
import { and, eq, exists, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { photos } from '@/lib/database/schema/photos';
import { conflicts, pendingChanges } from '@/lib/database/schema/sync';
import { deleteRows, isAnyOf, replaceRows, updateRows } from '@/lib/database/statements';
import { getIds } from '@/lib/ids';

import { getRecordTable, getVehicleIdColumn, RECORD_TYPES, type RecordType } from './record-types';
import { RECORD_TABLES } from './registry';

type TrackingTable = typeof pendingChanges | typeof conflicts;

// The server still accepts this file from an unassigned driver. The upload queue removes the row.
const hasPendingDamageFile = sql`(${photos.kind} = 'damage' and ${photos.syncState} = 'synced' and not ${photos.isUploaded})`;

export function matchRecords(table: TrackingTable, type: RecordType, ids: string[]) {
  return and(eq(table.type, type), isAnyOf(table.recordId, ids));
}

export function hasRowIn(table: TrackingTable, type: RecordType): SQL {
  const isSameRecord = and(eq(table.type, type), eq(table.recordId, getRecordTable(type).id));
  return exists(sql`(select 1 from ${table} where ${isSameRecord})`);
}

export function readRecords(database: Database, type: RecordType, ids: string[]): RecordMetadata[] {
  const table = RECORD_TABLES[type];
  return database.select().from(table).where(isAnyOf(table.id, ids)).all();
}

export function refreshSyncStates(database: Database, type: RecordType, ids: string[]): void {
  if (ids.length === 0) return;
  const table = getRecordTable(type);
  const syncState = sql`case
    when ${hasRowIn(conflicts, type)} then 'conflict'
    when ${hasRowIn(pendingChanges, type)} then 'local'
    else 'synced' end`;
  updateRows(database, table, { syncState }, isAnyOf(table.id, ids));
}

export function storeRecords(
  database: Database,
  type: RecordType,
  records: RecordMetadata[],
): void {
  const rows = records.map((record) => ({ ...record, syncState: 'synced' }));
  replaceRows(database, getRecordTable(type), rows);
  refreshSyncStates(database, type, getIds(records));
}

export function removeRecords(database: Database, type: RecordType, ids: string[]): void {
  if (ids.length === 0) return;
  const table = getRecordTable(type);
  deleteRows(database, table, isAnyOf(table.id, ids));
  deleteRows(database, conflicts, matchRecords(conflicts, type, ids));
}

/** Removes the vehicles and their records, except those with a pending change or upload. */
export function removeSyncedVehicleRecords(database: Database, vehicleIds: string[]): void {
  if (vehicleIds.length === 0) return;
  for (const type of RECORD_TYPES) {
    const vehicleIdColumn = getVehicleIdColumn(type);
    if (!vehicleIdColumn) continue;
    const table = RECORD_TABLES[type];
    const hasNoUpload = type === 'photo' ? not(hasPendingDamageFile) : undefined;
    const records = database
      .select({ id: table.id })
      .from(table)
      .where(
        and(isAnyOf(vehicleIdColumn, vehicleIds), not(hasRowIn(pendingChanges, type)), hasNoUpload),
      )
      .all();
    removeRecords(database, type, getIds(records));
  }
}
