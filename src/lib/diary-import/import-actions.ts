import { randomUUID } from 'expo-crypto';

import type { ImportedEntry } from '@/lib/api/generated';
import { type BatchOptions, runBatchedTransaction } from '@/lib/database/batched-transaction';
import type { Database } from '@/lib/database/database';
import { updateDiaryFilter } from '@/lib/diary/filter-store';
import { createRecords, deleteRecords } from '@/lib/sync/records';

import { buildDuplicateKey, findNewEntries } from './duplicates';
import { readExistingEntries, readImportEntryIds } from './queries';

const MAX_FILE_NAME_LENGTH = 100;

interface ImportRequest {
  vehicleId: string;
  fileName: string;
  fileEntries: ImportedEntry[];
}

export interface ImportResult {
  id: string;
  fileName: string;
  entries: ImportedEntry[];
}

/** Adds those of fileEntries that the diary lacks, in one transaction. */
export async function importEntries(
  database: Database,
  { vehicleId, fileName, fileEntries }: ImportRequest,
  options?: BatchOptions,
): Promise<ImportResult> {
  const importId = randomUUID();
  const importFileName = [...fileName.trim()].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const buildRecord = ({ rowNumber, ...content }: ImportedEntry) => ({
    ...content,
    vehicleId,
    currency: 'EUR' as const,
    importId,
    importFileName,
    importKey: buildDuplicateKey(content),
  });
  // A sync may have added entries since the preview.
  const entries = findNewEntries(fileEntries, readExistingEntries(database, vehicleId));
  await runBatchedTransaction(
    database,
    entries,
    (batch) => createRecords(database, 'diaryEntry', batch.map(buildRecord)),
    options,
  );
  updateDiaryFilter(vehicleId, { period: 'allTime', category: undefined });
  return { id: importId, fileName: importFileName, entries };
}

export async function undoImport(
  database: Database,
  importId: string,
  options?: BatchOptions,
): Promise<void> {
  await runBatchedTransaction(
    database,
    readImportEntryIds(database, importId),
    (entryIds) => deleteRecords(database, 'diaryEntry', entryIds),
    options,
  );
}
