import { eq, or } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { cursors, installation, pendingChanges } from '@/lib/database/schema/sync';
import { deleteRows, runTransaction, updateRows } from '@/lib/database/statements';

import { readInstallation } from './queue';
import { hasRowIn } from './record-storage';
import { RECORD_TYPES, type RecordType } from './record-types';
import { saveRecords } from './records';
import { PULL_ONLY_TYPES, RECORD_TABLES } from './registry';

/** Leaves out the records of other accounts, because a push would make this one their author. */
function requeueRecords(database: Database, type: RecordType, accountId: string): void {
  const table = RECORD_TABLES[type];
  // An accepted record keeps version 0 and lacks createdBy until the pull has reached it.
  const isOwnRecord = or(eq(table.createdBy, accountId), eq(table.version, 0));
  const records = database
    .select()
    .from(table)
    .where(or(isOwnRecord, hasRowIn(pendingChanges, type)))
    // The server numbers the revisions of a trip in order of arrival.
    .orderBy(eq(table.version, 0), table.version, table.createdAt)
    .all();
  // With version 0, the server reports a conflict instead of overwriting another device's values.
  const unversionedRecords = records.map((record) => ({ ...record, version: 0 }));
  saveRecords(database, type, unversionedRecords);
}

/** The server's database is a backup, so everything has to be pushed and pulled again. */
export function recoverFromServerRestore(database: Database, epoch: string): void {
  const { accountId } = readInstallation(database);
  runTransaction(database, () => {
    for (const type of RECORD_TYPES) {
      if (PULL_ONLY_TYPES.includes(type)) deleteRows(database, RECORD_TABLES[type], undefined);
      else requeueRecords(database, type, accountId);
    }
    updateRows(database, cursors, { version: 0 });
    updateRows(database, installation, { epoch });
  });
}
