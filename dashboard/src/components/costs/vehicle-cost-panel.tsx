import { useState } from 'react';

import { type DiaryCategory, listVehicleCosts, type VehicleCostRow } from '@/lib/api/generated';
import { DIARY_CATEGORIES } from '@/lib/diary/categories';
import { formatCostPerKm } from '@/lib/fleet-reports/cost-per-km';
import type { Locale } from '@/lib/i18n/locale';
import { NumberPlate } from '~/components/artwork/number-plate';
import type { Column } from '~/components/table/column';
import { DataTable } from '~/components/table/data-table';
import { PagedView } from '~/components/table/paged-view';
import { Panel } from '~/components/ui/panel';
import { Select } from '~/components/ui/select';
import { VehicleCell } from '~/components/vehicles/vehicle-cell';
import { useDateRange, useLocale } from '~/lib/preferences';
import { usePagedRows } from '~/lib/use-paged-rows';

import { NoCostsState } from './no-costs-state';

const PAGE_SIZE = 10;

function buildColumns(locale: Locale): Column<VehicleCostRow>[] {
  const { t, formatMileage, formatMoney } = locale;
  return [
    {
      title: t('dashboard.table.vehicle'),
      width: 360,
      renderCell: (row) => <VehicleCell vehicle={row.vehicle} />,
    },
    {
      title: t('vehicles.fields.plate'),
      renderCell: ({ vehicle }) => vehicle.plate && <NumberPlate plate={vehicle.plate} />,
    },
    {
      title: t('trips.fields.distance'),
      isNumeric: true,
      renderCell: (row) => formatMileage(row.distanceKm),
    },
    {
      title: t('dashboard.costs.rate'),
      isNumeric: true,
      renderCell: (row) => formatCostPerKm(row, locale),
    },
    {
      title: t('dashboard.costs.title'),
      isNumeric: true,
      renderCell: (row) => <strong>{formatMoney(row.costCents)}</strong>,
    },
  ];
}

export function VehicleCostPanel() {
  const locale = useLocale();
  const { t } = locale;
  const [category, setCategory] = useState<DiaryCategory>();
  const query = { ...useDateRange(), category, isDescending: true };
  const vehicleCosts = usePagedRows('vehicleCosts', listVehicleCosts, query, PAGE_SIZE);
  const title = t('fleetReports.costs.byVehicle');
  const categoryOptions = [
    { value: undefined, label: t('dashboard.costs.allCategories') },
    ...DIARY_CATEGORIES.map((value) => ({ value, label: t(`diary.categories.${value}`) })),
  ];

  return (
    <Panel
      title={title}
      accessory={
        <Select
          label={t('diary.form.category')}
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <PagedView pagedRows={vehicleCosts} emptyState={<NoCostsState />}>
        {(rows) => <DataTable label={title} columns={buildColumns(locale)} rows={rows} />}
      </PagedView>
    </Panel>
  );
}
