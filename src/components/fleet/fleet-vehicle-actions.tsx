import { router } from 'expo-router';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Row } from '@/components/ui/row';
import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function FleetVehicleActions({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const params = { vehicleId: vehicle.id };
  return (
    <Row align="stretch">
      <VehicleActionButton
        icon={Route}
        label={t('trips.log')}
        primary
        onPress={() => router.navigate({ pathname: '/fleet/trips/new', params })}
      />
      <VehicleActionButton
        icon={ReceiptEuro}
        label={t('fleet.addCost')}
        onPress={() => router.navigate(buildNewEntryHref(vehicle.id))}
      />
      <VehicleActionButton
        icon={TriangleAlert}
        label={t('damages.report')}
        onPress={() => router.navigate({ pathname: '/fleet/damages/new', params })}
      />
    </Row>
  );
}
