import { router } from 'expo-router';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/lib/i18n/use-locale';
import { FREE_VEHICLE_LIMIT } from '@/lib/vehicles/vehicle-limit';

export function GarageFullState() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={Warehouse}
      title={t('garage.limit.title')}
      description={t('garage.limit.description', { limit: FREE_VEHICLE_LIMIT })}
    >
      <Button
        label={t('garage.limit.showPlans')}
        onPress={() => router.push('/credits?plan=personal_pro')}
      />
    </EmptyState>
  );
}
