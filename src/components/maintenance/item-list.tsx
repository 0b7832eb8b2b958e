import { router } from 'expo-router';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import { useLocale } from '@/lib/i18n/use-locale';
import { getDueStatus } from '@/lib/maintenance/due-status';
import { formatCompletion, formatDueLimits } from '@/lib/maintenance/format-due';
import { getItemIcon } from '@/lib/maintenance/templates';

import { DueBadge } from './due-badge';

export interface ItemListProps {
  items: MaintenanceItem[];
  current: MileageReading;
  isEditable: boolean;
}

function openItem(itemId: string) {
  router.push({ pathname: '/maintenance/[itemId]', params: { itemId } });
}

export function ItemList({ items, current, isEditable }: ItemListProps) {
  const locale = useLocale();
  return (
    <List>
      {items.map((item) => {
        const isDone = item.status === 'done';
        return (
          <ListRow
            key={item.id}
            icon={getItemIcon(item.template)}
            iconStatus={isDone ? 'success' : 'neutral'}
            title={item.title}
            titleAccessory={!isDone && <DueBadge status={getDueStatus(item, current)} />}
            subtitle={isDone ? formatCompletion(item, locale) : formatDueLimits(item, locale)}
            trailing={false}
            onPress={isEditable ? () => openItem(item.id) : undefined}
          />
        );
      })}
    </List>
  );
}
