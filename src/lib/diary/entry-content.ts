import type { ImportedEntry } from '@/lib/api/generated';

/** The fields that a stored diary entry and a row of a file have in common. */
export type EntryContent = Omit<ImportedEntry, 'rowNumber'>;
