import { useState } from 'react';

import { listVehicleRows, type ListVehicleRowsData, type VehicleRow } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { NumberPlate } from '~/components/artwork/number-plate';
import { PeriodSelect } from '~/components/charts/period-select';
import type { Column } from '~/components/table/column';
import { NameList } from '~/components/table/name-list';
import { TablePanel } from '~/components/table/table-panel';
import { EmptyState } from '~/components/ui/empty-state';
import { Page } from '~/components/ui/page';
import { InspectionBadge } from '~/components/vehicles/inspection-badge';
import { RecallBadge } from '~/components/vehicles/recall-badge';
import { VehicleCell } from '~/components/vehicles/vehicle-cell';
import { VehicleDialog } from '~/components/vehicles/vehicle-dialog';
import { useRoute } from '~/lib/navigation';
import { useDateRange, useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';

type Sort = SortKey<ListVehicleRowsData>;

const PLATE_ORDER: SortOrder<Sort> = { sort: 'plate', isDescending: false };
const RECALL_ORDER: SortOrder<Sort> = { sort: 'recalls', isDescending: true };

function buildColumns({
  t,
  formatMileage,
  formatRoundedMoney,
}: Locale): Column<VehicleRow, Sort>[] {
  return [
    {
      title: t('dashboard.table.vehicle'),
      sort: 'vehicle',
      renderCell: (row) => <VehicleCell vehicle={row.vehicle} />,
    },
    {
      title: t('vehicles.fields.plate'),
      sort: 'plate',
      width: 120,
      renderCell: ({ vehicle }) => vehicle.plate && <NumberPlate plate={vehicle.plate} />,
    },
    {
      title: t('fleet.members.title'),
      width: 152,
      renderCell: (row) => (
        <NameList references={row.drivers} emptyText={t('fleet.members.noDriver')} />
      ),
    },
    {
      title: t('dashboard.vehicles.mileage'),
      sort: 'mileage',
      width: 112,
      isNumeric: true,
      renderCell: ({ mileageKm }) => (mileageKm === null ? null : formatMileage(mileageKm)),
    },
    {
      title: t('trips.fields.distance'),
      sort: 'distance',
      width: 96,
      isNumeric: true,
      renderCell: (row) => formatMileage(row.distanceKm),
    },
    {
      title: t('dashboard.costs.title'),
      sort: 'cost',
      width: 88,
      isNumeric: true,
      renderCell: (row) => formatRoundedMoney(row.costCents),
    },
    {
      title: t('diary.categories.inspection'),
      sort: 'inspection',
      width: 112,
      renderCell: (row) => <InspectionBadge row={row} />,
    },
    {
      title: t('dashboard.recalls.column'),
      sort: 'recalls',
      width: 140,
      renderCell: (row) => <RecallBadge row={row} />,
    },
  ];
}

export function VehiclesPage() {
  const locale = useLocale();
  const { t } = locale;
  const initialOrder = useRoute().parameters.get('sort') === 'recalls' ? RECALL_ORDER : PLATE_ORDER;
  const table = useTable('vehicles', listVehicleRows, initialOrder, useDateRange());
  const [openRow, setOpenRow] = useState<VehicleRow | null>(null);

  return (
    <Page name="vehicles" actions={<PeriodSelect />}>
      <TablePanel
        label={t('dashboard.vehicles.title')}
        searchLabel={t('dashboard.vehicles.search')}
        table={table}
        columns={buildColumns(locale)}
        onOpenRow={setOpenRow}
        emptyState={
          <EmptyState
            icon="car-front"
            title={t('fleet.noVehicles.admin.title')}
            description={t('dashboard.vehicles.emptyHint')}
          />
        }
      />
      {openRow && <VehicleDialog row={openRow} onClose={() => setOpenRow(null)} />}
    </Page>
  );
}
