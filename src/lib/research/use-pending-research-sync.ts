import { useIsMutating } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useEffect } from 'react';

import { useIsOnline } from '@/lib/connectivity';
import { researchRecords } from '@/lib/database/schema/research';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { requestSync } from '@/lib/sync/sync-store';

import { ANALYSIS_MUTATION_KEY } from './use-analysis';
import { readResearch } from './use-research';

const SYNC_INTERVAL_MS = 3000;

/** Keeps syncing while an analysis runs, also one from another device or an earlier app start. */
export function usePendingResearchSync(): void {
  const isOnline = useIsOnline();
  const runningCount = useIsMutating({ mutationKey: ANALYSIS_MUTATION_KEY });
  const hasPendingRecord = useLocalQuery({
    key: ['hasPendingResearch'],
    tables: [researchRecords],
    read: (database) => readResearch(database, eq(researchRecords.status, 'pending'), 1).length > 0,
  });
  const isPolling = isOnline && (runningCount > 0 || hasPendingRecord);

  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(requestSync, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling]);
}
