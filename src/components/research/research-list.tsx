import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { useFirstSyncStatus } from '@/lib/garage/use-first-sync-status';
import { useLocale } from '@/lib/i18n/use-locale';
import { summarizeResearch } from '@/lib/research/summary';
import { useResearchList } from '@/lib/research/use-research';

import { KIND_ICONS } from './kind-icons';

const PAGE_SIZE = 20;

interface ResearchListProps {
  vehicleId?: string;
  emptyState: ReactNode;
}

export function ResearchList({ vehicleId, emptyState }: ResearchListProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const records = useResearchList(visibleCount + 1, vehicleId);
  const isLoading = useFirstSyncStatus() === 'pending';
  if (records.length === 0) return isLoading ? <Skeleton heights={[56, 56]} /> : emptyState;

  return (
    <Column gap="sm">
      <List>
        {records.slice(0, visibleCount).map((research) => {
          const { id, kind, createdAt } = research;
          const { title, badge } = summarizeResearch(research, locale);
          const date = isToday(createdAt) ? t('research.today') : formatDate(createdAt);
          return (
            <ListRow
              key={id}
              icon={KIND_ICONS[kind]}
              title={title}
              subtitle={research.result ? `${t(`research.kinds.${kind}`)} · ${date}` : date}
              titleAccessory={badge && <Badge {...badge} />}
              trailing={false}
              onPress={() => router.push(`/research/${id}`)}
            />
          );
        })}
      </List>
      {records.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
