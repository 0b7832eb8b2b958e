import Download from 'lucide-react-native/icons/download';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { openDiaryImport } from '@/lib/diary-import/navigation';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { CostChartDrawing } from './cost-chart-drawing';

export function EmptyDiary({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  if (useFirstSyncStatus() === 'pending') return <Skeleton heights={[72, 160, 56, 56]} />;
  return (
    <EmptyState
      drawing={<CostChartDrawing />}
      title={t('diary.empty.title')}
      description={t('diary.empty.description')}
    >
      {canEditVehicle(vehicle) && (
        <Button
          label={t('diaryImport.menu.import')}
          icon={Download}
          variant="secondary"
          onPress={() => openDiaryImport(vehicle.id)}
        />
      )}
    </EmptyState>
  );
}
