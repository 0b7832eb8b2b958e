import { type DueKind, listDueDateRows } from '@/lib/api/generated';
import { addCalendarMonths } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { PagedView } from '~/components/table/paged-view';
import { DueBadge } from '~/components/ui/due-badge';
import { EmptyState } from '~/components/ui/empty-state';
import type { IconName } from '~/components/ui/icon';
import { IconPlate } from '~/components/ui/icon-plate';
import { Panel } from '~/components/ui/panel';
import { TextPair } from '~/components/ui/text-pair';
import { useLocale } from '~/lib/preferences';
import { usePagedRows } from '~/lib/use-paged-rows';
import { describeVehicle } from '~/lib/vehicle-labels';

const MONTH_COUNT = 2;
const PAGE_SIZE = 5;
const ICONS: Record<DueKind, IconName> = {
  inspection: 'badge-check',
  insurance: 'umbrella',
  maintenance: 'wrench',
  audit: 'clipboard-check',
};

export function DueDatePanel() {
  const { t, formatDate } = useLocale();
  const dueBy = addCalendarMonths(useToday(), MONTH_COUNT);
  const dueDates = usePagedRows('dueDates', listDueDateRows, { dueBy }, PAGE_SIZE);

  return (
    <Panel
      title={t('dashboard.overview.dueDates')}
      accessory={<small>{t('dashboard.overview.dueBy', { date: formatDate(dueBy) })}</small>}
    >
      <PagedView
        pagedRows={dueDates}
        emptyState={
          <EmptyState
            icon="calendar-check"
            status="success"
            title={t('dashboard.overview.nothingDue')}
            description={t('dashboard.overview.nothingDueHint')}
          />
        }
      >
        {(rows) => (
          <ul className="list">
            {rows.map(({ id, kind, title, dueDate, vehicle }) => (
              <li key={id}>
                <IconPlate icon={ICONS[kind]} />
                <TextPair
                  title={
                    title ??
                    t(
                      kind === 'insurance'
                        ? 'diary.categories.insurance'
                        : 'diary.categories.inspection',
                    )
                  }
                  subtitle={`${vehicle.plate ?? describeVehicle(vehicle)} · ${formatDate(dueDate)}`}
                />
                <DueBadge dueDate={dueDate} />
              </li>
            ))}
          </ul>
        )}
      </PagedView>
    </Panel>
  );
}
