import Ticket from 'lucide-react-native/icons/ticket';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';

interface VignetteListProps {
  title: string;
  vignettes: { name: string; firstDay: CalendarDate; lastDay: CalendarDate }[];
}

export function VignetteList({ title, vignettes }: VignetteListProps) {
  const { formatDate } = useLocale();
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <List bordered>
        {vignettes.map(({ name, firstDay, lastDay }) => (
          <ListRow
            key={firstDay}
            icon={Ticket}
            iconStatus="info"
            title={name}
            subtitle={
              firstDay === lastDay
                ? formatDate(firstDay)
                : `${formatDate(firstDay)} – ${formatDate(lastDay)}`
            }
          />
        ))}
      </List>
    </Column>
  );
}
