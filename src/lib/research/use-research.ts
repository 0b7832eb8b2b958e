import { useQuery } from '@tanstack/react-query';
import { desc, eq, type SQL } from 'drizzle-orm';

import type { ResearchRecord, SyncedResearch } from '@/lib/api/generated';
import { type Database, useDatabase } from '@/lib/database/database';
import { researchRecords } from '@/lib/database/schema/research';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { storeRecords } from '@/lib/sync/record-storage';

import { useNewestVersion } from './use-newest-version';
import { fetchResearch } from './wait-for-result';

/** Returns the newest records first. */
export function readResearch(database: Database, condition: SQL | undefined, limit: number) {
  const rows: SyncedResearch[] = database
    .select()
    .from(researchRecords)
    .where(condition)
    .orderBy(desc(researchRecords.createdAt))
    .limit(limit)
    .all();
  // The server has validated each result against the schema of its kind.
  return rows as ResearchRecord[];
}

/** Reads the local copy, and asks the server only for a record that has not been pulled yet. */
export function useResearch(researchId: string) {
  const [storedResearch] = useLocalQuery({
    key: ['research', researchId],
    tables: [researchRecords],
    read: (database) => readResearch(database, eq(researchRecords.id, researchId), 1),
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['researchRequest', researchId],
    queryFn: () => fetchResearch(researchId),
    enabled: !storedResearch,
    gcTime: 0,
  });
  const research = useNewestVersion(storedResearch ?? data);
  return { data: research, error: research ? null : error, refetch };
}

export function useResearchList(limit: number, vehicleId?: string): ResearchRecord[] {
  const condition = vehicleId ? eq(researchRecords.vehicleId, vehicleId) : undefined;
  return useLocalQuery({
    key: ['researchList', vehicleId, limit],
    tables: [researchRecords],
    read: (database) => readResearch(database, condition, limit),
  });
}

/** Returns a function that shows a record from an API response before the next sync. */
export function useStoreResearch(): (research: ResearchRecord) => void {
  const database = useDatabase();
  return (research) => storeRecords(database, 'research', [research]);
}
