import { and, eq, ne, notInArray } from 'drizzle-orm';

import { useIsOnline } from '@/lib/connectivity';
import type { Database } from '@/lib/database/database';
import { cursors } from '@/lib/database/schema/sync';
import { vehicles } from '@/lib/database/schema/vehicles';
import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { useSyncStore } from '@/lib/sync/sync-store';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

/** The fleet vehicles that the server has listed, but of which no record has been pulled. */
export function countUnpulledVehicles(database: Database): number {
  const isMissing = notInArray(
    cursors.spaceId,
    database.select({ id: vehicles.id }).from(vehicles),
  );
  const condition = and(ne(cursors.role, 'owner'), eq(cursors.version, 0), isMissing);
  return countRows(database, cursors, condition);
}

/** Extends useFirstSyncStatus to an account that joins a fleet after its first sync. */
export function useFleetSyncStatus(): ReturnType<typeof useFirstSyncStatus> {
  const firstSyncStatus = useFirstSyncStatus();
  const isOnline = useIsOnline();
  const hasFailed = useSyncStore((state) => state.hasFailed);
  const hasUnpulledVehicles = useLocalQuery({
    key: ['hasUnpulledVehicles'],
    tables: [cursors, vehicles],
    read: (database) => countUnpulledVehicles(database) > 0,
  });
  if (!hasUnpulledVehicles) return firstSyncStatus;
  return isOnline && !hasFailed ? 'pending' : 'failed';
}
