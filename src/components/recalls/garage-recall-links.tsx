import CarFront from 'lucide-react-native/icons/car-front';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import { formatMakeModelYear } from '@/lib/vehicle-names/make-model-year';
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
            icon={CarFront}
            title={formatMakeModelYear(vehicle)}
            subtitle={vehicle.nickname}
            onPress={() => openRecallCheck(vehicle, vehicle.id)}
          />
        ))}
      </List>
    </Section>
  );
}
