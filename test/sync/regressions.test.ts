import { sql } from 'drizzle-orm';

import { revokeSession } from '@/lib/api/generated';
import migrations from '@/lib/database/migrations/migrations';
import { sumAmounts } from '@/lib/diary/cost-summary';
import { readAllEntries } from '@/lib/diary/queries';
import { createRecord, createRecords } from '@/lib/sync/records';

import { createDevice, createSyncedDevices } from './test-device';
import { buildRequestOptions, createAccount } from '../support/dev-api';
import { buildDiaryEntry } from '../support/diary-records';
import { GOLF_VALUES, pullRecords } from '../support/seed-records';

function addMigration(statement: string) {
  const { entries } = migrations.journal;
  const lastEntry = entries.at(-1)!;
  const entry = { ...lastEntry, idx: lastEntry.idx + 1, when: lastEntry.when + 1 };
  const key = `m${String(entry.idx).padStart(4, '0')}`;
  jest.replaceProperty(migrations, 'journal', {
    ...migrations.journal,
    entries: [...entries, entry],
  });
  jest.replaceProperty(migrations, 'migrations', { ...migrations.migrations, [key]: statement });
}

afterEach(() => jest.restoreAllMocks());

it('keeps and syncs all records after a schema upgrade and an expired token', async () => {
  const { credentials, vehicleId, phone } = await createSyncedDevices();
  createRecords(phone.database, 'vehicle', [GOLF_VALUES, GOLF_VALUES]);
  await phone.runSync();
  createRecords(phone.database, 'diaryEntry', Array(5).fill(buildDiaryEntry(vehicleId, {})));
  addMigration('alter table diary_entries add receiptNumber text');
  await revokeSession(buildRequestOptions(credentials));
  await expect((await createDevice(credentials, phone.files)).runSync()).rejects.toThrow('401');

  const newCredentials = await createAccount({ email: credentials.account.email });
  const upgradedPhone = await createDevice(newCredentials, phone.files);
  await upgradedPhone.runSync();

  expect(upgradedPhone.getVehicles()).toHaveLength(3);
  expect(upgradedPhone.database.all(sql`select receiptNumber from diary_entries`)).toHaveLength(5);
  expect(await pullRecords(newCredentials, 'diaryEntry')).toHaveLength(5);
});

describe('entries added offline on two devices, with HTTP 500 on the first sync', () => {
  async function failFirstSync() {
    const { vehicleId, phone, tablet } = await createSyncedDevices();
    createRecord(phone.database, 'diaryEntry', buildDiaryEntry(vehicleId, { amountCents: 4000 }));
    createRecord(tablet.database, 'diaryEntry', buildDiaryEntry(vehicleId, { amountCents: 2500 }));
    const sendRequest = jest.fn().mockRejectedValue(new Error('HTTP 500'));
    await expect(phone.runSync({ sendRequest })).rejects.toThrow('HTTP 500');
    return { vehicleId, phone, tablet };
  }

  it('shows the entry as unsynced', async () => {
    const { vehicleId, phone } = await failFirstSync();

    expect(readAllEntries(phone.database, vehicleId)).toMatchObject([
      { amountCents: 4000, syncState: 'local' },
    ]);
  });

  it('gives both devices the same total after the retry', async () => {
    const { vehicleId, phone, tablet } = await failFirstSync();

    for (const device of [tablet, phone, tablet]) await device.runSync();

    const totals = [phone, tablet].map(({ database }) =>
      sumAmounts(readAllEntries(database, vehicleId)),
    );
    expect(totals).toEqual([6500, 6500]);
  });
});
