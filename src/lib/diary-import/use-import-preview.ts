import { useQuery } from '@tanstack/react-query';

import { type ImportedEntry, type ImportPreview, previewDiaryImport } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useDatabase } from '@/lib/database/database';
import { useServices } from '@/services/services';

import { findNewEntries } from './duplicates';
import { type ImportFile, isFileTooLarge } from './import-file';
import { readExistingEntries } from './queries';
import type { ImportOptions } from './settings';

export interface Preview extends ImportPreview {
  /** The entries that the diary lacks. */
  newEntries: ImportedEntry[];
}

export function useImportPreview(vehicleId: string, file: ImportFile, options: ImportOptions) {
  const database = useDatabase();
  const { createUploadPart } = useServices();
  return useQuery({
    queryKey: ['diaryImportPreview', vehicleId, file, options],
    queryFn: async ({ signal }): Promise<Preview> => {
      const part = await createUploadPart({
        uri: file.uri,
        name: 'diary.csv',
        mimeType: 'text/csv',
      });
      const body = { ...options, file: part };
      const { data } = await previewDiaryImport({ body, signal, ...multipartOptions });
      return {
        ...data,
        newEntries: findNewEntries(data.entries, readExistingEntries(database, vehicleId)),
      };
    },
    enabled: !isFileTooLarge(file),
    staleTime: Infinity,
    gcTime: 0,
  });
}
