import { type Credentials, getSyncDigest, syncRecords } from '@/lib/api/generated';
import { openAccountDatabase } from '@/lib/database/database';
import { conflicts, pendingChanges } from '@/lib/database/schema/sync';
import { customFields, vehicles } from '@/lib/database/schema/vehicles';
import type { RecordValues } from '@/lib/sync/record-types';
import { createRecord, updateRecord } from '@/lib/sync/records';
import { runSync, type SyncTransport } from '@/lib/sync/run-sync';

import { buildRequestOptions, createAccount } from '../support/dev-api';
import { createMemoryDatabaseFiles } from '../support/memory-database-files';
import { seedVehicle } from '../support/seed-records';

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

/** Runs a synchronous operation with the device's clock at timeMs. */
export function runAtTime(timeMs: number, operation: () => void) {
  jest.useFakeTimers({ now: timeMs });
  try {
    operation();
  } finally {
    jest.useRealTimers();
  }
}

/** The app's sync engine on its own database, connected to the test server. */
export async function createDevice(credentials: Credentials, files = createMemoryDatabaseFiles()) {
  const database = await openAccountDatabase(files, credentials.account.id);
  const fetchDigest = async () => (await getSyncDigest(buildRequestOptions(credentials))).data;
  const sendRequest: SyncTransport['sendRequest'] = async (body) =>
    (await syncRecords({ ...buildRequestOptions(credentials), body })).data;
  const runDeviceSync = (overrides: Partial<SyncTransport> = {}) =>
    runSync(database, { fetchDigest, sendRequest, ...overrides });
  const getVehicles = () => database.select().from(vehicles).orderBy(vehicles.nickname).all();

  return {
    files,
    database,
    sendRequest,
    runSync: runDeviceSync,
    runSyncWithLostResponse: () =>
      expect(
        runDeviceSync({
          async sendRequest(request) {
            await sendRequest(request);
            throw new Error('The response was lost');
          },
        }),
      ).rejects.toThrow('The response was lost'),
    getVehicles,
    getCustomFields: () => database.select().from(customFields).orderBy(customFields.value).all(),
    getPendingChanges: () => database.select().from(pendingChanges).all(),
    getConflicts: () => database.select().from(conflicts).all(),
    editVehicle: (values: Partial<RecordValues<'vehicle'>>) =>
      updateRecord(database, 'vehicle', getVehicles()[0]!, values),
    addCustomField: (vehicleId: string, value: string) =>
      createRecord(database, 'customField', { vehicleId, label: 'Oil', type: 'text', value }),
  };
}

/** Two devices of one account that both hold its only vehicle. */
export async function createSyncedDevices() {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  const [phone, tablet] = [await createDevice(credentials), await createDevice(credentials)];
  await Promise.all([phone.runSync(), tablet.runSync()]);
  return { credentials, vehicleId, phone, tablet };
}
