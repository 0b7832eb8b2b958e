import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { useUnsyncedCount } from '@/lib/sync/use-unsynced-count';

export function UnsyncedChangesNotice() {
  const { t, formatNumber } = useLocale();
  const count = useUnsyncedCount();
  if (count === 0) return null;
  return (
    <Notice
      status="warning"
      title={t('sync.signOut.title', { count, countText: formatNumber(count) })}
      message={t('sync.signOut.message', { count })}
    />
  );
}
