import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import { openVehicle } from '@/lib/vehicles/navigation';
import { useVehicleDueItems } from '@/lib/vehicles/use-vehicle-due-items';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DueItemRow } from './due-item-row';

const MAX_ROW_COUNT = 3;

export function DueItemSection({ title, vehicle }: { title: string; vehicle: Vehicle }) {
  const { t } = useLocale();
  const items = useVehicleDueItems(vehicle).slice(0, MAX_ROW_COUNT);
  return (
    <Section title={title} gap="none">
      <List>
        {items.map((item, index) => (
          <DueItemRow key={index} vehicleId={vehicle.id} item={item} />
        ))}
        {vehicle.inspectionDue === null && (
          <ListRow
            icon={CalendarPlus}
            title={t('garage.upcoming.inspection')}
            subtitle={t('profile.inspection.missing')}
            onPress={() => openVehicle(vehicle.id)}
          />
        )}
      </List>
    </Section>
  );
}
