import { cursors } from '@/lib/database/schema/sync';
import { updateRows } from '@/lib/database/statements';
import { readVehicles } from '@/lib/vehicles/use-vehicles';

import { createSyncedDevices } from './test-device';

it('lowers the mileage at once when a synced typo is corrected', async () => {
  const { phone } = await createSyncedDevices();
  phone.editVehicle({ mileageKm: 840_000 });
  await phone.runSync();

  phone.editVehicle({ mileageKm: 84_000 });

  expect(readVehicles(phone.database)).toMatchObject([{ highestMileageKm: 84_000 }]);
});

it('uses the mileage from the server for a driver', async () => {
  const { phone } = await createSyncedDevices();

  updateRows(phone.database, cursors, { role: 'driver', serverMileageKm: 91_000 });

  expect(readVehicles(phone.database)).toMatchObject([{ highestMileageKm: 91_000 }]);
});
