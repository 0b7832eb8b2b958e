import { useState } from 'react';

import {
  type AuditResultRow,
  listAuditResultRows,
  type ListAuditResultRowsData,
} from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import type { Column } from '~/components/table/column';
import { TablePanel } from '~/components/table/table-panel';
import { EmptyState } from '~/components/ui/empty-state';
import { TextPair } from '~/components/ui/text-pair';
import { VehicleTag } from '~/components/vehicles/vehicle-tag';
import { useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';
import { describeVehicle } from '~/lib/vehicle-labels';

import { ResultBadge } from './result-badge';
import { ResultDialog } from './result-dialog';

type Sort = SortKey<ListAuditResultRowsData>;

const INITIAL_ORDER: SortOrder<Sort> = { sort: 'date', isDescending: true };

function buildColumns({ t, formatDate }: Locale): Column<AuditResultRow, Sort>[] {
  return [
    {
      title: t('audits.form.title'),
      sort: 'title',
      renderCell: (row) => (
        <TextPair title={row.title} subtitle={row.note || describeVehicle(row.vehicle)} />
      ),
    },
    {
      title: t('dashboard.table.vehicle'),
      sort: 'vehicle',
      width: 152,
      renderCell: (row) => <VehicleTag vehicle={row.vehicle} />,
    },
    {
      title: t('audits.complete.date'),
      sort: 'date',
      width: 144,
      renderCell: (row) => formatDate(row.date),
    },
    {
      title: t('audits.complete.inspector'),
      sort: 'inspector',
      width: 224,
      renderCell: (row) => row.inspector,
    },
    {
      title: t('dashboard.audits.result'),
      sort: 'result',
      width: 128,
      renderCell: (row) => <ResultBadge isPassed={row.isPassed} />,
    },
  ];
}

export function ResultTable() {
  const locale = useLocale();
  const { t } = locale;
  const table = useTable('auditResults', listAuditResultRows, INITIAL_ORDER, {});
  const [openRow, setOpenRow] = useState<AuditResultRow | null>(null);

  return (
    <>
      <TablePanel
        label={t('audits.results.title')}
        searchLabel={t('dashboard.audits.search')}
        table={table}
        columns={buildColumns(locale)}
        onOpenRow={setOpenRow}
        emptyState={
          <EmptyState
            icon="clipboard-check"
            title={t('dashboard.audits.noResults')}
            description={t('dashboard.audits.noResultsHint')}
          />
        }
      />
      {openRow && <ResultDialog result={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}
