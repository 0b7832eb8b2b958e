import { openAccountDatabase } from '@/lib/database/database';
import { createRecords } from '@/lib/sync/records';

import { readAdjacentReadings, readFillUps, readMonthlyCosts, readNewestEntries } from './queries';
import {
  buildDiaryEntry,
  buildFullFillUp,
  type EntryOverrides,
} from '../../../test/support/diary-records';
import { createMemoryDatabaseFiles } from '../../../test/support/memory-database-files';

const YEAR_2026 = { firstMonth: '2026-01', lastMonth: '2026-12' };

async function createDiary(entries: EntryOverrides[]) {
  const database = await openAccountDatabase(createMemoryDatabaseFiles(), 'anna');
  createRecords(
    database,
    'diaryEntry',
    entries.map((entry) => buildDiaryEntry('golf', entry)),
  );
  return database;
}

it('sums the entries of one vehicle by month and category', async () => {
  const database = await createDiary([
    { date: '2026-03-01', amountCents: 102_015, mileageKm: 70_000 },
    { date: '2026-03-31', amountCents: 3899, mileageKm: 71_000 },
    { date: '2026-03-15', amountCents: 500, vehicleId: 'octavia' },
  ]);

  expect(readMonthlyCosts(database, 'golf')).toEqual([
    {
      month: '2026-03',
      category: 'repair',
      amountCents: 105_914,
      minMileageKm: 70_000,
      maxMileageKm: 71_000,
    },
  ]);
});

it('lists the first and the last day of the range, newest first', async () => {
  const dates = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
  const database = await createDiary(dates.map((date) => ({ date })));

  const entries = readNewestEntries(database, 'golf', { range: YEAR_2026, limit: 50 });

  expect(entries.map((entry) => entry.date)).toEqual(['2026-12-31', '2026-01-01']);
});

it('starts the fill-ups at the last full one before the range', async () => {
  const database = await createDiary([
    buildFullFillUp('2025-11-01', 9000, 40),
    buildFullFillUp('2025-12-01', 10_000, 40),
    { ...buildFullFillUp('2025-12-20', 10_300, 10), isFullFillUp: false },
    buildFullFillUp('2026-01-05', 10_800, 38),
  ]);

  const fillUps = readFillUps(database, 'golf', 'litre', YEAR_2026);

  expect(fillUps.map((fillUp) => fillUp.mileageKm)).toEqual([10_000, 10_300, 10_800]);
});

it('does not mix kWh into the fill-ups in litres', async () => {
  const database = await createDiary([
    buildFullFillUp('2026-05-01', 20_500, 30),
    { ...buildFullFillUp('2026-05-01', 20_500, 12), fuelUnit: 'kwh' },
  ]);

  expect(readFillUps(database, 'golf', 'litre', YEAR_2026)).toMatchObject([{ fuelQuantity: 30 }]);
});

it('skips entries without mileage when it reads the adjacent readings', async () => {
  const previous = { date: '2026-03-01', mileageKm: 70_000 };
  const next = { date: '2026-08-01', mileageKm: 75_000 };
  const database = await createDiary([
    previous,
    { date: '2026-04-01' },
    { date: '2026-06-01' },
    next,
  ]);

  const readings = readAdjacentReadings(database, { vehicleId: 'golf', date: '2026-05-01' });

  expect(readings).toEqual({ previous, next });
});
