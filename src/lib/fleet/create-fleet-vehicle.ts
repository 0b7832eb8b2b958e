import { addFleetVehicle, type FleetVehicleRequest } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { cursors } from '@/lib/database/schema/sync';
import { replaceRows, runTransaction } from '@/lib/database/statements';
import { storeRecords } from '@/lib/sync/record-storage';
import { requestSync } from '@/lib/sync/sync-store';

/** Returns the id of the new vehicle, which is on this device at once. */
export async function createFleetVehicle(
  database: Database,
  body: FleetVehicleRequest,
): Promise<string> {
  const { data: vehicle } = await addFleetVehicle({ body });
  runTransaction(database, () => {
    storeRecords(database, 'vehicle', [vehicle]);
    replaceRows(database, cursors, [{ spaceId: vehicle.id, role: 'admin', version: 0 }]);
  });
  requestSync();
  return vehicle.id;
}
