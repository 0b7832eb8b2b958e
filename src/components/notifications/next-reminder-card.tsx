import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Text } from '@/components/ui/text';
import type { NotificationSettings } from '@/lib/api/generated';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { findNextReminder } from '@/lib/notifications/next-reminder';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicle, useVehicles } from '@/lib/vehicles/use-vehicles';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

export function NextReminderCard({ settings }: { settings: NotificationSettings }) {
  const { t, formatDate } = useLocale();
  const reminder = findNextReminder(useVehicles(), settings, useToday());
  const vehicle = useVehicle(reminder?.vehicleId);
  const artwork = getVehicleArtwork(vehicle ?? { bodyType: null, paintColor: null });
  const hasEnabledReminders = settings.inspection || settings.insurance;

  return (
    <View style={styles.card}>
      <Backdrop color={artwork.backdrop} horizon={0.88} />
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
      <VehicleDrawing
        name={artwork.drawingName}
        paintColor={artwork.paint}
        style={styles.drawing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radius.base,
    overflow: 'hidden',
  },
  drawing: { alignSelf: 'center', width: '88%' },
});
