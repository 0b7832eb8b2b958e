import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccount } from '@/lib/auth/use-account';
import { DatabaseContext, openAccountDatabase } from '@/lib/database/database';
import { useLocalQueryInvalidation } from '@/lib/database/use-local-query';
import { useServices } from '@/services/services';

/** Renders its children once the account's database is open and migrated. */
export function DatabaseProvider({ children }: { children: ReactNode }) {
  const { databaseFiles } = useServices();
  const accountId = useAccount().id;
  const { data: database } = useQuery({
    queryKey: ['database', accountId],
    queryFn: () => openAccountDatabase(databaseFiles, accountId),
    staleTime: 'static',
    structuralSharing: false,
    throwOnError: true,
  });
  useLocalQueryInvalidation();

  if (!database) return null;
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
