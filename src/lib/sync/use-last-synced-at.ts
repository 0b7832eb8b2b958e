import { installation } from '@/lib/database/schema/sync';
import { useLocalQuery } from '@/lib/database/use-local-query';

import { readInstallation } from './queue';

/** Null until this device has received all of the account's records once. */
export function useLastSyncedAt(): string | null {
  return useLocalQuery({
    key: ['lastSyncedAt'],
    tables: [installation],
    read: (database) => readInstallation(database).lastSyncedAt,
  });
}
