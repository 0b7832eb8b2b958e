import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { RecallCheckAction } from '@/components/recalls/recall-check-action';
import { Row } from '@/components/ui/row';
import { MileageDialog } from '@/components/vehicles/mileage-dialog';
import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function QuickActions({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Row align="stretch">
        <VehicleActionButton
          icon={Fuel}
          label={t('garage.actions.logCosts')}
          primary
          onPress={() => router.navigate(buildNewEntryHref(vehicle.id))}
        />
        <VehicleActionButton
          icon={Gauge}
          label={t('garage.actions.logMileage')}
          onPress={() => setIsDialogOpen(true)}
        />
        <RecallCheckAction vehicle={vehicle} />
      </Row>
      {isDialogOpen && <MileageDialog vehicle={vehicle} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
