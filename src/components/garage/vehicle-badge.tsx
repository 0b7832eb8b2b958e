import Handshake from 'lucide-react-native/icons/handshake';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsOverVehicleLimit } from '@/lib/sync/rejections';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { useVehicleDueItems } from '@/lib/vehicles/use-vehicle-due-items';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleBadge({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const [dueItem] = useVehicleDueItems(vehicle);
  const isOverLimit = useIsOverVehicleLimit(vehicle.id);
  if (isOverLimit) return <Badge label={t('garage.limit.badge')} status="info" icon={Smartphone} />;
  if (vehicle.isSold) return <Badge label={t('garage.sold')} icon={Handshake} />;
  return dueItem && <Badge label={dueItem.label} status={URGENCY_STATUSES[dueItem.urgency]} />;
}
