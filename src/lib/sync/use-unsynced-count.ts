import { usePendingUploadCount } from '@/lib/photos/use-pending-upload-count';

import { useSyncCounts } from './use-sync-status';

/** Counts all that the server lacks: changes, losing versions of conflicts, and photo files. */
export function useUnsyncedCount(): number {
  const { queuedCount, rejectedCount, conflictCount } = useSyncCounts();
  const uploadCount = usePendingUploadCount();
  return queuedCount + rejectedCount + conflictCount + uploadCount;
}
