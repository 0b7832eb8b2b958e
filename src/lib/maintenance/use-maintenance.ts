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
import { readItems, readVisits } from './queries';

interface DueMaintenanceItem {
  item: MaintenanceItem;
  status: DueStatus;
}

export function useMaintenanceItems(vehicleId: string): MaintenanceItem[] {
  return useLocalQuery({
    key: ['maintenanceItems', vehicleId],
    tables: [maintenanceItems],
    read: (database) => readItems(database, vehicleId),
  });
}

function useCurrentReading(vehicle: Vehicle): MileageReading {
  return { date: useToday(), mileageKm: vehicle.highestMileageKm ?? 0 };
}

export function useMaintenancePlan(vehicle: Vehicle): MaintenancePlan {
  const visits = useLocalQuery({
    key: ['workshopVisits', vehicle.id],
    tables: [workshopVisits],
    read: (database) => readVisits(database, vehicle.id),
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
