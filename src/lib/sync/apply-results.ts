import { eq } from 'drizzle-orm';

import type { SyncResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { conflicts, cursors, pendingChanges } from '@/lib/database/schema/sync';
import { deleteRows, replaceRows, updateRows } from '@/lib/database/statements';
import { indexById } from '@/lib/ids';

import { getRecordIds, type PendingChange, readPendingChanges } from './queue';
import { matchRecords, refreshSyncStates, storeRecords } from './record-storage';
import type { RecordType } from './record-types';

/** The later edit wins, and the other one is kept until the user has chosen. */
function storeConflict(
  database: Database,
  change: PendingChange,
  serverRecord: RecordMetadata | undefined,
  serverTime: string,
): void {
  const { type, recordId, vehicleId, localRecord } = change;
  if (!localRecord || !serverRecord) {
    throw new Error(`The conflict of recordId=${recordId} lacks one of its versions`);
  }
  const localTime = Math.min(Date.parse(localRecord.updatedAt), Date.parse(serverTime));
  const losingSide = localTime > Date.parse(serverRecord.updatedAt) ? 'remote' : 'local';
  const losingRecord = losingSide === 'remote' ? serverRecord : localRecord;
  replaceRows(database, conflicts, [{ type, recordId, vehicleId, losingSide, losingRecord }]);

  if (losingSide === 'local') {
    deleteRows(database, pendingChanges, matchRecords(pendingChanges, type, [recordId]));
    return;
  }
  const rebasedRecord = { ...localRecord, version: serverRecord.version };
  replaceRows(database, pendingChanges, [
    { ...change, localRecord: rebasedRecord, rejectionReason: null },
  ]);
  storeRecords(database, type, [rebasedRecord]);
}

function storeRejections(database: Database, rejectedChanges: PendingChange[]): void {
  replaceRows(database, pendingChanges, rejectedChanges);
  for (const { type, recordId, localRecord } of rejectedChanges) {
    // The vehicle's records were removed with it, so they have to be pulled again.
    if (type === 'vehicle' && !localRecord) {
      updateRows(database, cursors, { version: 0 }, eq(cursors.spaceId, recordId));
    }
  }
}

/** Settles the sent changes of one type. One that was edited again in the meantime stays queued. */
export function applyResults(
  database: Database,
  type: RecordType,
  sentChanges: PendingChange[],
  response: SyncResponse,
): void {
  const sentIds = getRecordIds(sentChanges, type);
  if (sentIds.length === 0) return;
  const queuedChanges = readPendingChanges(database, type, sentIds);
  const serverRecords = indexById<RecordMetadata>(response.records[type]);
  const acceptedIds: string[] = [];
  const rejectedChanges: PendingChange[] = [];

  response.results.forEach(({ status, rejectionReason }, index) => {
    const sentChange = sentChanges[index];
    if (sentChange?.type !== type) return;
    const change = queuedChanges.get(sentChange.recordId);
    if (change?.changeNumber !== sentChange.changeNumber) return;

    if (status === 'accepted') acceptedIds.push(change.recordId);
    else if (status === 'rejected') rejectedChanges.push({ ...change, rejectionReason });
    else storeConflict(database, change, serverRecords.get(change.recordId), response.serverTime);
  });

  deleteRows(database, pendingChanges, matchRecords(pendingChanges, type, acceptedIds));
  refreshSyncStates(database, type, acceptedIds);
  storeRejections(database, rejectedChanges);
}
