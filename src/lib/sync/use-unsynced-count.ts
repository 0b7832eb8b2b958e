import { and, eq } from 'drizzle-orm';

import { photos } from '@/lib/database/schema/photos';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { useSyncCounts } from './use-sync-status';

const isAwaitingUpload = and(eq(photos.syncState, 'synced'), eq(photos.isUploaded, false));

/** Counts all that the server lacks: changes, losing versions of conflicts, and photo files. */
export function useUnsyncedCount(): number {
  const { queuedCount, rejectedCount, conflictCount } = useSyncCounts();
  const uploadCount = useLocalQuery({
    key: ['uploadCount'],
    tables: [photos],
    read: (database) => database.select().from(photos).where(isAwaitingUpload).all().length,
  });
  return queuedCount + rejectedCount + conflictCount + uploadCount;
}
