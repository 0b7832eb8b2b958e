import { Column } from '@/components/ui/column';
import { ResultHeadline } from '@/components/ui/result-headline';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { useLastSyncedAt } from '@/lib/sync/use-last-synced-at';
import { useSyncStatus } from '@/lib/sync/use-sync-status';
import { usePendingUploadCount } from '@/lib/sync/use-unsynced-count';

import { STATUS_APPEARANCES } from './status-appearance';

export function SyncSummary() {
  const { t, formatDate } = useLocale();
  const syncStatus = useSyncStatus();
  const lastSyncedAt = useLastSyncedAt();
  const uploadCount = usePendingUploadCount();
  return (
    <Column gap="md">
      <ResultHeadline
        {...STATUS_APPEARANCES[syncStatus]}
        title={t(`sync.status.${syncStatus}`)}
        subtitle={
          lastSyncedAt
            ? t('sync.lastSynced', { time: formatDate(lastSyncedAt, 'dateTime') })
            : t('sync.neverSynced')
        }
      />
      <Text>
        {syncStatus === 'synced' && uploadCount > 0
          ? t('sync.pendingUploads', { count: uploadCount })
          : t(`sync.explanation.${syncStatus}`)}
      </Text>
    </Column>
  );
}
