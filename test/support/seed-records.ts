/** Writes and reads an account's records through POST /sync, as another device would. */
import { randomUUID } from 'node:crypto';

import {
  type Credentials,
  type RecordChange,
  type RecordsByType,
  type SyncCursor,
  syncRecords,
} from '@/lib/api/generated';
import type { RecordType, RecordValues } from '@/lib/sync/record-types';

import { buildRequestOptions } from './dev-api';

const PAGE_SIZE = 500;

export const GOLF_VALUES = { make: 'Volkswagen', model: 'Golf', year: 2019, isSold: false };

type SeedValues<Type extends RecordType> = RecordValues<Type> & { id?: string; createdAt?: string };

async function postSync(credentials: Credentials, cursors: SyncCursor[], changes: RecordChange[]) {
  const body = { installationId: randomUUID(), cursors, changes };
  return (await syncRecords({ ...buildRequestOptions(credentials), body })).data;
}

export async function pushChange(
  credentials: Credentials,
  change: Omit<RecordChange, 'changeNumber'>,
) {
  await postSync(credentials, [], [{ ...change, changeNumber: 1 }]);
}

/** Returns the ids of the new records. */
export async function seedRecords<Type extends RecordType>(
  credentials: Credentials,
  type: Type,
  records: SeedValues<Type>[],
) {
  const changes = records.map((values) => ({
    type,
    id: values.id ?? randomUUID(),
    changeNumber: 1,
    values,
  }));
  for (let offset = 0; offset < changes.length; offset += PAGE_SIZE) {
    const { results } = await postSync(credentials, [], changes.slice(offset, offset + PAGE_SIZE));
    const failure = results.find(({ status }) => status !== 'accepted');
    if (failure) throw new Error(`Seeding type=${type} gave result=${JSON.stringify(failure)}`);
  }
  return changes.map(({ id }) => id);
}

export async function seedVehicle(
  credentials: Credentials,
  values: Partial<SeedValues<'vehicle'>> = {},
) {
  const [id] = await seedRecords(credentials, 'vehicle', [{ ...GOLF_VALUES, ...values }]);
  return id!;
}

export async function pullRecords<Type extends RecordType>(credentials: Credentials, type: Type) {
  let page = await postSync(credentials, [], []);
  const records: RecordsByType[Type][number][] = [...page.records[type]];
  while (page.hasMore) {
    page = await postSync(credentials, page.cursors, []);
    records.push(...page.records[type]);
  }
  return records;
}
