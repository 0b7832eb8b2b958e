import { NotificationSettingsView } from '@/components/notifications/notification-settings-view';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/lib/i18n/use-locale';

export default function NotificationSettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('notifications.title')}>
      <NotificationSettingsView />
    </Screen>
  );
}
