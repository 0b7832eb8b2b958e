import { useState } from 'react';

import {
  listTripRows,
  type ListTripRowsData,
  type TripPurpose,
  type TripRow,
} from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { getDistanceKm } from '@/lib/trips/describe-trip';
import { TRIP_PURPOSES } from '@/lib/trips/totals';
import { PeriodSelect } from '~/components/charts/period-select';
import type { Column } from '~/components/table/column';
import { TablePanel } from '~/components/table/table-panel';
import { NoTripsState } from '~/components/trips/no-trips-state';
import { TripDialog } from '~/components/trips/trip-dialog';
import { TripFlags } from '~/components/trips/trip-flags';
import { Badge } from '~/components/ui/badge';
import { Page } from '~/components/ui/page';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { TextPair } from '~/components/ui/text-pair';
import { VehicleTag } from '~/components/vehicles/vehicle-tag';
import { useDateRange, useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';

type Sort = SortKey<ListTripRowsData>;

const INITIAL_ORDER: SortOrder<Sort> = { sort: 'date', isDescending: true };

function buildColumns({ t, formatDate, formatMileage }: Locale): Column<TripRow, Sort>[] {
  return [
    {
      title: t('trips.fields.date'),
      sort: 'date',
      width: 124,
      renderCell: (row) => formatDate(row.date),
    },
    {
      title: t('dashboard.table.vehicle'),
      sort: 'vehicle',
      width: 128,
      renderCell: (row) => <VehicleTag vehicle={row.vehicle} />,
    },
    {
      title: t('trips.fields.driver'),
      sort: 'driver',
      width: 160,
      renderCell: (row) => <TextPair title={row.driverName ?? t('fleet.formerDriver')} />,
    },
    {
      title: t('trips.fields.purpose'),
      sort: 'purpose',
      width: 120,
      renderCell: ({ purpose }) => (
        <Badge
          label={t(`trips.purposes.${purpose}`)}
          status={purpose === 'business' ? 'info' : 'neutral'}
        />
      ),
    },
    {
      title: t('trips.fields.destination'),
      renderCell: ({ destination, reason, partner }) =>
        destination && (
          <TextPair title={destination} subtitle={[reason, partner].filter(Boolean).join(' · ')} />
        ),
    },
    {
      title: t('trips.fields.distance'),
      sort: 'distance',
      width: 96,
      isNumeric: true,
      renderCell(row) {
        const distance = formatMileage(getDistanceKm(row));
        return row.isCancellation ? <s className="muted">{distance}</s> : distance;
      },
    },
    {
      title: t('dashboard.trips.flags'),
      width: 200,
      renderCell: (row) => <TripFlags trip={row} />,
    },
  ];
}

export function TripsPage() {
  const locale = useLocale();
  const { t } = locale;
  const [purpose, setPurpose] = useState<TripPurpose>();
  const table = useTable('trips', listTripRows, INITIAL_ORDER, { ...useDateRange(), purpose });
  const [openRow, setOpenRow] = useState<TripRow | null>(null);
  const purposeOptions = [
    { value: undefined, label: t('dashboard.picker.all') },
    ...TRIP_PURPOSES.map((value) => ({ value, label: t(`trips.purposes.${value}`) })),
  ];

  return (
    <Page name="trips" actions={<PeriodSelect />}>
      <TablePanel
        label={t('dashboard.trips.title')}
        searchLabel={t('dashboard.trips.search')}
        table={table}
        columns={buildColumns(locale)}
        onOpenRow={setOpenRow}
        emptyState={<NoTripsState />}
        filters={
          <SegmentedControl
            label={t('trips.fields.purpose')}
            options={purposeOptions}
            value={purpose}
            onChange={setPurpose}
          />
        }
      />
      <small>{t('trips.disclaimer')}</small>
      {openRow && <TripDialog trip={openRow} onClose={() => setOpenRow(null)} />}
    </Page>
  );
}
