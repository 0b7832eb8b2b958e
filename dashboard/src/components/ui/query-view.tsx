import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '~/lib/preferences';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface QueryViewProps<Data> {
  result: UseQueryResult<Data>;
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Keeps showing loaded data if a reload fails. */
export function QueryView<Data>({
  result,
  skeletonHeights = [40, 40, 40, 40, 40],
  children,
}: QueryViewProps<Data>) {
  const { t } = useLocale();
  if (result.data !== undefined) return children(result.data);
  if (result.error) {
    return (
      <EmptyState
        icon="cloud-off"
        status="danger"
        title={t('common.loadFailed')}
        description={getErrorMessage(result.error, t)}
      >
        <Button onClick={() => result.refetch()}>{t('common.retry')}</Button>
      </EmptyState>
    );
  }
  return (
    <div role="progressbar" aria-label={t('common.loading')} className="skeleton">
      {skeletonHeights.map((height, index) => (
        <div key={index} style={{ height }} />
      ))}
    </div>
  );
}
