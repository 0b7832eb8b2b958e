import { randomUUID } from 'node:crypto';

import { type Database, openAccountDatabase } from '@/lib/database/database';
import type { RecordValues } from '@/lib/sync/record-types';
import { createRecord } from '@/lib/sync/records';

import { readDriverTotals, readLastMonthsByYear, readLogSummary, readMonthTotals } from './queries';
import { buildTrip } from '../../../test/support/fleet';
import { createMemoryDatabaseFiles } from '../../../test/support/memory-database-files';

const MARCH = { firstMonth: '2026-03', lastMonth: '2026-03' };

let database: Database;

beforeEach(async () => {
  database = await openAccountDatabase(createMemoryDatabaseFiles(), randomUUID());
});

/** By default, a private trip from 1,000 to 1,040 km in March. */
function addTrip(overrides: Partial<RecordValues<'trip'>> = {}) {
  return createRecord(database, 'trip', buildTrip('van', { driverId: 'jonas', ...overrides }));
}

function countFlaggedTrips(role: 'admin' | 'driver' = 'admin') {
  return readLogSummary(database, MARCH, { id: 'van', role }).flaggedCount;
}

describe.each([{}, { vehicleId: 'van' }, { driverId: 'jonas' }])('with the filter %j', (filter) => {
  it('sums only the last revision', () => {
    const originalId = addTrip({ endKm: 1400 });
    addTrip({ originalId, revision: 1, endKm: 1004 });
    addTrip({ originalId, revision: 2 });

    expect(readMonthTotals(database, MARCH, filter)).toEqual([
      { month: '2026-03', purpose: 'private', distanceKm: 40 },
    ]);
  });

  it('moves the distance to the corrected purpose', () => {
    addTrip({ originalId: addTrip(), revision: 1, purpose: 'commute' });

    expect(readDriverTotals(database, MARCH, filter)).toEqual([
      { driverId: 'jonas', purpose: 'commute', distanceKm: 40 },
    ]);
  });

  it('omits a trip whose corrected date is outside the range', () => {
    addTrip({ originalId: addTrip(), revision: 1, date: '2026-04-01' });

    expect(readMonthTotals(database, MARCH, filter)).toEqual([]);
  });

  it('omits a cancelled trip', () => {
    addTrip({ originalId: addTrip(), revision: 1, isCancellation: true });

    expect(readMonthTotals(database, MARCH, filter)).toEqual([]);
  });
});

it('sums the trips of a driver within the range', () => {
  for (const date of ['2026-03-01', '2026-03-31', '2026-04-01']) addTrip({ date });

  expect(readDriverTotals(database, MARCH, {})).toEqual([
    { driverId: 'jonas', purpose: 'private', distanceKm: 80 },
  ]);
});

it('lists the last month of each year, newest first', () => {
  for (const date of ['2024-12-31', '2026-01-01', '2026-04-01']) addTrip({ date });

  expect(readLastMonthsByYear(database)).toEqual(['2026-04', '2024-12']);
});

it.each([
  [1040, 1060, 0],
  [1050, 1060, 1],
  [1030, 1060, 1],
])('flags a second trip from %i to %i km %i times', (startKm, endKm, expectedCount) => {
  addTrip({ date: '2026-02-27' });
  addTrip({ startKm, endKm });

  expect(countFlaggedTrips()).toBe(expectedCount);
});

it('flags no gap for a driver', () => {
  addTrip();
  addTrip({ startKm: 1050, endKm: 1060 });

  expect(countFlaggedTrips('driver')).toBe(0);
});

it('flags a late trip after its correction', () => {
  addTrip({ originalId: addTrip({ unassignedAt: '2026-03-01T08:00:00Z' }), revision: 1 });

  expect(countFlaggedTrips()).toBe(1);
});
