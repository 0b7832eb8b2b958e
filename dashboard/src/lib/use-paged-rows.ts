import { hashKey, keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

export interface RowPage<Row> {
  rows: Row[];
  totalCount: number;
}

/** A list function of the generated client. */
export type ListRows<Row, Query> = (options: {
  query: Query & { offset: number; limit: number };
}) => Promise<{ data: RowPage<Row> }>;

export interface PagedRows<Row> {
  result: UseQueryResult<RowPage<Row>>;
  offset: number;
  pageSize: number;
  setOffset(offset: number): void;
}

/** Returns to the first page whenever query changes. */
export function usePagedRows<Row, Query extends object>(
  name: string,
  listRows: ListRows<Row, NoInfer<Query>>,
  query: Query,
  pageSize: number,
): PagedRows<Row> {
  const queryHash = hashKey([query]);
  const [position, setPosition] = useState({ queryHash, offset: 0 });
  const { offset } = position;
  const setOffset = (newOffset: number) => setPosition({ queryHash, offset: newOffset });
  const result = useQuery({
    queryKey: [name, query, offset, pageSize],
    queryFn: async () => (await listRows({ query: { ...query, offset, limit: pageSize } })).data,
    placeholderData: keepPreviousData,
  });

  const isPastLastPage = offset > 0 && !!result.data && offset >= result.data.totalCount;
  if (position.queryHash !== queryHash) setOffset(0);
  else if (isPastLastPage) setOffset(offset - pageSize);
  return { result, offset, pageSize, setOffset };
}
