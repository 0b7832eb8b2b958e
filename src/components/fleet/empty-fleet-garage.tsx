import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import type { MemberRole } from '@/lib/api/generated';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

export function EmptyFleetGarage({ role }: { role: MemberRole }) {
  const { t } = useLocale();
  const canAddVehicle = useEditableOrganization() !== null;
  const firstSyncStatus = useFirstSyncStatus();
  if (firstSyncStatus === 'pending') return <Skeleton heights={[196, 56]} />;
  if (firstSyncStatus === 'failed')
    return <Notice icon={WifiOff} message={t('garage.notLoaded')} />;
  return (
    <EmptyState
      icon={CarFront}
      title={t(`fleet.noVehicles.${role}.title`)}
      description={t(`fleet.noVehicles.${role}.description`)}
    >
      {canAddVehicle && (
        <Button
          label={t('garage.addVehicle')}
          icon={Plus}
          onPress={() => router.push('/vehicles/add')}
        />
      )}
    </EmptyState>
  );
}
