import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useGarageScope } from '@/lib/fleet/garage-scope';
import { useLocale } from '@/lib/i18n/use-locale';

export function AdminMenu() {
  const { t } = useLocale();
  const { setScope } = useGarageScope();
  const vehicleCount = useFleetVehicles().length;

  function openFleetGarage() {
    setScope('fleet');
    router.dismissTo('/');
  }

  return (
    <List bordered>
      <ListRow
        icon={CarFront}
        title={t('fleet.vehicles')}
        subtitle={t('fleet.vehicleCount', { count: vehicleCount })}
        onPress={openFleetGarage}
      />
      <ListRow
        icon={Wallet}
        title={t('fleetReports.costs.title')}
        subtitle={t('fleetReports.costs.summary')}
        onPress={() => router.navigate('/fleet/costs')}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={t('fleetReports.export.title')}
        subtitle={t('fleetReports.export.summary')}
        onPress={() => router.navigate('/fleet/export')}
      />
    </List>
  );
}
