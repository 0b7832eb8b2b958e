import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { DueBadge } from '@/components/maintenance/due-badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useDueTasks } from '@/lib/holiday-check/use-due-tasks';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDueLimits } from '@/lib/maintenance/format-due';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function DueTaskSection({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const { t } = locale;
  const tasks = useDueTasks(vehicle);
  return (
    <Section title={t('holidayCheck.parts.dueTasks')} gap="sm">
      {tasks.length === 0 ? (
        <Notice status="success" message={t('holidayCheck.nothingDue')} />
      ) : (
        <List>
          {tasks.map((task, index) => (
            <ListRow
              key={index}
              icon={CalendarClock}
              title={task.title}
              titleAccessory={<DueBadge status={task.status} />}
              subtitle={formatDueLimits(task, locale)}
            />
          ))}
        </List>
      )}
      {vehicle.inspectionDue === null && <Notice message={t('holidayCheck.inspectionUnknown')} />}
    </Section>
  );
}
