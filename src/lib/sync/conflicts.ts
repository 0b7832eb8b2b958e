import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { conflicts } from '@/lib/database/schema/sync';
import { deleteRows, runTransaction } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { readRecords, refreshSyncStates } from './record-storage';
import { saveRecords } from './records';
import { RECORD_TABLES } from './registry';

// Further conflicts are read as the first ones are resolved.
const MAX_CONFLICT_COUNT = 20;

export type Conflict = typeof conflicts.$inferSelect & { currentRecord: RecordMetadata };

interface ConflictVersion {
  side: Conflict['losingSide'];
  record: RecordMetadata;
  choice: 'current' | 'losing';
}

export function readConflicts(database: Database): Conflict[] {
  const rows = database
    .select()
    .from(conflicts)
    .orderBy(conflicts.id)
    .limit(MAX_CONFLICT_COUNT)
    .all();
  return rows.flatMap((row) =>
    readRecords(database, row.type, [row.recordId]).map((currentRecord) => ({
      ...row,
      currentRecord,
    })),
  );
}

export function useConflicts(): Conflict[] {
  const tables = [conflicts, ...Object.values(RECORD_TABLES)];
  return useLocalQuery({ key: ['conflicts'], tables, read: readConflicts });
}

/** Returns the version of this device, then that of the other one. */
export function getConflictVersions(conflict: Conflict): ConflictVersion[] {
  return (['local', 'remote'] as const).map((side) =>
    side === conflict.losingSide
      ? { side, record: conflict.losingRecord, choice: 'losing' }
      : { side, record: conflict.currentRecord, choice: 'current' },
  );
}

/** Choosing the losing values saves them as a new edit. */
export function resolveConflict(
  database: Database,
  conflict: Conflict,
  choice: ConflictVersion['choice'],
): void {
  const { id, type, recordId, losingRecord, currentRecord } = conflict;
  runTransaction(database, () => {
    deleteRows(database, conflicts, eq(conflicts.id, id));
    refreshSyncStates(database, type, [recordId]);
    if (choice === 'current') return;
    const updatedAt = new Date().toISOString();
    saveRecords(database, type, [{ ...losingRecord, version: currentRecord.version, updatedAt }]);
  });
}
