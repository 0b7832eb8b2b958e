import type { ReactNode } from 'react';

import { Button } from '~/components/ui/button';
import { QueryView } from '~/components/ui/query-view';
import { useLocale } from '~/lib/preferences';
import type { PagedRows } from '~/lib/use-paged-rows';

interface PagedViewProps<Row> {
  pagedRows: PagedRows<Row>;
  emptyState: ReactNode;
  children(rows: Row[]): ReactNode;
}

export function PagedView<Row>({ pagedRows, emptyState, children }: PagedViewProps<Row>) {
  const { t, formatNumber } = useLocale();
  const { result, offset, pageSize, setOffset } = pagedRows;
  if (result.data?.totalCount === 0) return emptyState;

  return (
    <QueryView result={result}>
      {({ rows, totalCount }) => (
        <>
          <div aria-busy={result.isPlaceholderData} className="grow">
            {children(rows)}
          </div>
          <footer className="pagination">
            <span aria-live="polite" className="muted grow">
              {t('dashboard.table.range', {
                first: formatNumber(offset + 1),
                last: formatNumber(Math.min(offset + pageSize, totalCount)),
                total: formatNumber(totalCount),
              })}
            </span>
            <Button
              icon="chevron-left"
              aria-label={t('dashboard.table.previousPage')}
              disabled={offset === 0}
              onClick={() => setOffset(offset - pageSize)}
            />
            <Button
              icon="chevron-right"
              aria-label={t('dashboard.table.nextPage')}
              disabled={offset + pageSize >= totalCount}
              onClick={() => setOffset(offset + pageSize)}
            />
          </footer>
        </>
      )}
    </QueryView>
  );
}
