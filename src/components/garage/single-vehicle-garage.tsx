import { KeyFigure } from '@/components/ui/key-figure';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecentCostCents } from '@/lib/vehicles/use-recent-costs';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DueItemSection } from './due-item-section';
import { QuickActions } from './quick-actions';
import { VehicleTile } from './vehicle-tile';

export function SingleVehicleGarage({ vehicle }: { vehicle: Vehicle }) {
  const { t, formatMoney } = useLocale();
  const costCents = useRecentCostCents(vehicle.id);
  const costFigure = costCents !== null && (
    <KeyFigure label={t('garage.recentCosts')} value={formatMoney(costCents)} align="flex-end" />
  );
  return (
    <SplitLayout
      primary={<VehicleTile vehicle={vehicle} layout="wideTile" accessory={costFigure} />}
      secondary={
        !vehicle.isSold && (
          <>
            <QuickActions vehicle={vehicle} />
            <DueItemSection title={t('garage.upcoming.title')} vehicle={vehicle} />
          </>
        )
      }
    />
  );
}
