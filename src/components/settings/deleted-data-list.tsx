import Coins from 'lucide-react-native/icons/coins';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useCreditBalance } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

export function DeletedDataList() {
  const { t } = useLocale();
  const vehicleCount = useVehicles().filter(({ role }) => role === 'owner').length;
  const balance = useCreditBalance() ?? 0;
  return (
    <List bordered>
      {vehicleCount > 0 && (
        <ListRow
          icon={Warehouse}
          title={t('settings.deletion.vehicles', { count: vehicleCount })}
          subtitle={t('settings.deletion.vehiclesDetail')}
        />
      )}
      <ListRow
        icon={ScanSearch}
        title={t('settings.deletion.records')}
        subtitle={t('settings.deletion.recordsDetail')}
      />
      {balance > 0 && (
        <ListRow
          icon={Coins}
          title={t('settings.deletion.credits', { count: balance })}
          subtitle={t('settings.deletion.creditsDetail')}
        />
      )}
    </List>
  );
}
