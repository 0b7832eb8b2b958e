import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';

import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { IconPlate } from '@/components/ui/icon-plate';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { type DueItem, URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { openVehicle } from '@/lib/vehicles/navigation';

const ICONS = { insurance: Umbrella, maintenance: Wrench, audit: ClipboardCheck };

export function DueItemRow({ vehicleId, item }: { vehicleId: string; item: DueItem }) {
  const { t } = useLocale();
  const { kind, urgency, dueText } = item;
  return (
    <ListRow
      leading={
        kind === 'inspection' ? (
          <InspectionSticker dueDate={item.dueDate} size={40} />
        ) : (
          <IconPlate icon={ICONS[kind]} status={URGENCY_STATUSES[urgency]} />
        )
      }
      title={item.title}
      subtitle={urgency === 'overdue' ? t('garage.upcoming.overdue', { dueText }) : dueText}
      onPress={() => openVehicle(vehicleId, kind === 'maintenance' ? 'maintenance' : 'profile')}
    />
  );
}
