import type { BatchOptions } from '@/lib/database/batched-transaction';
import { readAllEntries } from '@/lib/diary/queries';
import { importEntries, undoImport } from '@/lib/diary-import/import-actions';

import { createSyncedDevices } from './test-device';
import { buildEntryContent } from '../support/diary-records';
import { pullRecords } from '../support/seed-records';

/** One more than a batch holds. */
const FILE_ENTRIES = Array(501).fill({ ...buildEntryContent({}), rowNumber: 2 });

async function prepareImport() {
  const { credentials, vehicleId, phone } = await createSyncedDevices();
  const request = { vehicleId, fileName: 'costs.csv', fileEntries: FILE_ENTRIES };
  return {
    credentials,
    phone,
    runImport: (options?: BatchOptions) => importEntries(phone.database, request, options),
    countEntries: () => readAllEntries(phone.database, vehicleId).length,
  };
}

function abortAfterFirstBatch(beforeAbort?: () => void): BatchOptions {
  const controller = new AbortController();
  function onProgress() {
    beforeAbort?.();
    controller.abort();
  }
  return { signal: controller.signal, onProgress };
}

it('imports the entries of all batches', async () => {
  const { runImport, countEntries } = await prepareImport();

  await runImport();

  expect(countEntries()).toBe(501);
});

it('keeps no entry of an aborted import', async () => {
  const { runImport, countEntries } = await prepareImport();

  await expect(runImport(abortAfterFirstBatch())).rejects.toThrow('offset=500');

  expect(countEntries()).toBe(0);
});

it('keeps every entry after an aborted undo', async () => {
  const { phone, runImport, countEntries } = await prepareImport();
  const { id } = await runImport();

  await expect(undoImport(phone.database, id, abortAfterFirstBatch())).rejects.toThrow(
    'offset=500',
  );

  expect(countEntries()).toBe(501);
});

it('pushes no uncommitted entry in a sync that starts during an import', async () => {
  const { credentials, phone, runImport } = await prepareImport();
  const syncRuns: Promise<void>[] = [];
  const options = abortAfterFirstBatch(() => syncRuns.push(phone.runSync()));

  await expect(runImport(options)).rejects.toThrow('offset=500');
  await Promise.all(syncRuns);

  expect(await pullRecords(credentials, 'diaryEntry')).toEqual([]);
});
