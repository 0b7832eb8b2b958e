import { eq } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Without vehicleId there is no condition, so the query covers the whole fleet. */
export function matchVehicle(table: { vehicleId: SQLiteColumn }, vehicleId: string | undefined) {
  return vehicleId ? eq(table.vehicleId, vehicleId) : undefined;
}
