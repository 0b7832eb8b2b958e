import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const parkingSpots = sqliteTable('parking_spots', {
  ...recordColumns,
  /** The vehicle may be deleted, or not synced yet. */
  vehicleId: text(),
  /** Both are null for a note-only spot. */
  latitude: real(),
  longitude: real(),
  /** True if the GPS fix was weak or stale. */
  isApproximate: integer({ mode: 'boolean' }).notNull(),
  note: text().notNull(),
  savedAt: text().notNull(),
});

export type ParkingSpot = typeof parkingSpots.$inferSelect;
