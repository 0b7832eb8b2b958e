import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import { formatMakeModelYear } from '@/lib/vehicle-names/make-model-year';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

const MAX_LINK_COUNT = 5;

export function GarageRecallLinks() {
  const { t } = useLocale();
  const vehicles = useVehicles().filter((vehicle) => !vehicle.isSold);
  if (vehicles.length === 0) return null;
  return (
    <Section title={t('recalls.form.garage')}>
      <List bordered>
        {vehicles.slice(0, MAX_LINK_COUNT).map((vehicle) => (
          <ListRow
            key={vehicle.id}
            leading={<VehicleThumbnail vehicle={vehicle} />}
            title={getVehicleName(vehicle)}
            subtitle={formatMakeModelYear(vehicle)}
            onPress={() => openRecallCheck(vehicle, vehicle.id)}
          />
        ))}
      </List>
    </Section>
  );
}
