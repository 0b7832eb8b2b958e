import { eq } from 'drizzle-orm';

import { type Database, useDatabase } from '@/lib/database/database';
import { checklistEntries } from '@/lib/database/schema/checklists';
import { deleteRows, replaceRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { showErrorToast } from '@/lib/feedback/toast-store';

import type { ChecklistEntries, ChecklistEntry } from './checklist';

export interface Checklist {
  id: string;
  entries: ChecklistEntries;
  updateEntry(itemId: string, changes: Partial<ChecklistEntry>): void;
  clearEntries(): void;
}

function readEntries(database: Database, checklistId: string): ChecklistEntries {
  const rows = database
    .select()
    .from(checklistEntries)
    .where(eq(checklistEntries.checklistId, checklistId))
    .all();
  return Object.fromEntries(rows.map((row) => [row.itemId, row]));
}

function runWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    showErrorToast(error);
  }
}

/** With vehicleId, the entries are separate for that vehicle and are deleted with it. */
export function useChecklist(name: string, vehicleId: string | null = null): Checklist {
  const database = useDatabase();
  const checklistId = vehicleId ? `${name}:${vehicleId}` : name;
  const entries = useLocalQuery({
    key: ['checklist', checklistId],
    tables: [checklistEntries],
    read: () => readEntries(database, checklistId),
  });

  return {
    id: checklistId,
    entries,
    updateEntry: (itemId, changes) =>
      runWrite(() => {
        const entry = readEntries(database, checklistId)[itemId] ?? { isChecked: false, note: '' };
        replaceRows(database, checklistEntries, [
          { ...entry, ...changes, checklistId, itemId, vehicleId },
        ]);
      }),
    clearEntries: () =>
      runWrite(() =>
        deleteRows(database, checklistEntries, eq(checklistEntries.checklistId, checklistId)),
      ),
  };
}
