import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import type { MemberRole } from '@/lib/api/generated';
import { useFleetSyncStatus } from '@/lib/fleet/use-fleet-sync-status';
import { useLocale } from '@/lib/i18n/use-locale';

import { AddFleetVehicleButton } from './add-fleet-vehicle-button';
import { VanDrawing } from './van-drawing';

export function EmptyFleetGarage({ role }: { role: MemberRole }) {
  const { t } = useLocale();
  const syncStatus = useFleetSyncStatus();
  if (syncStatus === 'pending') return <Skeleton heights={[196, 56]} />;
  if (syncStatus === 'failed') return <Notice icon={WifiOff} message={t('garage.notLoaded')} />;
  return (
    <EmptyState
      drawing={<VanDrawing />}
      title={t(`fleet.noVehicles.${role}.title`)}
      description={t(`fleet.noVehicles.${role}.description`)}
    >
      <AddFleetVehicleButton />
    </EmptyState>
  );
}
