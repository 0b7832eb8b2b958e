import { desc, isNotNull, isNull } from 'drizzle-orm';

import { useIsOnline } from '@/lib/connectivity';
import type { Database } from '@/lib/database/database';
import { conflicts, pendingChanges } from '@/lib/database/schema/sync';
import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';

import type { PendingChange } from './queue';
import { useSyncStore } from './sync-store';
import { useLastSyncedAt } from './use-last-synced-at';

export type SyncStatus = 'attention' | 'offline' | 'failed' | 'syncing' | 'synced';

interface SyncCounts {
  queuedCount: number;
  rejectedCount: number;
  conflictCount: number;
}

function readSyncCounts(database: Database): SyncCounts {
  return {
    queuedCount: countRows(database, pendingChanges, isNull(pendingChanges.rejectionReason)),
    rejectedCount: countRows(database, pendingChanges, isNotNull(pendingChanges.rejectionReason)),
    conflictCount: countRows(database, conflicts),
  };
}

export function useSyncCounts(): SyncCounts {
  const tables = [pendingChanges, conflicts];
  return useLocalQuery({ key: ['syncCounts'], tables, read: readSyncCounts });
}

/** A run with nothing to push does not count as syncing, so the status does not change. */
export function useSyncStatus(): SyncStatus {
  const { queuedCount, rejectedCount, conflictCount } = useSyncCounts();
  const isOnline = useIsOnline();
  const hasFailed = useSyncStore((state) => state.hasFailed);
  const lastSyncedAt = useLastSyncedAt();
  if (rejectedCount + conflictCount > 0) return 'attention';
  if (!isOnline) return 'offline';
  if (hasFailed) return 'failed';
  return queuedCount > 0 || lastSyncedAt === null ? 'syncing' : 'synced';
}

export function useLatestQueuedChanges(limit: number): PendingChange[] {
  return useLocalQuery({
    key: ['queuedChanges', limit],
    tables: [pendingChanges],
    read: (database) =>
      database
        .select()
        .from(pendingChanges)
        .where(isNull(pendingChanges.rejectionReason))
        .orderBy(desc(pendingChanges.changeNumber))
        .limit(limit)
        .all(),
  });
}
