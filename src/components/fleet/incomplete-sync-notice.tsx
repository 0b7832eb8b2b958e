import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { Notice } from '@/components/ui/notice';
import { useFleetSyncStatus } from '@/lib/fleet/use-fleet-sync-status';
import { useLocale } from '@/lib/i18n/use-locale';

export function IncompleteSyncNotice() {
  const { t } = useLocale();
  const syncStatus = useFleetSyncStatus();
  if (syncStatus === 'complete') return null;
  return (
    <Notice
      status={syncStatus === 'pending' ? 'info' : 'warning'}
      icon={CloudDownload}
      message={t(`fleet.incompleteSync.${syncStatus}`)}
    />
  );
}
