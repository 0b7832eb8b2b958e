import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { MonthHeader } from '@/components/ui/month-header';
import { Row } from '@/components/ui/row';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { updateDiaryFilter } from '@/lib/diary/filter-store';
import type { CostHistory } from '@/lib/diary/use-cost-history';
import { type EntryListItem, useEntryList } from '@/lib/diary/use-entry-list';
import type { Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

import { EntryRow } from './entry-row';

interface EntryListProps {
  history: CostHistory;
  /** Scrolls with the entries. */
  header?: ReactNode;
  contentStyle?: ViewStyle;
}

function renderItem(item: EntryListItem, { formatMoney }: Locale) {
  if (item.type === 'month') {
    return <MonthHeader month={item.key} subtotal={formatMoney(item.subtotalCents)} />;
  }
  return (
    <>
      {!item.isFirstOfMonth && <Separator />}
      <EntryRow entry={item.entry} consumption={item.consumption} />
    </>
  );
}

export function EntryList({ history, header, contentStyle }: EntryListProps) {
  const locale = useLocale();
  const { t } = locale;
  const isFocused = useIsFocused();
  const { items, loadNextPage } = useEntryList(history);
  const { vehicleId, category } = history;

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item, locale)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A covered screen can have no height, and would then reach the end after every page.
      onEndReached={isFocused ? loadNextPage : undefined}
      // By default, an entry that is added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {category && (
            <Row style={styles.filter}>
              <IconButton
                icon={X}
                label={t('diary.history.removeFilter')}
                text={t(`diary.categories.${category}`)}
                onPress={() => updateDiaryFilter(vehicleId, { category: undefined })}
              />
            </Row>
          )}
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {items.length === 0 && (
            <Text tone="muted" align="center">
              {t('diary.history.noEntries')}
            </Text>
          )}
          {history.hasEntriesOutsidePeriod && (
            <Button
              label={t('diary.history.showAllTime')}
              variant="secondary"
              onPress={() => updateDiaryFilter(vehicleId, { period: 'allTime' })}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: spacing.sm },
  footer: { paddingVertical: spacing.lg },
});
