import Handshake from 'lucide-react-native/icons/handshake';

import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { useNextDueItem } from '@/lib/vehicles/use-next-due-item';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleBadge({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const dueItem = useNextDueItem(vehicle);
  if (vehicle.isSold) return <Badge label={t('garage.sold')} icon={Handshake} />;
  return dueItem && <Badge label={dueItem.label} status={URGENCY_STATUSES[dueItem.urgency]} />;
}
