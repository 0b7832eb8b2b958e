import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';

const FREE_PARTS = [
  { name: 'recalls', icon: ShieldAlert },
  { name: 'dueTasks', icon: CalendarClock },
  { name: 'checklist', icon: ListChecks },
] as const;

/** Lists the parts of a holiday check with their costs. */
export function HolidayParts({ hasRecentIssues }: { hasRecentIssues: boolean }) {
  const { t } = useLocale();
  return (
    <Section title={t('research.outlineTitle')} gap="none">
      <List>
        {FREE_PARTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`holidayCheck.parts.${name}`)}
            subtitle={t(`research.outline.${name}`)}
            trailing={<CreditCostBadge isFree />}
          />
        ))}
        <ListRow
          icon={KIND_ICONS.common_issues}
          title={t('research.kinds.common_issues')}
          subtitle={t('research.outline.weakPoints')}
          trailing={<CreditCostBadge isFree={hasRecentIssues} />}
        />
      </List>
    </Section>
  );
}
