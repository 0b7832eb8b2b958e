import { CsvMenuButton } from '@/components/diary-import/csv-menu-button';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import type { VehicleTabProps } from '@/components/vehicles/vehicle-screen';
import { VehicleTabScreen } from '@/components/vehicles/vehicle-tab-screen';
import { useCostHistory } from '@/lib/diary/use-cost-history';
import { canEditVehicle } from '@/lib/vehicles/permissions';

import { AddEntryButton } from './add-entry-button';
import { CostHistoryView } from './cost-history-view';
import { EmptyDiary } from './empty-diary';

export function DiaryTab({ vehicle, tabStrip }: VehicleTabProps) {
  const history = useCostHistory(vehicle);
  return (
    <VehicleTabScreen
      vehicle={vehicle}
      tabStrip={tabStrip}
      scrollable={!history}
      footer={
        <Row>
          {history && canEditVehicle(vehicle) && <CsvMenuButton vehicle={vehicle} />}
          <Column grow>
            <AddEntryButton vehicle={vehicle} />
          </Column>
        </Row>
      }
    >
      {history ? <CostHistoryView history={history} /> : <EmptyDiary vehicle={vehicle} />}
    </VehicleTabScreen>
  );
}
