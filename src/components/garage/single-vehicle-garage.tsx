import { KeyFigure } from '@/components/ui/key-figure';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecentCostCents } from '@/lib/vehicles/use-recent-costs';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { useIsTablet, useIsWideTablet } from '@/theme/use-theme';

import { DueItemSection } from './due-item-section';
import { QuickActions } from './quick-actions';
import { VehicleTile } from './vehicle-tile';

export function SingleVehicleGarage({ vehicle }: { vehicle: Vehicle }) {
  const { t, formatMoney } = useLocale();
  const isWide = useIsWideTablet();
  const layout = useIsTablet() && !isWide ? 'wide' : 'wideTile';
  const costCents = useRecentCostCents(vehicle.id);
  const costFigure = costCents !== null && (
    <KeyFigure label={t('garage.recentCosts')} value={formatMoney(costCents)} align="flex-end" />
  );
  return (
    <SplitLayout
      stacked={!isWide}
      primary={<VehicleTile vehicle={vehicle} layout={layout} accessory={costFigure} />}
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
