import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  AuditItem,
  AuditTemplate,
  DamageArea,
  FleetMember,
  FleetOrganization,
  ReceivedInvitation,
  TripPurpose,
} from '@/lib/api/generated';

import { driverWritableColumns, vehicleScopedColumns } from '../record-columns';

/** The last response of the fleet routes, for use offline. Holds at most one row. */
export const fleetSnapshots = sqliteTable('fleet_snapshots', {
  id: integer().primaryKey(),
  organization: text({ mode: 'json' }).$type<FleetOrganization>(),
  invitations: text({ mode: 'json' }).$type<ReceivedInvitation[]>().notNull(),
  /** Empty for a driver. */
  members: text({ mode: 'json' }).$type<FleetMember[]>().notNull(),
});

/** One row for each revision of a trip. */
export const trips = sqliteTable(
  'trips',
  {
    ...driverWritableColumns,
    driverId: text(),
    date: text().notNull(),
    startKm: integer().notNull(),
    endKm: integer().notNull(),
    purpose: text().$type<TripPurpose>().notNull(),
    destination: text(),
    reason: text(),
    partner: text(),
    note: text(),
    /** The id of revision 0; null in that row itself. */
    originalId: text(),
    revision: integer().notNull(),
    revisionReason: text(),
    isCancellation: integer({ mode: 'boolean' }).notNull(),
    receivedAt: text(),
  },
  (table) => [
    index('trips_mileage').on(table.vehicleId, table.endKm),
    index('trips_original').on(table.originalId).where(isNotNull(table.originalId)),
    // These two cover the totals of the whole fleet.
    index('trips_date').on(table.date, table.purpose, table.startKm, table.endKm),
    index('trips_driver').on(table.driverId, table.purpose, table.date, table.startKm, table.endKm),
  ],
);

export const damages = sqliteTable(
  'damages',
  {
    ...driverWritableColumns,
    date: text().notNull(),
    area: text().$type<DamageArea>().notNull(),
    description: text().notNull(),
    photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    costCents: integer(),
    isRepaired: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('damages_vehicle').on(table.vehicleId)],
);

export const auditPlans = sqliteTable(
  'audit_plans',
  {
    ...vehicleScopedColumns,
    title: text().notNull(),
    template: text().$type<AuditTemplate>(),
    checklist: text({ mode: 'json' }).$type<string[]>().notNull(),
    intervalDays: integer().notNull(),
    nextDue: text().notNull(),
  },
  (table) => [index('audit_plans_vehicle').on(table.vehicleId)],
);

export const auditResults = sqliteTable(
  'audit_results',
  {
    ...vehicleScopedColumns,
    planId: text().notNull(),
    title: text().notNull(),
    date: text().notNull(),
    inspector: text(),
    items: text({ mode: 'json' }).$type<AuditItem[]>().notNull(),
    isPassed: integer({ mode: 'boolean' }).notNull(),
    note: text().notNull(),
  },
  (table) => [index('audit_results_vehicle').on(table.vehicleId)],
);

export type Trip = typeof trips.$inferSelect;
export type Damage = typeof damages.$inferSelect;
export type AuditPlan = typeof auditPlans.$inferSelect;
export type AuditResult = typeof auditResults.$inferSelect;
