import { type QueryFilters, useQuery, useQueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useEffect } from 'react';

import { type Database, useDatabase } from './database';
import { subscribeToTableChanges } from './table-changes';

const LOCAL_QUERY_KEY = 'local';

interface LocalQuery<Result> {
  /** Names the query and holds every value that read depends on. */
  key: unknown[];
  /** The query runs again when one of these tables changes. */
  tables: Table[];
  read(database: Database): Result;
  /** While false, a change of tables runs the query only on the next render. */
  subscribed?: boolean;
}

/** SQLite is read synchronously, so the result is there on the first render. */
export function useLocalQuery<Result extends NonNullable<unknown> | null>({
  key,
  tables,
  read,
  subscribed,
}: LocalQuery<Result>): Result {
  const database = useDatabase();
  const readResult = () => ({ result: read(database) });
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...tables.map(getTableName), key],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    throwOnError: true,
    subscribed,
  });
  return data.result;
}

export function useLocalQueryInvalidation(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      subscribeToTableChanges((tables) => {
        const filters: QueryFilters = {
          queryKey: [LOCAL_QUERY_KEY],
          predicate: ({ queryKey }) =>
            tables.some((table) => queryKey.includes(getTableName(table))),
        };
        // An invalidated inactive query would show its outdated result once more on mount.
        queryClient.removeQueries({ ...filters, type: 'inactive' });
        void queryClient.invalidateQueries(filters);
      }),
    [queryClient],
  );
}
