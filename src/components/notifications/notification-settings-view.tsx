import { ErrorState } from '@/components/ui/error-state';
import { List } from '@/components/ui/list';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { NOTIFICATION_KINDS } from '@/lib/notifications/kinds';
import { useNotificationSettings } from '@/lib/notifications/use-notification-settings';

import { KindSwitch } from './kind-switch';
import { NextReminderCard } from './next-reminder-card';
import { PermissionNotice } from './permission-notice';

export function NotificationSettingsView() {
  const { t } = useLocale();
  const { data: settings, error, refetch } = useNotificationSettings();
  if (!settings && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!settings) return <Skeleton heights={[208, 208]} />;

  return (
    <>
      <PermissionNotice />
      <NextReminderCard settings={settings} />
      <List bordered>
        {NOTIFICATION_KINDS.map((kind) => (
          <KindSwitch key={kind} kind={kind} isEnabled={settings[kind]} />
        ))}
      </List>
      <Text variant="small" tone="muted">
        {t('notifications.footnote')}
      </Text>
    </>
  );
}
