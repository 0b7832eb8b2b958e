import { readItems } from '@/lib/maintenance/queries';
import { finishVisit, reopenItem } from '@/lib/maintenance/visit-actions';
import { createRecord } from '@/lib/sync/records';

import { createSyncedDevices } from './test-device';
import { buildMaintenanceItem } from '../support/diary-records';

it('syncs the successor of an item that is finished again after it was reopened', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  const { database } = phone;
  const finishItems = (mileageKm: number) =>
    finishVisit(database, { date: '2027-01-20', mileageKm, items: readItems(database, vehicleId) });
  const oilChange = buildMaintenanceItem(vehicleId, { dueKm: 60_000, intervalKm: 15_000 });
  createRecord(database, 'maintenanceItem', oilChange);
  finishItems(57_000);
  await phone.runSync();
  const doneItem = readItems(database, vehicleId).find((item) => item.status === 'done')!;
  reopenItem(database, doneItem);
  await phone.runSync();

  finishItems(58_000);
  await phone.runSync();
  await tablet.runSync();

  const openItems = readItems(tablet.database, vehicleId).filter((item) => item.status === 'open');
  expect(openItems).toMatchObject([{ dueKm: 73_000 }]);
});
