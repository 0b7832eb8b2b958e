import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';

import { diaryEntries } from '@/lib/database/schema/diary';
import { trips } from '@/lib/database/schema/fleet';
import { maintenanceItems } from '@/lib/database/schema/maintenance';
import { cursors } from '@/lib/database/schema/sync';
import { vehicles } from '@/lib/database/schema/vehicles';
import { isCurrentTrip } from '@/lib/trips/current-trips';

// A driver does not receive every record, so their device also uses the server's figure.
const isDriverCursor = and(eq(cursors.spaceId, vehicles.id), eq(cursors.role, 'driver'));
const isVehicleEntry = eq(diaryEntries.vehicleId, vehicles.id);
const isVehicleItem = eq(maintenanceItems.vehicleId, vehicles.id);
const isVehicleTrip = eq(trips.vehicleId, vehicles.id);

const READING_QUERIES: SQLWrapper[] = [
  sql`select ${vehicles.mileageKm} as reading`,
  sql`select ${cursors.serverMileageKm} from ${cursors} where ${isDriverCursor}`,
  sql`select max(${diaryEntries.mileageKm}) from ${diaryEntries} where ${isVehicleEntry}`,
  sql`select max(${maintenanceItems.completedKm}) from ${maintenanceItems} where ${isVehicleItem}`,
  sql`select max(${trips.endKm}) from ${trips} where ${isVehicleTrip} and ${isCurrentTrip}`,
];

/** The tables that READING_QUERIES read. */
export const MILEAGE_TABLES = [vehicles, cursors, diaryEntries, maintenanceItems, trips];

const readings = sql.join(READING_QUERIES, sql` union all `);

/** The highest reading of the vehicles row in the enclosing query. */
export const highestMileageKm = sql<number | null>`(select max(reading) from (${readings}))`;
