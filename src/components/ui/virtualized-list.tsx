import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/spacing';

import { Column } from './column';
import { Separator } from './separator';
import { useContentStyle } from './use-content-style';

const DRAW_DISTANCE = 250;

export interface ListFrameProps {
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** False inside a column that already has side padding. */
  padded?: boolean;
}

interface VirtualizedListProps<Item> extends ListFrameProps {
  items: Item[];
  renderRow(item: Item, index: number): ReactElement;
  separated?: boolean;
}

/** A long list that fills a Screen with scrollable={false}. */
export function VirtualizedList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  padded = true,
  separated = true,
}: VirtualizedListProps<Item>) {
  const contentStyle = useContentStyle('form');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  // The first paint has only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      data={items}
      drawDistance={drawDistance}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={<Column gap="lg">{header}</Column>}
      ItemSeparatorComponent={separated ? Separator : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...(padded && contentStyle), paddingTop: spacing.xs, paddingBottom }}
    />
  );
}
