import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordMetadata } from '@/lib/database/record-columns';

import { RECORD_TABLES, VEHICLE_SCOPED_TABLES } from './registry';

export type RecordType = keyof typeof RECORD_TABLES;

export type RecordRow<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];

/** The fields that the app writes; nullable ones are optional. */
export type RecordValues<Type extends RecordType> = Omit<
  (typeof RECORD_TABLES)[Type]['$inferInsert'],
  keyof RecordMetadata | 'syncState'
>;

type RecordTable = SQLiteTable & Record<'id' | 'syncState', SQLiteColumn>;

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export function getRecordTable(type: RecordType): RecordTable {
  return RECORD_TABLES[type];
}

function isVehicleScoped(type: RecordType): type is keyof typeof VEHICLE_SCOPED_TABLES {
  return type in VEHICLE_SCOPED_TABLES;
}

/** Returns null for a user-scoped type, also if it refers to a vehicle. */
export function getVehicleIdColumn(type: RecordType): SQLiteColumn | null {
  if (type === 'vehicle') return RECORD_TABLES.vehicle.id;
  return isVehicleScoped(type) ? VEHICLE_SCOPED_TABLES[type].vehicleId : null;
}

export function getVehicleId(
  type: RecordType,
  record: { id: string; vehicleId?: string | null },
): string | null {
  if (type === 'vehicle') return record.id;
  return isVehicleScoped(type) ? (record.vehicleId ?? null) : null;
}
