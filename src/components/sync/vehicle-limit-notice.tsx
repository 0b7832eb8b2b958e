import Smartphone from 'lucide-react-native/icons/smartphone';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsOverVehicleLimit } from '@/lib/sync/rejections';
import { openUnlimitedPlan } from '@/lib/vehicles/navigation';
import { FREE_VEHICLE_LIMIT } from '@/lib/vehicles/vehicle-limit';

export function VehicleLimitNotice({ vehicleId }: { vehicleId: string }) {
  const { t } = useLocale();
  if (!useIsOverVehicleLimit(vehicleId)) return null;
  return (
    <Notice
      status="info"
      icon={Smartphone}
      title={t('sync.rejection.title')}
      message={t('sync.rejection.reasons.vehicle_limit_reached.message', {
        limit: FREE_VEHICLE_LIMIT,
      })}
    >
      <Button label={t('garage.limit.showPlans')} compact onPress={openUnlimitedPlan} />
    </Notice>
  );
}
