import type { ChecklistKind } from '@/lib/api/generated';
import { useDatabase } from '@/lib/database/database';
import { checklistEntries } from '@/lib/database/schema/checklists';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { showErrorToast } from '@/lib/feedback/toast-store';

import type { ChecklistEntries, ChecklistEntry } from './checklist';
import { deleteEntries, readEntries, saveEntry } from './entries';

export interface Checklist {
  id: string;
  entries: ChecklistEntries;
  updateEntry(itemId: string, changes: Partial<ChecklistEntry>): void;
  clearEntries(): void;
}

function runWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    showErrorToast(error);
  }
}

/** With vehicleId, the entries are separate for that vehicle. */
export function useChecklist(kind: ChecklistKind, vehicleId: string | null = null): Checklist {
  const database = useDatabase();
  const key = { kind, vehicleId };
  const entries = useLocalQuery({
    key: ['checklist', key],
    tables: [checklistEntries],
    read: () => readEntries(database, key),
  });

  return {
    id: `${kind}:${vehicleId}`,
    entries,
    updateEntry: (itemId, changes) => runWrite(() => saveEntry(database, key, itemId, changes)),
    clearEntries: () => runWrite(() => deleteEntries(database, key)),
  };
}
