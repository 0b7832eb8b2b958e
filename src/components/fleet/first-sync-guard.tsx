import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/skeleton';
import { useFleetSyncStatus } from '@/lib/fleet/use-fleet-sync-status';

import { IncompleteSyncNotice } from './incomplete-sync-notice';

/** Hides an empty state while the records may not have reached this device yet. */
export function FirstSyncGuard({ children }: { children: ReactNode }) {
  const syncStatus = useFleetSyncStatus();
  if (syncStatus === 'complete') return children;
  return (
    <>
      <IncompleteSyncNotice />
      {syncStatus === 'pending' && <Skeleton heights={[104, 56, 56, 56]} />}
    </>
  );
}
