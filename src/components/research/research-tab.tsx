import ScanSearch from 'lucide-react-native/icons/scan-search';

import { EmptyState } from '@/components/ui/empty-state';
import { TileGrid } from '@/components/ui/tile-grid';
import type { VehicleTabProps } from '@/components/vehicles/vehicle-screen';
import { VehicleTabScreen } from '@/components/vehicles/vehicle-tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';

import { AnalysisTile } from './analysis-tile';
import { ResearchList } from './research-list';

export function ResearchTab({ vehicle, tabStrip }: VehicleTabProps) {
  const { t } = useLocale();
  return (
    <VehicleTabScreen vehicle={vehicle} tabStrip={tabStrip}>
      <TileGrid tabletColumnCount={2}>
        <AnalysisTile kind="invoice" vehicleId={vehicle.id} />
        <AnalysisTile kind="warning_light" vehicleId={vehicle.id} />
      </TileGrid>
      <ResearchList
        vehicleId={vehicle.id}
        emptyState={
          <EmptyState
            icon={ScanSearch}
            title={t('research.noVehicleResults')}
            description={t('research.noResults')}
          />
        }
      />
    </VehicleTabScreen>
  );
}
