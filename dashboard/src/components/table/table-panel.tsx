import type { ReactNode } from 'react';

import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { SearchField } from '~/components/ui/search-field';
import { useLocale } from '~/lib/preferences';
import type { Table } from '~/lib/use-table';

import { DataTable, type DataTableProps } from './data-table';
import { PagedView } from './paged-view';

interface TablePanelProps<Row, Sort> extends Omit<DataTableProps<Row, Sort>, 'rows' | 'sorting'> {
  table: Table<Row, Sort>;
  searchLabel: string;
  filters?: ReactNode;
  /** Shown if there is no row and no search. */
  emptyState?: ReactNode;
}

export function TablePanel<Row extends { id: string }, Sort>({
  table,
  searchLabel,
  filters,
  emptyState,
  ...tableProps
}: TablePanelProps<Row, Sort>) {
  const { t } = useLocale();
  const noMatchState = (
    <EmptyState
      icon="search-x"
      title={t('dashboard.table.noMatch')}
      description={t('dashboard.table.noMatchHint')}
    >
      <Button onClick={() => table.setSearch('')}>{t('dashboard.table.clearSearch')}</Button>
    </EmptyState>
  );
  return (
    <section className="panel">
      <header>
        <SearchField label={searchLabel} value={table.search} onChange={table.setSearch} />
        {filters}
      </header>
      <PagedView pagedRows={table} emptyState={table.isSearching ? noMatchState : emptyState}>
        {(rows) => <DataTable {...tableProps} rows={rows} sorting={table} />}
      </PagedView>
    </section>
  );
}
