import { type ReactNode, useState } from 'react';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Skeleton } from '@/components/ui/skeleton';
import { useResearchList } from '@/lib/research/use-research';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

import { ResearchRow } from './research-row';

const PAGE_SIZE = 20;

interface ResearchListProps {
  vehicleId?: string;
  emptyState: ReactNode;
}

export function ResearchList({ vehicleId, emptyState }: ResearchListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const records = useResearchList(visibleCount + 1, vehicleId);
  const isLoading = useFirstSyncStatus() === 'pending';
  if (records.length === 0) return isLoading ? <Skeleton heights={[56, 56]} /> : emptyState;

  return (
    <Column gap="sm">
      <List>
        {records.slice(0, visibleCount).map((research) => (
          <ResearchRow key={research.id} research={research} />
        ))}
      </List>
      {records.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Column>
  );
}
