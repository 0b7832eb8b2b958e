import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { ImportedEntry } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import { diaryEntries } from '@/lib/database/schema/diary';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { updateDiaryFilter } from '@/lib/diary/filter-store';
import { readAllEntries } from '@/lib/diary/queries';
import { createRecords, deleteRecords } from '@/lib/sync/records';

import { buildDuplicateKey, findNewEntries } from './duplicates';

const MAX_FILE_NAME_LENGTH = 100;

/** The entries of one import that still exist. */
export interface DiaryImport {
  id: string;
  fileName: string;
  importedAt: string;
  entryCount: number;
  totalCents: number;
}

interface ImportRequest {
  vehicleId: string;
  fileName: string;
  fileEntries: ImportedEntry[];
}

/** Adds those of fileEntries that the diary lacks, and returns the id of the import. */
export function importEntries(
  database: Database,
  { vehicleId, fileName, fileEntries }: ImportRequest,
): string {
  const importId = randomUUID();
  const importFileName = [...fileName.trim()].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const newEntries = findNewEntries(fileEntries, readAllEntries(database, vehicleId));
  const records = newEntries.map(({ rowNumber, ...content }) => ({
    ...content,
    vehicleId,
    currency: 'EUR' as const,
    importId,
    importFileName,
    importKey: buildDuplicateKey(content),
  }));
  createRecords(database, 'diaryEntry', records);
  updateDiaryFilter(vehicleId, { period: 'allTime', category: undefined });
  return importId;
}

export function undoImport(database: Database, importId: string): void {
  const rows = database
    .select({ id: diaryEntries.id })
    .from(diaryEntries)
    .where(eq(diaryEntries.importId, importId))
    .all();
  deleteRecords(
    database,
    'diaryEntry',
    rows.map((row) => row.id),
  );
}

function readImports(database: Database, vehicleId: string): DiaryImport[] {
  const importedAt = sql<string>`min(${diaryEntries.createdAt})`;
  return database
    .select({
      id: sql<string>`${diaryEntries.importId}`,
      fileName: sql<string>`${diaryEntries.importFileName}`,
      importedAt,
      entryCount: count(),
      totalCents: sql<number>`sum(${diaryEntries.amountCents})`,
    })
    .from(diaryEntries)
    .where(and(eq(diaryEntries.vehicleId, vehicleId), isNotNull(diaryEntries.importId)))
    .groupBy(diaryEntries.importId)
    .orderBy(desc(importedAt))
    .all();
}

/** Returns the imports of all devices, newest first. */
export function useDiaryImports(vehicleId: string): DiaryImport[] {
  return useLocalQuery({
    key: ['diaryImports', vehicleId],
    tables: [diaryEntries],
    read: (database) => readImports(database, vehicleId),
  });
}
