import { desc } from 'drizzle-orm';

import {
  type AuditPlan,
  auditPlans,
  type AuditResult,
  auditResults,
} from '@/lib/database/schema/fleet';
import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { useWithVehicles } from '@/lib/fleet/fleet-vehicles';
import { matchVehicle } from '@/lib/fleet/match-vehicle';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export type VehicleAuditPlan = AuditPlan & { vehicle: Vehicle };
export type VehicleAuditResult = AuditResult & { vehicle: Vehicle };

/** Earliest due date first. */
export function useStoredAuditPlans(vehicleId?: string): AuditPlan[] {
  return useLocalQuery({
    key: ['auditPlans', vehicleId],
    tables: [auditPlans],
    read: (database) =>
      database
        .select()
        .from(auditPlans)
        .where(matchVehicle(auditPlans, vehicleId))
        .orderBy(auditPlans.nextDue, auditPlans.id)
        .all(),
  });
}

/** The plans of unsold vehicles, earliest due date first. */
export function useAuditPlans(vehicleId?: string): VehicleAuditPlan[] {
  return useWithVehicles(useStoredAuditPlans(vehicleId)).filter(({ vehicle }) => !vehicle.isSold);
}

export function useAuditPlan(planId: string): VehicleAuditPlan | undefined {
  return useAuditPlans().find(({ id }) => id === planId);
}

/** Newest first. */
export function useAuditResults(vehicleId?: string): VehicleAuditResult[] {
  const results = useLocalQuery({
    key: ['auditResults', vehicleId],
    tables: [auditResults],
    read: (database) =>
      database
        .select()
        .from(auditResults)
        .where(matchVehicle(auditResults, vehicleId))
        .orderBy(desc(auditResults.date), desc(auditResults.createdAt))
        .all(),
  });
  return useWithVehicles(results);
}

export function useAuditResultCount(vehicleId?: string): number {
  return useLocalQuery({
    key: ['auditResultCount', vehicleId],
    tables: [auditResults],
    read: (database) => countRows(database, auditResults, matchVehicle(auditResults, vehicleId)),
  });
}

export function useCanEditAudits(): boolean {
  return useEditableOrganization()?.plan === 'business_pro';
}
