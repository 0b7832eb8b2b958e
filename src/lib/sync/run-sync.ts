import type {
  RecordChange,
  SyncCursor,
  SyncDigest,
  SyncRequest,
  SyncResponse,
} from '@/lib/api/generated';
import { waitForBatchedTransaction } from '@/lib/database/batched-transaction';
import type { Database } from '@/lib/database/database';
import { cursors, installation } from '@/lib/database/schema/sync';
import { isAnyOf, updateRows } from '@/lib/database/statements';
import { deferTableChanges } from '@/lib/database/table-changes';

import { applyResponse } from './apply-response';
import { computeCursorDigest } from './cursor-digest';
import { type PendingChange, readInstallation, readNextChanges } from './queue';
import { recoverFromServerRestore } from './server-restore';

export interface SyncTransport {
  fetchDigest(): Promise<SyncDigest>;
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
}

function buildRecordChange(change: PendingChange): RecordChange {
  const { type, recordId, changeNumber, localRecord } = change;
  return {
    type,
    id: recordId,
    changeNumber,
    baseVersion: localRecord?.version,
    updatedAt: localRecord?.updatedAt,
    values: localRecord && { ...localRecord },
  };
}

function readCursors(database: Database, spaceIds?: string[]): SyncCursor[] {
  const { spaceId, role, version } = cursors;
  const condition = spaceIds && isAnyOf(spaceId, spaceIds);
  return database.select({ spaceId, role, version }).from(cursors).where(condition).all();
}

/** A push pulls only the spaces that it writes to, so its size is independent of the vehicle count. */
function buildRequest(database: Database, changes: PendingChange[]): SyncRequest {
  const { id, accountId, epoch } = readInstallation(database);
  const vehicleIds = new Set(changes.flatMap(({ vehicleId }) => vehicleId ?? []));
  const spaceIds = changes.length > 0 ? [accountId, ...vehicleIds] : undefined;
  return {
    installationId: id,
    epoch,
    spaceIds,
    cursors: readCursors(database, spaceIds),
    changes: changes.map(buildRecordChange),
  };
}

async function hasServerChanges(database: Database, digest: SyncDigest): Promise<boolean> {
  if (digest.epoch !== readInstallation(database).epoch) return true;
  return digest.cursorDigest !== (await computeCursorDigest(readCursors(database)));
}

/** Returns whether the server has further changes. */
async function exchangePage(
  database: Database,
  transport: SyncTransport,
  changes: PendingChange[],
): Promise<boolean> {
  const request = buildRequest(database, changes);
  const response = await transport.sendRequest(request);
  await waitForBatchedTransaction();
  if (request.epoch && request.epoch !== response.epoch) {
    recoverFromServerRestore(database, response.epoch);
    return true;
  }
  // Otherwise, every active local query would run again after each page.
  deferTableChanges(() => applyResponse(database, request.cursors, changes, response));
  return request.spaceIds ? hasServerChanges(database, response) : response.hasMore;
}

/**
 * Pushes and pulls page by page until nothing is left. A failed request leaves the queue as it was.
 * Two runs on one database must not overlap.
 */
export async function runSync(database: Database, transport: SyncTransport): Promise<void> {
  await waitForBatchedTransaction();
  // The plan or the number of vehicles may have changed since the previous run.
  let changes = readNextChanges(database, { includeOverLimit: true });
  let hasMore =
    changes.length > 0 ||
    readInstallation(database).epoch === null ||
    (await hasServerChanges(database, await transport.fetchDigest()));
  while (hasMore || changes.length > 0) {
    hasMore = await exchangePage(database, transport, changes);
    await waitForBatchedTransaction();
    changes = readNextChanges(database, { includeOverLimit: false });
  }
  updateRows(database, installation, { lastSyncedAt: new Date().toISOString() });
}
