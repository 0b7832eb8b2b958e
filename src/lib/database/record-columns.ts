import { integer, text } from 'drizzle-orm/sqlite-core';

/** A change that the server has rejected stays local. */
type SyncState = 'local' | 'synced' | 'conflict';

export interface RecordMetadata {
  id: string;
  /** The server version that the values are based on; 0 for a new record. */
  version: number;
  createdAt: string;
  updatedAt: string;
  /** Null until the record has synced, and after its author has deleted their account. */
  createdBy: string | null;
}

export const recordColumns = {
  id: text().primaryKey(),
  version: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  createdBy: text(),
  syncState: text().$type<SyncState>().notNull(),
};

export const vehicleScopedColumns = { ...recordColumns, vehicleId: text().notNull() };

export const driverWritableColumns = {
  ...vehicleScopedColumns,
  /** Flags a late record: the time at which its author had lost access to the vehicle. */
  unassignedAt: text(),
};
