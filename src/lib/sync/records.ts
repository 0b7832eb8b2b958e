/** The write functions for synced records. Each is one transaction and queues its changes. */
import { and, ne } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { checklistEntries } from '@/lib/database/schema/checklists';
import { pendingChanges } from '@/lib/database/schema/sync';
import { deleteRows, isAnyOf, runTransaction } from '@/lib/database/statements';
import { getIds } from '@/lib/ids';

import { mergeEdit } from './merge-edit';
import { queueChanges } from './queue';
import {
  readRecords,
  removeRecords,
  removeSyncedVehicleRecords,
  storeRecords,
} from './record-storage';
import type { RecordRow, RecordType, RecordValues } from './record-types';

type NewRecord<Type extends RecordType> = RecordValues<Type> & { id?: string };

export function saveRecords(database: Database, type: RecordType, records: RecordMetadata[]): void {
  runTransaction(database, () => {
    queueChanges(database, type, records, 'save');
    storeRecords(database, type, records);
  });
}

export function createRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  newRecords: NewRecord<Type>[],
): void {
  const createdAt = new Date().toISOString();
  const records = newRecords.map((values) => ({
    ...values,
    id: values.id ?? randomUUID(),
    version: 0,
    createdAt,
    updatedAt: createdAt,
    createdBy: null,
  }));
  saveRecords(database, type, records);
}

/** Returns the id of the new record. */
export function createRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  values: NewRecord<Type>,
): string {
  const id = values.id ?? randomUUID();
  createRecords(database, type, [{ ...values, id }]);
  return id;
}

/** original is the row as the user saw it when the edit began; a pull may have replaced it since. */
export function updateRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  original: RecordRow<Type>,
  values: Partial<RecordValues<Type>>,
): void {
  const [current = original] = readRecords(database, type, [original.id]);
  const record = mergeEdit(original, current, values);
  if (record) saveRecords(database, type, [{ ...record, updatedAt: new Date().toISOString() }]);
}

/** Removes everything that belongs to the vehicles, including the unsynced changes. */
function removeVehicleContents(database: Database, vehicleIds: string[]): void {
  const { type, vehicleId } = pendingChanges;
  deleteRows(database, pendingChanges, and(ne(type, 'vehicle'), isAnyOf(vehicleId, vehicleIds)));
  removeSyncedVehicleRecords(database, vehicleIds);
  // Checklist entries are in the user's space, so the server does not delete them with the vehicle.
  const entries = database
    .select()
    .from(checklistEntries)
    .where(isAnyOf(checklistEntries.vehicleId, vehicleIds))
    .all();
  deleteRecords(database, 'checklistEntry', getIds(entries));
}

/** Deleting a vehicle also deletes its records. */
export function deleteRecords(database: Database, type: RecordType, ids: string[]): void {
  runTransaction(database, () => {
    queueChanges(database, type, readRecords(database, type, ids), 'delete');
    removeRecords(database, type, ids);
    if (type === 'vehicle') removeVehicleContents(database, ids);
  });
}
