import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatMakeModelYear } from '@/lib/vehicle-names/make-model-year';
import { getVehicleName } from '@/lib/vehicles/names';
import { openUnlimitedPlan, openVehicle } from '@/lib/vehicles/navigation';
import { FREE_VEHICLE_LIMIT, useCountedVehicles } from '@/lib/vehicles/vehicle-limit';

export function GarageFullScreen() {
  const { t } = useLocale();
  const vehicles = useCountedVehicles();
  return (
    <Screen
      title={t('garage.addVehicle')}
      footer={<Button label={t('garage.limit.showPlans')} onPress={openUnlimitedPlan} />}
    >
      <VehicleGroupBanner title={t('garage.limit.title')}>
        <Text variant="small" tone="onArtwork">
          {t('garage.limit.description', { limit: FREE_VEHICLE_LIMIT })}
        </Text>
      </VehicleGroupBanner>
      <Section title={t('garage.limit.soldTitle')} gap="xs">
        <Text variant="small" tone="muted">
          {t('garage.limit.soldHint')}
        </Text>
        <List>
          {vehicles.slice(0, FREE_VEHICLE_LIMIT).map((vehicle) => (
            <ListRow
              key={vehicle.id}
              leading={<VehicleThumbnail vehicle={vehicle} />}
              title={getVehicleName(vehicle)}
              subtitle={formatMakeModelYear(vehicle)}
              onPress={() => openVehicle(vehicle.id)}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
