import { deleteRecords } from '@/lib/sync/records';

import { createSyncedDevices } from './test-device';

it('delivers a new record to a second device', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  phone.addCustomField(vehicleId, '5W-30');

  await phone.runSync();
  await tablet.runSync();

  expect(tablet.getCustomFields()).toMatchObject([{ value: '5W-30', syncState: 'synced' }]);
});

it('removes a deleted vehicle and its records from a second device', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  tablet.addCustomField(vehicleId, '5W-30');
  await tablet.runSync();

  deleteRecords(phone.database, 'vehicle', [vehicleId]);
  await phone.runSync();
  await tablet.runSync();

  expect([...tablet.getVehicles(), ...tablet.getCustomFields()]).toEqual([]);
});
