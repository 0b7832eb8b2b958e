import { useState } from 'react';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import type { PendingChange } from '@/lib/sync/queue';

import { ChangeRow } from './change-row';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function ChangeList({ changes }: { changes: PendingChange[] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Column>
      <List>
        {changes.slice(0, rowCount).map((change) => (
          <ChangeRow key={`${change.type}:${change.recordId}`} change={change} />
        ))}
      </List>
      {changes.length > rowCount && (
        <ShowMoreButton variant="plain" compact onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Column>
  );
}
