import { readConflicts, resolveConflict } from '@/lib/sync/conflicts';
import { updateRecord } from '@/lib/sync/records';

import { createSyncedDevices, runAtTime } from './test-device';

const HOUR_MS = 60 * 60_000;

/** The tablet's edit has synced; the phone's edit of the same vehicle is still queued. */
async function createConcurrentEdits(phoneOffsetMs: number, tabletOffsetMs: number) {
  const { phone, tablet } = await createSyncedDevices();
  runAtTime(Date.now() + phoneOffsetMs, () => phone.editVehicle({ nickname: 'Phone' }));
  runAtTime(Date.now() + tabletOffsetMs, () => tablet.editVehicle({ nickname: 'Tablet' }));
  await tablet.runSync();
  return { phone, tablet };
}

it('keeps an earlier local edit as the losing version', async () => {
  const { phone } = await createConcurrentEdits(-HOUR_MS, 0);

  await phone.runSync();

  expect(readConflicts(phone.database)).toMatchObject([
    {
      currentRecord: { nickname: 'Tablet', syncState: 'conflict' },
      losingRecord: { nickname: 'Phone' },
    },
  ]);
});

it('delivers a later local edit to the other device', async () => {
  const { phone, tablet } = await createConcurrentEdits(0, -HOUR_MS);

  await phone.runSync();
  await tablet.runSync();

  expect(tablet.getVehicles()).toMatchObject([{ nickname: 'Phone' }]);
});

it('keeps the overwritten values although the first response was lost', async () => {
  const { phone } = await createConcurrentEdits(0, -HOUR_MS);

  await phone.runSyncWithLostResponse();
  await phone.runSync();

  expect(phone.getConflicts()).toMatchObject([{ losingRecord: { nickname: 'Tablet' } }]);
});

it('does not let a clock in the future win over a later edit', async () => {
  const { phone } = await createConcurrentEdits(HOUR_MS, 1000 * HOUR_MS);

  await phone.runSync();

  expect(phone.getVehicles()).toMatchObject([{ nickname: 'Phone' }]);
});

it.each([
  ['current', 'Tablet'],
  ['losing', 'Phone'],
] as const)('syncs the %s version when the user chooses it', async (choice, nickname) => {
  const { phone, tablet } = await createConcurrentEdits(-HOUR_MS, 0);
  await phone.runSync();

  resolveConflict(phone.database, readConflicts(phone.database)[0]!, choice);
  await phone.runSync();
  await tablet.runSync();

  const expected = { nickname, syncState: 'synced' };
  expect([...phone.getVehicles(), ...tablet.getVehicles()]).toMatchObject([expected, expected]);
});

it('reports no conflict with its own push whose response was lost', async () => {
  const { phone } = await createSyncedDevices();
  phone.editVehicle({ nickname: 'First' });
  await phone.runSyncWithLostResponse();

  phone.editVehicle({ nickname: 'Second' });
  await phone.runSync();

  expect(phone.getVehicles()).toMatchObject([{ nickname: 'Second', syncState: 'synced' }]);
});

describe('a form that is open during a pull', () => {
  async function openFormBeforePull() {
    const { phone, tablet } = await createSyncedDevices();
    const original = phone.getVehicles()[0]!;
    tablet.editVehicle({ plate: 'M RS 417' });
    await tablet.runSync();
    await phone.runSync();
    return { phone, original };
  }

  it('keeps the pulled value of a field that the user did not edit', async () => {
    const { phone, original } = await openFormBeforePull();

    updateRecord(phone.database, 'vehicle', original, { nickname: 'Daily', plate: null });
    await phone.runSync();

    expect(phone.getVehicles()).toMatchObject([
      { nickname: 'Daily', plate: 'M RS 417', syncState: 'synced' },
    ]);
  });

  it('reports a conflict for a field that both devices changed', async () => {
    const { phone, original } = await openFormBeforePull();

    updateRecord(phone.database, 'vehicle', original, { plate: 'B XY 12' });
    await phone.runSync();

    expect(phone.getVehicles()).toMatchObject([{ syncState: 'conflict' }]);
  });
});
