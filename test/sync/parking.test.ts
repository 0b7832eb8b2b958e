import { deleteSupersededSpots, readSpots, replaceSpot } from '@/lib/parking/spots';

import { createSyncedDevices, type TestDevice } from './test-device';
import { buildSpotValues } from '../support/parking';
import { pullRecords } from '../support/seed-records';

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.runSync();
    deleteSupersededSpots(device.database);
  }
}

it('keeps only the later of two spots saved offline for one vehicle', async () => {
  const { credentials, vehicleId, phone, tablet } = await createSyncedDevices();
  replaceSpot(phone.database, vehicleId, buildSpotValues('Later', 5));
  replaceSpot(tablet.database, vehicleId, buildSpotValues('Earlier', 60));

  await syncInOrder(phone, tablet, phone, tablet);

  expect(await pullRecords(credentials, 'parkingSpot')).toMatchObject([{ note: 'Later' }]);
});

it('keeps one of two spots with the same savedAt', async () => {
  const { credentials, vehicleId, phone, tablet } = await createSyncedDevices();
  const values = buildSpotValues('Level 2');
  replaceSpot(phone.database, vehicleId, values);
  replaceSpot(tablet.database, vehicleId, values);

  await syncInOrder(phone, tablet, phone, tablet, phone);

  expect(await pullRecords(credentials, 'parkingSpot')).toHaveLength(1);
});

it('keeps a new spot when another device deletes the previous one', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  replaceSpot(phone.database, vehicleId, buildSpotValues('Previous', 60));
  await syncInOrder(phone, tablet);

  replaceSpot(phone.database, vehicleId, buildSpotValues('New'));
  replaceSpot(tablet.database, vehicleId, null);
  await syncInOrder(phone, tablet);

  expect(readSpots(tablet.database)).toMatchObject([{ note: 'New', syncState: 'synced' }]);
});
