import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import {
  type MaintenanceItem,
  maintenanceItems as items,
  type WorkshopVisit,
  workshopVisits as visits,
} from '@/lib/database/schema/maintenance';

export function readItem(database: Database, itemId: string): MaintenanceItem | undefined {
  return database.select().from(items).where(eq(items.id, itemId)).get();
}

export function readItems(database: Database, vehicleId: string): MaintenanceItem[] {
  const query = database.select().from(items).where(eq(items.vehicleId, vehicleId));
  return query.orderBy(items.title).all();
}

export function readVisits(database: Database, vehicleId: string): WorkshopVisit[] {
  const query = database.select().from(visits).where(eq(visits.vehicleId, vehicleId));
  return query.orderBy(visits.plannedDate).all();
}
