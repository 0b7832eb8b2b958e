import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { useSyncStatus } from '@/lib/sync/use-sync-status';

import { STATUS_APPEARANCES } from './status-appearance';

export function SyncStatusRow() {
  const { t } = useLocale();
  const syncStatus = useSyncStatus();
  return (
    <ListRow
      icon={STATUS_APPEARANCES[syncStatus].icon}
      iconStatus={syncStatus === 'attention' ? 'warning' : 'neutral'}
      title={t('sync.title')}
      subtitle={t(`sync.status.${syncStatus}`)}
      onPress={() => router.navigate('/sync')}
    />
  );
}
