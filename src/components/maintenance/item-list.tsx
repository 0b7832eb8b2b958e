import { useState } from 'react';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';

import { ItemRow, type ItemRowProps } from './item-row';

const PAGE_SIZE = 10;

export interface ItemListProps extends Omit<ItemRowProps, 'item'> {
  items: MaintenanceItem[];
}

export function ItemList({ items, ...rowProps }: ItemListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Column>
      <List>
        {items.slice(0, visibleCount).map((item) => (
          <ItemRow key={item.id} item={item} {...rowProps} />
        ))}
      </List>
      {items.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Column>
  );
}
