import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  usePushPermission,
  usePushPermissionRequest,
} from '@/lib/notifications/use-push-permission';
import { useServices } from '@/services/services';

/** Shows nothing while notifications are allowed. */
export function PermissionNotice() {
  const { t } = useLocale();
  const { openSystemSettings } = useServices();
  const permission = usePushPermission();
  const requestPermission = usePushPermissionRequest();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      status={isDenied ? 'warning' : 'neutral'}
      icon={isDenied ? BellOff : Bell}
      title={t(`notifications.${permission}.title`)}
      message={t(`notifications.${permission}.message`)}
    >
      <Button
        label={t(`notifications.${permission}.action`)}
        compact
        onPress={isDenied ? openSystemSettings : requestPermission}
      />
    </Notice>
  );
}
