import { and, eq, isNull, ne, or } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { installation, pendingChanges } from '@/lib/database/schema/sync';
import { replaceRows, updateRows } from '@/lib/database/statements';
import { getIds, indexById } from '@/lib/ids';

import { matchRecords, readRecords } from './record-storage';
import { getVehicleId, type RecordType } from './record-types';
import { requestSync } from './sync-store';

const PAGE_SIZE = 500;

export type PendingChange = typeof pendingChanges.$inferSelect;

export function getRecordIds(changes: PendingChange[], type: RecordType): string[] {
  return changes.filter((change) => change.type === type).map(({ recordId }) => recordId);
}

export function readInstallation(database: Database) {
  const row = database.select().from(installation).get();
  if (!row) throw new Error('The installation table is empty');
  return row;
}

/** Follows the clock, so that a database restored from a backup repeats no number. */
function allocateChangeNumber(database: Database): number {
  const changeNumber = Math.max(readInstallation(database).lastChangeNumber + 1, Date.now());
  updateRows(database, installation, { lastChangeNumber: changeNumber });
  return changeNumber;
}

export function readPendingChanges(database: Database, type: RecordType, ids: string[]) {
  const changes = database
    .select()
    .from(pendingChanges)
    .where(matchRecords(pendingChanges, type, ids))
    .all();
  return new Map(changes.map((change) => [change.recordId, change]));
}

/** Must run before the typed table is written, because it keeps the last synced values. */
export function queueChanges(
  database: Database,
  type: RecordType,
  records: RecordMetadata[],
  operation: 'save' | 'delete',
): void {
  const storedRecords = indexById(readRecords(database, type, getIds(records)));
  const earlierChanges = readPendingChanges(database, type, getIds(records));
  const changeNumber = allocateChangeNumber(database);
  const changes = records.map((record) => {
    const earlierChange = earlierChanges.get(record.id);
    return {
      type,
      recordId: record.id,
      vehicleId: getVehicleId(type, record),
      changeNumber,
      localRecord: operation === 'save' ? record : null,
      serverRecord: earlierChange ? earlierChange.serverRecord : storedRecords.get(record.id),
    };
  });
  replaceRows(database, pendingChanges, changes);
  requestSync();
}

/** Returns the next page to push. Vehicles come first, because their records depend on them. */
export function readNextChanges(
  database: Database,
  { includeOverLimit }: { includeOverLimit: boolean },
): PendingChange[] {
  const { type, rejectionReason, changeNumber } = pendingChanges;
  const isOverLimit = includeOverLimit ? eq(rejectionReason, 'vehicle_limit_reached') : undefined;
  const conditions = [
    and(eq(type, 'vehicle'), or(isNull(rejectionReason), isOverLimit)),
    and(ne(type, 'vehicle'), isNull(rejectionReason)),
  ];
  return conditions
    .flatMap((condition) =>
      database
        .select()
        .from(pendingChanges)
        .where(condition)
        .orderBy(changeNumber)
        .limit(PAGE_SIZE)
        .all(),
    )
    .slice(0, PAGE_SIZE);
}
