import { router } from 'expo-router';

import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { usePaidAction } from '@/lib/research/use-paid-action';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function CommonIssuesAction({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <VehicleActionButton
      icon={KIND_ICONS.common_issues}
      label={t('research.kinds.common_issues')}
      onPress={() => runPaidAction(() => router.navigate(`/common-issues?vehicleId=${vehicle.id}`))}
    />
  );
}
