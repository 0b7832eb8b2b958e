import { eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';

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

const FIELDS: Record<keyof Vehicle, SQLWrapper> = {
  ...getTableColumns(vehicles),
  isSold: sql`json(iif(${vehicles.isSold}, 'true', 'false'))`,
  highestMileageKm,
  // A vehicle without a cursor has not synced yet.
  role: sql`coalesce(${cursors.role}, 'owner')`,
};

/** Each row is read as one JSON text, because converting its columns one by one is slower. */
export function readVehicles(database: Database): Vehicle[] {
  const members = Object.entries(FIELDS).map(([name, value]) => sql`${name}, ${value}`);
  return database
    .select({ json: sql<string>`json_object(${sql.join(members, sql`, `)})` })
    .from(vehicles)
    .leftJoin(cursors, eq(cursors.spaceId, vehicles.id))
    .orderBy(vehicles.createdAt, vehicles.id)
    .all()
    .map(({ json }) => JSON.parse(json) as Vehicle);
}

/** All vehicles, also sold ones, oldest first. */
export function useVehicles(): Vehicle[] {
  return useLocalQuery({ key: ['vehicles'], tables: MILEAGE_TABLES, read: readVehicles });
}

export function useVehicle(vehicleId: string | null | undefined): Vehicle | null {
  return useVehicles().find((vehicle) => vehicle.id === vehicleId) ?? null;
}
