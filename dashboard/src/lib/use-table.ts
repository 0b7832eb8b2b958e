import { useState } from 'react';

import { useRoute } from './navigation';
import { useDebouncedValue } from './use-debounced-value';
import { type ListRows, type PagedRows, usePagedRows } from './use-paged-rows';

const PAGE_SIZE = 25;

export interface SortOrder<Sort> {
  sort: Sort;
  isDescending: boolean;
}

export interface Table<Row, Sort> extends PagedRows<Row> {
  search: string;
  isSearching: boolean;
  order: SortOrder<Sort>;
  setSearch(search: string): void;
  setOrder(order: SortOrder<Sort>): void;
}

/** The sort keys of a generated request type. */
export type SortKey<Request extends { query?: { sort?: string } }> = NonNullable<
  NonNullable<Request['query']>['sort']
>;

export function useTable<Row, Sort, Filter extends object>(
  name: string,
  listRows: ListRows<Row, NoInfer<SortOrder<Sort> & Filter & { search: string }>>,
  initialOrder: SortOrder<Sort>,
  filter: Filter,
): Table<Row, Sort> {
  const { parameters } = useRoute();
  const [search, setSearch] = useState(parameters.get('search') ?? '');
  const [order, setOrder] = useState(initialOrder);
  const debouncedSearch = useDebouncedValue(search);
  // A vehicle's link searches for its plate, which can be part of another one.
  const vehicleId =
    debouncedSearch === parameters.get('search') ? parameters.get('vehicleId') : null;
  const query = { ...order, ...filter, search: debouncedSearch, vehicleId };
  const pagedRows = usePagedRows(name, listRows, query, PAGE_SIZE);
  return { ...pagedRows, search, isSearching: query.search !== '', order, setSearch, setOrder };
}
