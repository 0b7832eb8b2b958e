import { deleteAccountDatabase } from '@/lib/database/database';
import { runTransaction } from '@/lib/database/statements';
import { createRecord, createRecords, deleteRecords } from '@/lib/sync/records';

import { createDevice, createSyncedDevices } from './test-device';
import { createAccount } from '../support/dev-api';
import { createMemoryDatabaseFiles } from '../support/memory-database-files';
import { GOLF_VALUES, pullRecords } from '../support/seed-records';

it('delivers a new record to a second device', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  phone.addCustomField(vehicleId, '5W-30');

  await phone.runSync();
  await tablet.runSync();

  expect(tablet.getCustomFields()).toMatchObject([{ value: '5W-30', syncState: 'synced' }]);
});

it('sends no cursors when neither side has changes', async () => {
  const { phone } = await createSyncedDevices();
  const sendRequest = jest.fn(phone.sendRequest);

  await phone.runSync({ sendRequest });

  expect(sendRequest).not.toHaveBeenCalled();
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

it('pushes and pulls more records than fit into one page', async () => {
  const { vehicleId, phone, tablet } = await createSyncedDevices();
  const values = { vehicleId, label: 'Öl', type: 'text', value: '5W-30' } as const;
  createRecords(phone.database, 'customField', Array(1001).fill(values));

  await phone.runSync();
  await tablet.runSync();

  expect(tablet.getCustomFields()).toHaveLength(1001);
});

it('pushes an edit that was made while a sync was in flight', async () => {
  const { credentials, phone } = await createSyncedDevices();
  phone.editVehicle({ nickname: 'First' });
  const sendRequest = jest.fn(phone.sendRequest).mockImplementationOnce((request) => {
    phone.editVehicle({ nickname: 'Second' });
    return phone.sendRequest(request);
  });

  await phone.runSync({ sendRequest });

  expect(await pullRecords(credentials, 'vehicle')).toMatchObject([{ nickname: 'Second' }]);
});

it('queues nothing from a transaction that fails', async () => {
  const { vehicleId, phone } = await createSyncedDevices();

  expect(() =>
    runTransaction(phone.database, () => {
      phone.addCustomField(vehicleId, '5W-30');
      throw new Error('The disk is full');
    }),
  ).toThrow('The disk is full');

  expect([...phone.getCustomFields(), ...phone.getPendingChanges()]).toEqual([]);
});

describe('the database of an account', () => {
  async function storeVehicleOnDevice() {
    const [credentials, files] = [await createAccount(), createMemoryDatabaseFiles()];
    createRecord((await createDevice(credentials, files)).database, 'vehicle', GOLF_VALUES);
    return { credentials, files };
  }

  it('is separate from that of another account on the same device', async () => {
    const { files } = await storeVehicleOnDevice();

    const device = await createDevice(await createAccount(), files);

    expect(device.getVehicles()).toEqual([]);
  });

  it('is empty after it was deleted', async () => {
    const { credentials, files } = await storeVehicleOnDevice();

    await deleteAccountDatabase(files, credentials.account.id);

    expect((await createDevice(credentials, files)).getVehicles()).toEqual([]);
  });
});
