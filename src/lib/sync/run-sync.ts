import type { RecordChange, SyncRequest, SyncResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { cursors, installation } from '@/lib/database/schema/sync';
import { updateRows } from '@/lib/database/statements';

import { applyResponse } from './apply-response';
import { type PendingChange, readInstallation, readNextChanges } from './queue';

export type SendSyncRequest = (request: SyncRequest) => Promise<SyncResponse>;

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

function buildRequest(database: Database, changes: PendingChange[]): SyncRequest {
  const { spaceId, role, version } = cursors;
  return {
    installationId: readInstallation(database).id,
    cursors: database.select({ spaceId, role, version }).from(cursors).all(),
    changes: changes.map(buildRecordChange),
  };
}

/**
 * Pushes and pulls page by page until nothing is left. A failed request leaves the queue as it was.
 * Two runs on one database must not overlap.
 */
export async function runSync(database: Database, sendRequest: SendSyncRequest): Promise<void> {
  // The plan or the number of vehicles may have changed since the previous run.
  let changes = readNextChanges(database, { includeOverLimit: true });
  let response: SyncResponse;
  do {
    response = await sendRequest(buildRequest(database, changes));
    applyResponse(database, changes, response);
    changes = readNextChanges(database, { includeOverLimit: false });
  } while (response.hasMore || changes.length > 0);
  updateRows(database, installation, { lastSyncedAt: new Date().toISOString() });
}
