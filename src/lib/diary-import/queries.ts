import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { diaryEntries as entries } from '@/lib/database/schema/diary';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { getIds } from '@/lib/ids';

import type { ExistingEntry } from './duplicates';

/** The entries of one import that still exist. */
export interface DiaryImport {
  id: string;
  fileName: string;
  importedAt: string;
  entryCount: number;
  totalCents: number;
}

export function readExistingEntries(database: Database, vehicleId: string): ExistingEntry[] {
  const { date, category, amountCents, note, importKey } = entries;
  return database
    .select({ date, category, amountCents, note, importKey })
    .from(entries)
    .where(eq(entries.vehicleId, vehicleId))
    .all();
}

export function readImportEntryIds(database: Database, importId: string): string[] {
  return getIds(
    database.select({ id: entries.id }).from(entries).where(eq(entries.importId, importId)).all(),
  );
}

function readImports(database: Database, vehicleId: string): DiaryImport[] {
  const importedAt = sql<string>`min(${entries.createdAt})`;
  return database
    .select({
      id: sql<string>`${entries.importId}`,
      fileName: sql<string>`${entries.importFileName}`,
      importedAt,
      entryCount: count(),
      totalCents: sql<number>`sum(${entries.amountCents})`,
    })
    .from(entries)
    .where(and(eq(entries.vehicleId, vehicleId), isNotNull(entries.importId)))
    .groupBy(entries.importId)
    .orderBy(desc(importedAt))
    .all();
}

/** Returns the imports of all devices, newest first. */
export function useDiaryImports(vehicleId: string): DiaryImport[] {
  return useLocalQuery({
    key: ['diaryImports', vehicleId],
    tables: [entries],
    read: (database) => readImports(database, vehicleId),
  });
}
