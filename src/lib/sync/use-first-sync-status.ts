import { useIsOnline } from '@/lib/connectivity';

import { useSyncStore } from './sync-store';
import { useLastSyncedAt } from './use-last-synced-at';

/** Until the first sync is complete, a vehicle can exist without being on this device. */
export function useFirstSyncStatus(): 'pending' | 'failed' | 'complete' {
  const lastSyncedAt = useLastSyncedAt();
  const isOnline = useIsOnline();
  const hasFailed = useSyncStore((state) => state.hasFailed);
  if (lastSyncedAt !== null) return 'complete';
  return isOnline && !hasFailed ? 'pending' : 'failed';
}
