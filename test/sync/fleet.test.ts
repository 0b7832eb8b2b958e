import { trips } from '@/lib/database/schema/fleet';
import { photos } from '@/lib/database/schema/photos';
import { addPhoto } from '@/lib/photos/local-photos';
import { uploadPendingPhotos } from '@/lib/photos/upload-queue';
import { createRecord } from '@/lib/sync/records';
import { readVehicles } from '@/lib/vehicles/use-vehicles';

import { createDevice } from './test-device';
import { buildTrip, seedFleet } from '../support/fleet';
import { createMemoryPhotoFiles } from '../support/memory-photo-files';
import { pullRecords } from '../support/seed-records';

async function createDriverDevice() {
  const fleet = await seedFleet();
  const device = await createDevice(fleet.driver);
  await device.runSync();
  return { ...fleet, ...device };
}

it('removes an unassigned vehicle from the device', async () => {
  const { unassignVehicle, runSync, getVehicles } = await createDriverDevice();
  await unassignVehicle();

  await runSync();

  expect(getVehicles()).toEqual([]);
});

it('moves the unsynced trip of an unassigned vehicle to the server', async () => {
  const { database, vehicleId, admin, unassignVehicle, runSync } = await createDriverDevice();
  createRecord(database, 'trip', buildTrip(vehicleId));
  await unassignVehicle();

  await runSync();

  expect(await pullRecords(admin, 'trip')).toMatchObject([{ unassignedAt: expect.any(String) }]);
  expect(database.select().from(trips).all()).toEqual([]);
});

it('uploads the damage photo of an unassigned vehicle before removing it', async () => {
  const { database, vehicleId, unassignVehicle, runSync } = await createDriverDevice();
  const files = createMemoryPhotoFiles();
  const uploadFile = jest.fn();
  await addPhoto(database, files, { vehicleId, kind: 'damage', sourceUri: 'file:///dent.jpg' });
  await unassignVehicle();
  await runSync();

  await uploadPendingPhotos(database, files, uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(database.select().from(photos).all()).toEqual([]);
});

it.each([
  [{ endKm: 1040 }, 1040],
  [{ isCancellation: true }, 1000],
])('derives the mileage from the unsynced revision %j', async (changes, expectedKm) => {
  const { database, vehicleId } = await createDriverDevice();
  const originalId = createRecord(database, 'trip', buildTrip(vehicleId, { endKm: 10_400 }));

  createRecord(database, 'trip', buildTrip(vehicleId, { ...changes, originalId, revision: 1 }));

  expect(readVehicles(database)).toMatchObject([{ highestMileageKm: expectedKm }]);
});
