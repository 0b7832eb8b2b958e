import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MaintenanceStatus, MaintenanceTemplate, VisitStatus } from '@/lib/api/generated';

import { vehicleScopedColumns } from '../record-columns';

export const maintenanceItems = sqliteTable(
  'maintenance_items',
  {
    ...vehicleScopedColumns,
    title: text().notNull(),
    template: text().$type<MaintenanceTemplate>(),
    dueDate: text(),
    dueKm: integer(),
    intervalMonths: integer(),
    intervalKm: integer(),
    /** Whether intervalMonths counts from dueDate instead of completedDate. */
    hasFixedSchedule: integer({ mode: 'boolean' }).notNull(),
    status: text().$type<MaintenanceStatus>().notNull(),
    visitId: text(),
    completedDate: text(),
    completedKm: integer(),
  },
  (table) => [index('maintenance_items_vehicle').on(table.vehicleId)],
);

export const workshopVisits = sqliteTable(
  'workshop_visits',
  {
    ...vehicleScopedColumns,
    status: text().$type<VisitStatus>().notNull(),
    plannedDate: text().notNull(),
    workshopName: text(),
  },
  (table) => [index('workshop_visits_vehicle').on(table.vehicleId)],
);

export type MaintenanceItem = typeof maintenanceItems.$inferSelect;
export type WorkshopVisit = typeof workshopVisits.$inferSelect;
