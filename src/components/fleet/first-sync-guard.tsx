import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/skeleton';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

import { IncompleteSyncNotice } from './incomplete-sync-notice';

/** Hides an empty state while the records may not have reached this device yet. */
export function FirstSyncGuard({ children }: { children: ReactNode }) {
  const syncStatus = useFirstSyncStatus();
  if (syncStatus === 'complete') return children;
  return (
    <>
      <IncompleteSyncNotice />
      {syncStatus === 'pending' && <Skeleton heights={[104, 56, 56, 56]} />}
    </>
  );
}
