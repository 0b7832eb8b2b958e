import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Text } from '@/components/ui/text';
import type { NotificationSettings } from '@/lib/api/generated';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { findNextReminder } from '@/lib/notifications/next-reminder';
import { DEFAULT_APPEARANCE, getVehicleArtwork } from '@/lib/vehicles/appearance';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicle, useVehicles } from '@/lib/vehicles/use-vehicles';

export function NextReminderCard({ settings }: { settings: NotificationSettings }) {
  const { t, formatDate } = useLocale();
  const reminder = findNextReminder(useVehicles(), settings, useToday());
  const vehicle = useVehicle(reminder?.vehicleId);
  const hasEnabledReminders = settings.inspection || settings.insurance;

  return (
    <ArtworkCard artwork={getVehicleArtwork(vehicle ?? DEFAULT_APPEARANCE)}>
      {reminder && vehicle ? (
        <>
          <Text variant="small" tone="onArtwork">
            {t('notifications.next.label')}
          </Text>
          <Text variant="title" tone="onArtwork">
            {formatDate(reminder.date, 'longDate')}
          </Text>
          <Text variant="label" tone="onArtwork" numberOfLines={2}>
            {t(`notifications.next.${reminder.kind}`, { name: getVehicleName(vehicle) })}
          </Text>
        </>
      ) : (
        <>
          <Text variant="heading" tone="onArtwork">
            {t('notifications.next.none')}
          </Text>
          <Text variant="small" tone="onArtwork">
            {t(hasEnabledReminders ? 'notifications.next.addDate' : 'notifications.next.enable')}
          </Text>
        </>
      )}
    </ArtworkCard>
  );
}
