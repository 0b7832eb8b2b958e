import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DiaryCategory } from '@/lib/api/generated';
import { CATEGORY_GROUPS } from '@/lib/diary/categories';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import { type CategoryCost, sumAmounts } from '@/lib/diary/cost-summary';
import { useLocale } from '@/lib/i18n/use-locale';
import { motion } from '@/theme/motion';
import { sizes } from '@/theme/sizes';

import { useGroupColors } from './use-group-colors';

interface CategorySplitProps {
  categoryCosts: CategoryCost[];
  /** The category to which a list is limited. */
  selectedCategory?: DiaryCategory;
  /** Makes the rows pressable. */
  onSelect?(category: DiaryCategory | undefined): void;
}

export function CategorySplit({ categoryCosts, selectedCategory, onSelect }: CategorySplitProps) {
  const { t, formatMoney } = useLocale();
  const groupColors = useGroupColors();
  const spentCents = sumAmounts(categoryCosts.filter((cost) => cost.amountCents > 0));

  function renderRow({ category, amountCents }: CategoryCost) {
    const isSelected = category === selectedCategory;
    const isDimmed = !!selectedCategory && !isSelected;
    const tone = isDimmed ? 'muted' : 'default';
    const fraction = amountCents > 0 ? amountCents / spentCents : 0;
    const row = (
      <Row key={category} gap="md" style={styles.row}>
        <Icon icon={CATEGORY_ICONS[category]} tone={tone} />
        <Column gap="xs" grow>
          <Row>
            <Text variant="label" tone={tone}>
              {t(`diary.categories.${category}`)}
            </Text>
            <Text variant="caption" tone="muted" grow>
              {t('diary.history.share', { percent: Math.round(100 * fraction) })}
            </Text>
            <Text variant="label">{formatMoney(amountCents)}</Text>
          </Row>
          <Column style={isDimmed && styles.dimmed}>
            <ProgressBar fraction={fraction} color={groupColors[CATEGORY_GROUPS[category]]} />
          </Column>
        </Column>
      </Row>
    );
    if (!onSelect) return row;
    return (
      <Touchable
        key={category}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? undefined : category)}
      >
        {row}
      </Touchable>
    );
  }

  return <Column>{categoryCosts.map(renderRow)}</Column>;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  dimmed: { opacity: motion.disabledOpacity },
});
