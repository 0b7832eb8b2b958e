import { deleteEntries, readEntries, saveEntry } from '@/lib/checklists/entries';
import { deleteRecords } from '@/lib/sync/records';

import { createSyncedDevices, runAtTime } from './test-device';
import { pullRecords } from '../support/seed-records';

const TEST_DRIVE = { kind: 'test_drive', vehicleId: null } as const;

/** Each device has created its own row for the item "rust", and the phone holds both. */
async function createDuplicateEntries() {
  const { phone, tablet } = await createSyncedDevices();
  runAtTime(Date.now() - 1000, () =>
    saveEntry(phone.database, TEST_DRIVE, 'rust', { note: 'Left sill' }),
  );
  saveEntry(tablet.database, TEST_DRIVE, 'rust', { isChecked: true, note: 'Tailgate' });
  await tablet.runSync();
  await phone.runSync();
  return phone.database;
}

it('syncs an entry to another device', async () => {
  const { phone, tablet } = await createSyncedDevices();
  saveEntry(phone.database, TEST_DRIVE, 'rust', { isChecked: true });

  await phone.runSync();
  await tablet.runSync();

  expect(readEntries(tablet.database, TEST_DRIVE)).toEqual({ rust: { isChecked: true, note: '' } });
});

it('merges the entries that two devices created for one item', async () => {
  const database = await createDuplicateEntries();

  expect(readEntries(database, TEST_DRIVE)).toEqual({
    rust: { isChecked: true, note: 'Left sill\nTailgate' },
  });
});

it('unchecks a merged entry', async () => {
  const database = await createDuplicateEntries();

  saveEntry(database, TEST_DRIVE, 'rust', { isChecked: false });

  expect(readEntries(database, TEST_DRIVE)).toEqual({
    rust: { isChecked: false, note: 'Left sill\nTailgate' },
  });
});

it('deletes only the entries of the checklist that is reset', async () => {
  const { credentials, phone } = await createSyncedDevices();
  saveEntry(phone.database, TEST_DRIVE, 'rust', { isChecked: true });
  saveEntry(phone.database, { kind: 'inspection', vehicleId: null }, 'rust', { isChecked: true });
  await phone.runSync();

  deleteEntries(phone.database, TEST_DRIVE);
  await phone.runSync();

  expect(await pullRecords(credentials, 'checklistEntry')).toMatchObject([{ kind: 'inspection' }]);
});

it('deletes only the entries of a deleted vehicle', async () => {
  const { credentials, vehicleId, phone } = await createSyncedDevices();
  saveEntry(phone.database, { kind: 'inspection', vehicleId }, 'horn', { isChecked: true });
  saveEntry(phone.database, { kind: 'inspection', vehicleId: null }, 'horn', { isChecked: true });
  await phone.runSync();

  deleteRecords(phone.database, 'vehicle', [vehicleId]);
  await phone.runSync();

  expect(await pullRecords(credentials, 'checklistEntry')).toMatchObject([{ vehicleId: null }]);
});
