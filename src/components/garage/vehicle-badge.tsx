import Handshake from 'lucide-react-native/icons/handshake';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsOverVehicleLimit } from '@/lib/sync/rejections';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { useNextDueItem } from '@/lib/vehicles/use-next-due-item';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleBadge({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const dueItem = useNextDueItem(vehicle);
  const isOverLimit = useIsOverVehicleLimit(vehicle.id);
  if (isOverLimit) return <Badge label={t('garage.limit.badge')} status="info" icon={Smartphone} />;
  if (vehicle.isSold) return <Badge label={t('garage.sold')} icon={Handshake} />;
  return dueItem && <Badge label={dueItem.label} status={URGENCY_STATUSES[dueItem.urgency]} />;
}
