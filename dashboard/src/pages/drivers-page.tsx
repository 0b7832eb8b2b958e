import { useState } from 'react';

import { type DriverRow, listDriverRows, type ListDriverRowsData } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { PeriodSelect } from '~/components/charts/period-select';
import { InviteDialog } from '~/components/drivers/invite-dialog';
import { MemberCell } from '~/components/drivers/member-cell';
import { MemberDialog } from '~/components/drivers/member-dialog';
import { PlateList } from '~/components/drivers/plate-list';
import type { Column } from '~/components/table/column';
import { TablePanel } from '~/components/table/table-panel';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { Page } from '~/components/ui/page';
import { useDateRange, useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';

type Sort = SortKey<ListDriverRowsData>;

const INITIAL_ORDER: SortOrder<Sort> = { sort: 'name', isDescending: false };

function buildColumns({ t, formatMileage }: Locale): Column<DriverRow, Sort>[] {
  return [
    {
      title: t('fleet.members.name'),
      sort: 'name',
      renderCell: (row) => <MemberCell member={row} />,
    },
    {
      title: t('fleet.members.role'),
      sort: 'role',
      width: 128,
      renderCell: (row) => t(`fleet.roles.${row.role}`),
    },
    {
      title: t('dashboard.table.status'),
      sort: 'status',
      width: 144,
      renderCell: (row) =>
        row.status === 'invited' ? (
          <Badge label={t('fleet.members.invited')} status="info" />
        ) : (
          <Badge label={t('dashboard.drivers.active')} status="success" />
        ),
    },
    { title: t('fleet.vehicles'), renderCell: (row) => <PlateList vehicles={row.vehicles} /> },
    {
      title: t('trips.fields.distance'),
      sort: 'distance',
      width: 128,
      isNumeric: true,
      renderCell: (row) => formatMileage(row.distanceKm),
    },
  ];
}

export function DriversPage() {
  const locale = useLocale();
  const { t } = locale;
  const table = useTable('drivers', listDriverRows, INITIAL_ORDER, useDateRange());
  const [openRow, setOpenRow] = useState<DriverRow | null>(null);
  const [isInviting, setIsInviting] = useState(false);

  const actions = (
    <>
      <PeriodSelect />
      <Button variant="primary" icon="plus" onClick={() => setIsInviting(true)}>
        {t('fleet.members.invite')}
      </Button>
    </>
  );
  return (
    <Page name="drivers" actions={actions}>
      <TablePanel
        label={t('dashboard.drivers.title')}
        searchLabel={t('dashboard.drivers.search')}
        table={table}
        columns={buildColumns(locale)}
        onOpenRow={setOpenRow}
      />
      {openRow && <MemberDialog member={openRow} onClose={() => setOpenRow(null)} />}
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
