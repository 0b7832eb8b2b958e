import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { useSyncCounts } from '@/lib/sync/use-sync-status';

/** The warning of the sign-out dialog. The losing version of a conflict is also only on this device. */
export function UnsyncedChangesNotice() {
  const { t, formatNumber } = useLocale();
  const { queuedCount, rejectedCount, conflictCount } = useSyncCounts();
  const count = queuedCount + rejectedCount + conflictCount;
  if (count === 0) return null;
  return (
    <Notice
      status="warning"
      title={t('sync.signOut.title', { count, countText: formatNumber(count) })}
      message={t('sync.signOut.message', { count })}
    />
  );
}
