import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

export function IncompleteSyncNotice() {
  const { t } = useLocale();
  const syncStatus = useFirstSyncStatus();
  if (syncStatus === 'complete') return null;
  return (
    <Notice
      status={syncStatus === 'pending' ? 'info' : 'warning'}
      icon={CloudDownload}
      message={t(`fleet.incompleteSync.${syncStatus}`)}
    />
  );
}
