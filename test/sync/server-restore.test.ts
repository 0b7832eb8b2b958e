import { buildAuthHeaders } from '@/lib/api/client';
import type { Credentials } from '@/lib/api/generated';
import { addPhoto } from '@/lib/photos/local-photos';
import { uploadPendingPhotos } from '@/lib/photos/upload-queue';
import { createRecord, deleteRecords } from '@/lib/sync/records';

import { createDevice, createSyncedDevices } from './test-device';
import { devApi } from '../support/dev-api';
import { buildDiaryEntry } from '../support/diary-records';
import { buildTrip, seedFleet } from '../support/fleet';
import { createMemoryPhotoFiles } from '../support/memory-photo-files';
import { GOLF_VALUES, pullRecords, seedRecords } from '../support/seed-records';

/** Returns the function that restores the account's current records on the server. */
async function createBackup({ token }: Credentials) {
  const options = { headers: buildAuthHeaders(token) };
  await devApi.post('/backup', null, options);
  return () => devApi.post('/backup/restore', null, options);
}

async function createDevicesWithBackup() {
  const devices = await createSyncedDevices();
  return { ...devices, restoreBackup: await createBackup(devices.credentials) };
}

it('pushes the records of a vehicle again that was added after the backup', async () => {
  const { credentials, phone, restoreBackup } = await createDevicesWithBackup();
  phone.addCustomField(createRecord(phone.database, 'vehicle', GOLF_VALUES), '5W-30');
  await phone.runSync();
  await restoreBackup();

  await phone.runSync();

  expect(await pullRecords(credentials, 'customField')).toMatchObject([{ value: '5W-30' }]);
});

it('pushes a record again that was accepted but not pulled yet', async () => {
  const { credentials, vehicleId, phone, restoreBackup } = await createDevicesWithBackup();
  // These fill the page that the push pulls.
  await seedRecords(credentials, 'diaryEntry', Array(500).fill(buildDiaryEntry(vehicleId, {})));
  phone.addCustomField(vehicleId, '5W-30');
  const sendRequest = jest.fn().mockImplementationOnce(phone.sendRequest);
  sendRequest.mockRejectedValue(new Error('The server is down'));
  await expect(phone.runSync({ sendRequest })).rejects.toThrow('The server is down');
  await restoreBackup();

  await phone.runSync();

  expect(await pullRecords(credentials, 'customField')).toMatchObject([{ value: '5W-30' }]);
});

it('uploads a photo again that was added after the backup', async () => {
  const { vehicleId, phone, restoreBackup } = await createDevicesWithBackup();
  const files = createMemoryPhotoFiles();
  const uploadFile = jest.fn();
  await addPhoto(phone.database, files, { vehicleId, kind: 'vehicle', sourceUri: 'file:///a.jpg' });
  await phone.runSync();
  await uploadPendingPhotos(phone.database, files, uploadFile);
  await restoreBackup();

  await phone.runSync();
  await uploadPendingPhotos(phone.database, files, uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

it('reports no conflict for a record that the backup contains', async () => {
  const { phone, restoreBackup } = await createDevicesWithBackup();
  await restoreBackup();

  await phone.runSync();

  expect(phone.getVehicles()).toMatchObject([{ version: 1, syncState: 'synced' }]);
});

it('pulls a record whose version the cursor had passed before the restore', async () => {
  const { vehicleId, phone, tablet, restoreBackup } = await createDevicesWithBackup();
  phone.addCustomField(vehicleId, 'Before');
  await phone.runSync();
  await restoreBackup();
  tablet.addCustomField(vehicleId, 'Since');
  await tablet.runSync();

  await phone.runSync();

  expect(phone.getCustomFields()).toMatchObject([{ value: 'Before' }, { value: 'Since' }]);
});

it('reports a conflict although the base version has been assigned again', async () => {
  const { phone, tablet, restoreBackup } = await createDevicesWithBackup();
  phone.editVehicle({ nickname: 'Synced' });
  await phone.runSync();
  phone.editVehicle({ nickname: 'Queued' });
  await restoreBackup();
  tablet.editVehicle({ nickname: 'Tablet' });
  await tablet.runSync();

  await phone.runSync();

  expect(phone.getConflicts()).toMatchObject([{ losingRecord: { nickname: 'Queued' } }]);
});

it('keeps a queued deletion', async () => {
  const { credentials, vehicleId, phone, restoreBackup } = await createDevicesWithBackup();
  deleteRecords(phone.database, 'vehicle', [vehicleId]);
  await restoreBackup();

  await phone.runSync();

  expect(await pullRecords(credentials, 'vehicle')).toEqual([]);
});

it("does not push a driver's trip from the admin's device", async () => {
  const { admin, driver, vehicleId } = await seedFleet();
  await seedRecords(driver, 'trip', [buildTrip(vehicleId)]);
  const phone = await createDevice(admin);
  await phone.runSync();
  const restoreBackup = await createBackup(admin);
  await restoreBackup();
  const sendRequest = jest.fn(phone.sendRequest);

  await phone.runSync({ sendRequest });

  const sentChanges = sendRequest.mock.calls.flatMap(([{ changes }]) => changes);
  expect(sentChanges).toMatchObject([{ type: 'vehicle' }]);
});
