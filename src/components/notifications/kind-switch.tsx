import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';

import { SwitchRow } from '@/components/ui/switch-row';
import type { NotificationKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { useNotificationSettingUpdate } from '@/lib/notifications/use-notification-settings';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  inspection: CalendarCheck,
  insurance: Umbrella,
  recall: ShieldAlert,
};

interface KindSwitchProps {
  kind: NotificationKind;
  isEnabled: boolean;
}

export function KindSwitch({ kind, isEnabled }: KindSwitchProps) {
  const { t } = useLocale();
  const update = useNotificationSettingUpdate(kind);
  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      label={t(`notifications.kinds.${kind}`)}
      description={t(
        kind === 'recall' ? 'notifications.recallTimes' : 'notifications.reminderTimes',
      )}
      value={update.isPending ? update.variables : isEnabled}
      onChange={(value) => update.mutate(value)}
    />
  );
}
