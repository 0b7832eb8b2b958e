import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { SyncStatus } from '@/lib/sync/use-sync-status';
import type { Status } from '@/theme/colors';

export const STATUS_APPEARANCES: Record<SyncStatus, { icon: LucideIcon; status: Status }> = {
  attention: { icon: CloudAlert, status: 'warning' },
  offline: { icon: CloudOff, status: 'neutral' },
  failed: { icon: CloudAlert, status: 'neutral' },
  syncing: { icon: CloudUpload, status: 'info' },
  synced: { icon: CloudCheck, status: 'success' },
};
