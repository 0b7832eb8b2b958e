import { countRows } from '@/lib/database/statements';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { RECORD_TYPES, type RecordType } from './record-types';
import { RECORD_TABLES } from './registry';

/** Omits the types of which the device has no record. */
export function useRecordCounts(): { type: RecordType; recordCount: number }[] {
  return useLocalQuery({
    key: ['recordCounts'],
    tables: Object.values(RECORD_TABLES),
    read: (database) =>
      RECORD_TYPES.map((type) => ({
        type,
        recordCount: countRows(database, RECORD_TABLES[type]),
      })).filter(({ recordCount }) => recordCount > 0),
  });
}
