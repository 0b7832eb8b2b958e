import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CustomFieldType, VehicleRecord } from '@/lib/api/generated';

import { recordColumns, vehicleScopedColumns } from '../record-columns';

export const vehicles = sqliteTable('vehicles', {
  ...recordColumns,
  ownerId: text(),
  organizationId: text(),
  nickname: text(),
  make: text().notNull(),
  model: text().notNull(),
  year: integer().notNull(),
  engine: text(),
  hsn: text(),
  tsn: text(),
  vin: text(),
  plate: text(),
  mileageKm: integer(),
  inspectionDue: text(),
  insuranceDue: text(),
  fuelType: text().$type<VehicleRecord['fuelType']>(),
  powerKw: integer(),
  bodyType: text().$type<VehicleRecord['bodyType']>(),
  paintColor: text().$type<VehicleRecord['paintColor']>(),
  coverPhotoId: text(),
  isSold: integer({ mode: 'boolean' }).notNull(),
});

export const customFields = sqliteTable(
  'custom_fields',
  {
    ...vehicleScopedColumns,
    label: text().notNull(),
    type: text().$type<CustomFieldType>().notNull(),
    /** A number has a decimal point and no grouping; a date is YYYY-MM-DD. */
    value: text().notNull(),
  },
  (table) => [index('custom_fields_vehicle').on(table.vehicleId)],
);
