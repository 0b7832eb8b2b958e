import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';

import type { DatabaseFiles } from '@/services/database-files';

import migrations from './migrations/migrations';
import { installation } from './schema/sync';

export type Database = ReturnType<typeof drizzle<Record<string, never>>>;

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

function buildFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

export async function openAccountDatabase(
  files: DatabaseFiles,
  accountId: string,
): Promise<Database> {
  const database = drizzle(await files.openDatabase(buildFileName(accountId)));
  await migrate(database, migrations);
  if (!database.select().from(installation).get()) {
    database
      .insert(installation)
      .values({ id: randomUUID(), accountId, lastChangeNumber: 0 })
      .run();
  }
  return database;
}

/** The account must be signed out first, so that no screen reads the database. */
export function deleteAccountDatabase(files: DatabaseFiles, accountId: string): Promise<void> {
  return files.deleteDatabase(buildFileName(accountId));
}
