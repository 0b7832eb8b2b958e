import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { AccessRole } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { cursors } from '@/lib/database/schema/sync';
import { vehicles } from '@/lib/database/schema/vehicles';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { highestMileageKm, MILEAGE_TABLES } from './highest-mileage';

export type Vehicle = typeof vehicles.$inferSelect & {
  highestMileageKm: number | null;
  role: AccessRole;
};

export function readVehicles(database: Database): Vehicle[] {
  // A vehicle without a cursor has not synced yet.
  const role = sql<AccessRole>`coalesce(${cursors.role}, 'owner')`;
  return database
    .select({ ...getTableColumns(vehicles), highestMileageKm, role })
    .from(vehicles)
    .leftJoin(cursors, eq(cursors.spaceId, vehicles.id))
    .orderBy(vehicles.createdAt, vehicles.id)
    .all();
}

/** All vehicles, also sold ones, oldest first. */
export function useVehicles(): Vehicle[] {
  return useLocalQuery({ key: ['vehicles'], tables: MILEAGE_TABLES, read: readVehicles });
}

export function useVehicle(vehicleId: string | null | undefined): Vehicle | null {
  return useVehicles().find((vehicle) => vehicle.id === vehicleId) ?? null;
}
