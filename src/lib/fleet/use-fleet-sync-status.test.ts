import { randomUUID } from 'node:crypto';

import { type Database, openAccountDatabase } from '@/lib/database/database';
import { cursors } from '@/lib/database/schema/sync';
import { replaceRows } from '@/lib/database/statements';
import { createRecord } from '@/lib/sync/records';

import { countUnpulledVehicles } from './use-fleet-sync-status';
import { createMemoryDatabaseFiles } from '../../../test/support/memory-database-files';

let database: Database;

beforeEach(async () => {
  database = await openAccountDatabase(createMemoryDatabaseFiles(), randomUUID());
});

it.each([
  ['admin', 0, 1],
  ['admin', 5, 0],
  ['owner', 0, 0],
] as const)('counts an %s cursor at version %i as %i', (role, version, expectedCount) => {
  replaceRows(database, cursors, [{ spaceId: 'van', role, version }]);

  expect(countUnpulledVehicles(database)).toBe(expectedCount);
});

it('does not count a vehicle that this device has added', () => {
  const spaceId = createRecord(database, 'vehicle', {
    make: 'VW',
    model: 'Caddy',
    year: 2021,
    isSold: false,
  });
  replaceRows(database, cursors, [{ spaceId, role: 'admin', version: 0 }]);

  expect(countUnpulledVehicles(database)).toBe(0);
});
