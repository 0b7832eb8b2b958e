import { useState } from 'react';

import { type DamageRow, listDamageRows, type ListDamageRowsData } from '@/lib/api/generated';
import { formatDamageStatus } from '@/lib/damages/describe-damage';
import type { Locale } from '@/lib/i18n/locale';
import { DamageDialog } from '~/components/damages/damage-dialog';
import type { Column } from '~/components/table/column';
import { TablePanel } from '~/components/table/table-panel';
import { Badge } from '~/components/ui/badge';
import { EmptyState } from '~/components/ui/empty-state';
import { Page } from '~/components/ui/page';
import { TextPair } from '~/components/ui/text-pair';
import { VehicleTag } from '~/components/vehicles/vehicle-tag';
import { useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';

type Sort = SortKey<ListDamageRowsData>;

const INITIAL_ORDER: SortOrder<Sort> = { sort: 'date', isDescending: true };

function buildColumns(locale: Locale): Column<DamageRow, Sort>[] {
  const { t, formatDate, formatMoney } = locale;
  return [
    {
      title: t('damages.damage'),
      renderCell: (row) => (
        <TextPair title={t(`damages.areas.${row.area}`)} subtitle={row.description} />
      ),
    },
    {
      title: t('dashboard.table.vehicle'),
      sort: 'vehicle',
      width: 136,
      renderCell: (row) => <VehicleTag vehicle={row.vehicle} />,
    },
    {
      title: t('damages.fields.date'),
      sort: 'date',
      width: 120,
      renderCell: (row) => formatDate(row.date),
    },
    {
      title: t('damages.fields.reporter'),
      sort: 'reporter',
      width: 168,
      renderCell: (row) => <TextPair title={row.reporterName ?? t('fleet.formerDriver')} />,
    },
    {
      title: t('damages.fields.cost'),
      sort: 'cost',
      width: 128,
      isNumeric: true,
      renderCell: ({ costCents }) => (costCents === null ? null : formatMoney(costCents)),
    },
    {
      title: t('dashboard.table.status'),
      sort: 'status',
      width: 144,
      renderCell: (row) => (
        <div className="wrap">
          <Badge
            label={formatDamageStatus(row, locale)}
            status={row.isRepaired ? 'success' : 'warning'}
          />
          {row.unassignedAt && <Badge label={t('fleet.late.badge')} status="warning" />}
        </div>
      ),
    },
  ];
}

export function DamagesPage() {
  const locale = useLocale();
  const { t } = locale;
  const table = useTable('damages', listDamageRows, INITIAL_ORDER, {});
  const [openRow, setOpenRow] = useState<DamageRow | null>(null);

  return (
    <Page name="damages">
      <TablePanel
        label={t('dashboard.damages.title')}
        searchLabel={t('dashboard.damages.search')}
        table={table}
        columns={buildColumns(locale)}
        onOpenRow={setOpenRow}
        emptyState={
          <EmptyState
            icon="shield-check"
            status="success"
            title={t('damages.empty.title')}
            description={t('dashboard.damages.emptyHint')}
          />
        }
      />
      {openRow && <DamageDialog damage={openRow} onClose={() => setOpenRow(null)} />}
    </Page>
  );
}
