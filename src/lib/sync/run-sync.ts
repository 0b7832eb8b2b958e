import type { RecordChange, SyncCursor, SyncRequest, SyncResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { cursors, installation } from '@/lib/database/schema/sync';
import { updateRows } from '@/lib/database/statements';

import { applyResponse } from './apply-response';
import { computeCursorDigest } from './cursor-digest';
import { type PendingChange, readInstallation, readNextChanges } from './queue';

export interface SyncTransport {
  fetchCursorDigest(): Promise<string>;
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

function readCursors(database: Database): SyncCursor[] {
  const { spaceId, role, version } = cursors;
  return database.select({ spaceId, role, version }).from(cursors).all();
}

function buildRequest(database: Database, changes: PendingChange[]): SyncRequest {
  return {
    installationId: readInstallation(database).id,
    cursors: readCursors(database),
    changes: changes.map(buildRecordChange),
  };
}

async function hasServerChanges(database: Database, transport: SyncTransport): Promise<boolean> {
  const storedCursors = readCursors(database);
  if (storedCursors.length === 0) return true;
  return (await transport.fetchCursorDigest()) !== (await computeCursorDigest(storedCursors));
}

/**
 * Pushes and pulls page by page until nothing is left. A failed request leaves the queue as it was.
 * Two runs on one database must not overlap.
 */
export async function runSync(database: Database, transport: SyncTransport): Promise<void> {
  // The plan or the number of vehicles may have changed since the previous run.
  let changes = readNextChanges(database, { includeOverLimit: true });
  let hasMore = changes.length > 0 || (await hasServerChanges(database, transport));
  while (hasMore) {
    const response = await transport.sendRequest(buildRequest(database, changes));
    applyResponse(database, changes, response);
    changes = readNextChanges(database, { includeOverLimit: false });
    hasMore = response.hasMore || changes.length > 0;
  }
  updateRows(database, installation, { lastSyncedAt: new Date().toISOString() });
}
