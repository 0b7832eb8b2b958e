import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import {
  type MaintenanceItem,
  maintenanceItems,
  workshopVisits,
} from '@/lib/database/schema/maintenance';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { useToday } from '@/lib/dates/use-today';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { type DueStatus, getDueStatus, sortByUrgency } from './due-status';
import { buildMaintenancePlan, type MaintenancePlan } from './plan';

interface DueMaintenanceItem {
  item: MaintenanceItem;
  status: DueStatus;
}

export function readItem(database: Database, itemId: string): MaintenanceItem | undefined {
  return database.select().from(maintenanceItems).where(eq(maintenanceItems.id, itemId)).get();
}

export function useMaintenanceItems(vehicleId: string): MaintenanceItem[] {
  return useLocalQuery({
    key: ['maintenanceItems', vehicleId],
    tables: [maintenanceItems],
    read: (database) =>
      database
        .select()
        .from(maintenanceItems)
        .where(eq(maintenanceItems.vehicleId, vehicleId))
        .orderBy(maintenanceItems.title)
        .all(),
  });
}

function useCurrentReading(vehicle: Vehicle): MileageReading {
  return { date: useToday(), mileageKm: vehicle.highestMileageKm ?? 0 };
}

export function useMaintenancePlan(vehicle: Vehicle): MaintenancePlan {
  const visits = useLocalQuery({
    key: ['workshopVisits', vehicle.id],
    tables: [workshopVisits],
    read: (database) =>
      database
        .select()
        .from(workshopVisits)
        .where(eq(workshopVisits.vehicleId, vehicle.id))
        .orderBy(workshopVisits.plannedDate)
        .all(),
  });
  return buildMaintenancePlan(useMaintenanceItems(vehicle.id), visits, useCurrentReading(vehicle));
}

/** The open and the booked items, the most urgent first. */
export function useDueItems(vehicle: Vehicle): DueMaintenanceItem[] {
  const current = useCurrentReading(vehicle);
  const unfinishedItems = useMaintenanceItems(vehicle.id).filter((item) => item.status !== 'done');
  return sortByUrgency(unfinishedItems, current).map((item) => ({
    item,
    status: getDueStatus(item, current),
  }));
}
