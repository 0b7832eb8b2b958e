import { useState } from 'react';

import {
  type AuditPlanRow,
  listAuditPlanRows,
  type ListAuditPlanRowsData,
} from '@/lib/api/generated';
import { formatAuditInterval } from '@/lib/audits/templates';
import type { Locale } from '@/lib/i18n/locale';
import type { Column } from '~/components/table/column';
import { TablePanel } from '~/components/table/table-panel';
import { Button } from '~/components/ui/button';
import { DueBadge } from '~/components/ui/due-badge';
import { EmptyState } from '~/components/ui/empty-state';
import { TextPair } from '~/components/ui/text-pair';
import { VehicleTag } from '~/components/vehicles/vehicle-tag';
import { useLocale } from '~/lib/preferences';
import { type SortKey, type SortOrder, useTable } from '~/lib/use-table';
import { describeVehicle } from '~/lib/vehicle-labels';

import { CompleteAuditDialog } from './complete-audit-dialog';
import { EditPlanDialog } from './edit-plan-dialog';
import { ResultBadge } from './result-badge';

type Sort = SortKey<ListAuditPlanRowsData>;

const INITIAL_ORDER: SortOrder<Sort> = { sort: 'due', isDescending: false };

function buildColumns(
  locale: Locale,
  onComplete: (plan: AuditPlanRow) => void,
): Column<AuditPlanRow, Sort>[] {
  const { t, formatDate } = locale;
  return [
    {
      title: t('audits.form.title'),
      sort: 'title',
      renderCell: (row) => <TextPair title={row.title} subtitle={describeVehicle(row.vehicle)} />,
    },
    {
      title: t('dashboard.table.vehicle'),
      sort: 'vehicle',
      width: 128,
      renderCell: (row) => <VehicleTag vehicle={row.vehicle} />,
    },
    {
      title: t('audits.form.interval'),
      sort: 'interval',
      width: 144,
      renderCell: (row) => formatAuditInterval(row.intervalDays, locale),
    },
    {
      title: t('audits.form.nextDue'),
      sort: 'due',
      width: 224,
      renderCell: ({ nextDue }) => (
        <div className="row">
          <time dateTime={nextDue}>{formatDate(nextDue)}</time>
          <DueBadge dueDate={nextDue} />
        </div>
      ),
    },
    {
      title: t('dashboard.audits.lastResult'),
      width: 112,
      renderCell: ({ isLastPassed }) =>
        isLastPassed === null ? null : <ResultBadge isPassed={isLastPassed} />,
    },
    {
      title: t('dashboard.table.action'),
      width: 200,
      isNumeric: true,
      renderCell: (row) => (
        <Button onClick={() => onComplete(row)}>{t('audits.complete.action')}</Button>
      ),
    },
  ];
}

export function PlanTable({ onAdd }: { onAdd(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const table = useTable('auditPlans', listAuditPlanRows, INITIAL_ORDER, {});
  const [editedPlan, setEditedPlan] = useState<AuditPlanRow | null>(null);
  const [auditedPlan, setAuditedPlan] = useState<AuditPlanRow | null>(null);

  return (
    <>
      <TablePanel
        label={t('audits.title')}
        searchLabel={t('dashboard.audits.search')}
        table={table}
        columns={buildColumns(locale, setAuditedPlan)}
        onOpenRow={setEditedPlan}
        emptyState={
          <EmptyState
            icon="clipboard-check"
            title={t('audits.empty.title')}
            description={t('audits.empty.description')}
          >
            <Button onClick={onAdd}>{t('dashboard.audits.chooseTemplate')}</Button>
          </EmptyState>
        }
      />
      {editedPlan && <EditPlanDialog plan={editedPlan} onClose={() => setEditedPlan(null)} />}
      {auditedPlan && (
        <CompleteAuditDialog plan={auditedPlan} onClose={() => setAuditedPlan(null)} />
      )}
    </>
  );
}
