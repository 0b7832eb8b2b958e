import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { checklistEntries, type ChecklistEntryRow } from '@/lib/database/schema/checklists';
import { runTransaction } from '@/lib/database/statements';
import { getIds } from '@/lib/ids';
import { createRecord, deleteRecords, updateRecord } from '@/lib/sync/records';

import type { ChecklistEntries, ChecklistEntry } from './checklist';

type ChecklistKey = Pick<ChecklistEntryRow, 'kind' | 'vehicleId'>;

/** Oldest first. The id breaks a tie, so that every device has the same order. */
function readRows(database: Database, { kind, vehicleId }: ChecklistKey): ChecklistEntryRow[] {
  const hasVehicleId = vehicleId
    ? eq(checklistEntries.vehicleId, vehicleId)
    : isNull(checklistEntries.vehicleId);
  return database
    .select()
    .from(checklistEntries)
    .where(and(eq(checklistEntries.kind, kind), hasVehicleId))
    .orderBy(checklistEntries.createdAt, checklistEntries.id)
    .all();
}

/** Two devices can each create a row for one item before they sync. */
function mergeRows(rows: ChecklistEntryRow[]): ChecklistEntry {
  const notes = new Set(rows.map((row) => row.note).filter(Boolean));
  return { isChecked: rows.some((row) => row.isChecked), note: [...notes].join('\n') };
}

export function readEntries(database: Database, key: ChecklistKey): ChecklistEntries {
  const rows = readRows(database, key);
  return Object.fromEntries(
    rows.map(({ itemId }) => [itemId, mergeRows(rows.filter((row) => row.itemId === itemId))]),
  );
}

/** Leaves one row for itemId. */
export function saveEntry(
  database: Database,
  key: ChecklistKey,
  itemId: string,
  changes: Partial<ChecklistEntry>,
): void {
  const rows = readRows(database, key).filter((row) => row.itemId === itemId);
  const entry = { ...mergeRows(rows), ...changes };
  const [firstRow, ...duplicateRows] = rows;
  runTransaction(database, () => {
    if (firstRow) updateRecord(database, 'checklistEntry', firstRow, entry);
    else createRecord(database, 'checklistEntry', { ...key, itemId, ...entry });
    if (duplicateRows.length > 0) deleteRecords(database, 'checklistEntry', getIds(duplicateRows));
  });
}

export function deleteEntries(database: Database, key: ChecklistKey): void {
  deleteRecords(database, 'checklistEntry', getIds(readRows(database, key)));
}
