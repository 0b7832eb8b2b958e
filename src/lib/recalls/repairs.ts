import { eq } from 'drizzle-orm';

import type { Recall } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { recallRepairs } from '@/lib/database/schema/recalls';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { createRecord, deleteRecords } from '@/lib/sync/records';

function readRepairs(database: Database, vehicleId: string) {
  return database.select().from(recallRepairs).where(eq(recallRepairs.vehicleId, vehicleId)).all();
}

/** Returns the recalls that are not marked as repaired; without a vehicle, all of them. */
export function useOpenRecalls(recalls: Recall[], vehicleId: string | undefined): Recall[] {
  const repairs = useLocalQuery({
    key: ['recallRepairs', vehicleId],
    tables: [recallRepairs],
    read: (database) => (vehicleId ? readRepairs(database, vehicleId) : []),
  });
  const repairedIds = new Set(repairs.map((repair) => repair.campaignId));
  return recalls.filter((recall) => !repairedIds.has(recall.campaignId));
}

export function toggleRepairMark(database: Database, vehicleId: string, campaignId: string): void {
  // Two offline devices can each have marked the same campaign.
  const repairIds = readRepairs(database, vehicleId)
    .filter((repair) => repair.campaignId === campaignId)
    .map((repair) => repair.id);
  if (repairIds.length > 0) deleteRecords(database, 'recallRepair', repairIds);
  else createRecord(database, 'recallRepair', { vehicleId, campaignId });
}
