import { and, eq } from 'drizzle-orm';

import { photos } from '@/lib/database/schema/photos';
import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { useSyncCounts } from './use-sync-status';

/** Counts the photos whose record has synced but whose file has not. */
export function usePendingUploadCount(): number {
  return useLocalQuery({
    key: ['pendingUploadCount'],
    tables: [photos],
    read: (database) =>
      countRows(
        database,
        photos,
        and(eq(photos.syncState, 'synced'), eq(photos.isUploaded, false)),
      ),
  });
}

/** Counts all that the server lacks: changes, losing versions of conflicts, and photo files. */
export function useUnsyncedCount(): number {
  const { queuedCount, rejectedCount, conflictCount } = useSyncCounts();
  const uploadCount = usePendingUploadCount();
  return queuedCount + rejectedCount + conflictCount + uploadCount;
}
