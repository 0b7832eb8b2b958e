import { createRecord, deleteRecords, updateRecord } from '@/lib/sync/records';
import { discardChanges, readRejectionGroups } from '@/lib/sync/rejections';

import { createDevice, createSyncedDevices } from './test-device';
import { createAccount } from '../support/dev-api';
import { GOLF_VALUES, pullRecords, seedRecords } from '../support/seed-records';

it('syncs the changes that are queued behind a rejected one', async () => {
  const { vehicleId, phone } = await createSyncedDevices();
  phone.editVehicle({ year: 1 });
  phone.addCustomField(vehicleId, '5W-30');

  await phone.runSync();

  expect(phone.getPendingChanges()).toMatchObject([
    { type: 'vehicle', rejectionReason: 'invalid_values' },
  ]);
});

it('keeps an unsynced record of a vehicle that another device deleted', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  phone.addCustomField(vehicleId, '5W-30');
  deleteRecords(tablet.database, 'vehicle', [vehicleId]);
  await tablet.runSync();

  await phone.runSync();

  expect(readRejectionGroups(phone.database)).toMatchObject([
    { reason: 'not_accessible', changes: [{ localRecord: { value: '5W-30' } }] },
  ]);
});

it('restores the latest server values when a rejected edit is discarded', async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.editVehicle({ year: 1 });
  tablet.editVehicle({ year: 2020 });
  await tablet.runSync();
  await phone.runSync();

  discardChanges(phone.database, phone.getPendingChanges());

  expect(phone.getVehicles()).toMatchObject([{ year: 2020, syncState: 'synced' }]);
});

it('pulls the records of a vehicle again after its deletion was rejected', async () => {
  const { vehicleId, phone } = await createSyncedDevices();
  phone.addCustomField(vehicleId, '5W-30');
  await phone.runSync();
  deleteRecords(phone.database, 'vehicle', [vehicleId]);
  await phone.runSync({
    sendRequest: async (request) => ({
      ...(await phone.sendRequest({ ...request, changes: [] })),
      results: [{ status: 'rejected', rejectionReason: 'not_permitted' }],
    }),
  });

  await phone.runSync();

  expect(phone.getCustomFields()).toMatchObject([{ value: '5W-30' }]);
});

describe('a vehicle over the free limit', () => {
  async function addFourthVehicle() {
    const credentials = await createAccount();
    await seedRecords(credentials, 'vehicle', [GOLF_VALUES, GOLF_VALUES, GOLF_VALUES]);
    const phone = await createDevice(credentials);
    const vehicleId = createRecord(phone.database, 'vehicle', GOLF_VALUES);
    phone.addCustomField(vehicleId, '5W-30');
    await phone.runSync();
    return { credentials, phone };
  }

  it('stays on the device with its records', async () => {
    const { phone } = await addFourthVehicle();

    expect([phone.getVehicles().length, phone.getCustomFields().length]).toEqual([4, 1]);
  });

  it('forms one rejection group with its records', async () => {
    const { phone } = await addFourthVehicle();

    expect(readRejectionGroups(phone.database)).toMatchObject([
      { reason: 'vehicle_limit_reached', changes: [{ type: 'vehicle' }, { type: 'customField' }] },
    ]);
  });

  it('syncs with its records after an upgrade', async () => {
    const { credentials, phone } = await addFourthVehicle();

    await createAccount({ email: credentials.account.email, plan: 'personal_pro' });
    await phone.runSync();

    expect(await pullRecords(credentials, 'customField')).toMatchObject([{ value: '5W-30' }]);
  });

  it('syncs with its records after another vehicle is sold', async () => {
    const { credentials, phone } = await addFourthVehicle();
    const syncedVehicle = phone.getVehicles().find(({ syncState }) => syncState === 'synced')!;

    updateRecord(phone.database, 'vehicle', syncedVehicle, { isSold: true });
    await phone.runSync();

    expect(await pullRecords(credentials, 'customField')).toMatchObject([{ value: '5W-30' }]);
  });
});
