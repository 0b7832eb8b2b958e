import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { FREE_VEHICLE_LIMIT } from '@/lib/vehicles/vehicle-limit';

export function ScanLimitNotice() {
  const { t } = useLocale();
  return (
    <Notice
      status="warning"
      title={t('garage.limit.title')}
      message={t('vehicleScan.limitReached', { limit: FREE_VEHICLE_LIMIT })}
    >
      <Button
        label={t('garage.limit.showPlans')}
        variant="secondary"
        compact
        onPress={() => router.navigate('/credits?plan=personal_pro')}
      />
    </Notice>
  );
}
