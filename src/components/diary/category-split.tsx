import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DiaryCategory } from '@/lib/api/generated';
import { CATEGORY_GROUPS } from '@/lib/diary/categories';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import { type CategoryCost, sumAmounts } from '@/lib/diary/cost-summary';
import { useLocale } from '@/lib/i18n/use-locale';
import { motion } from '@/theme/motion';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { useGroupColors } from './use-group-colors';

interface CategorySplitProps {
  categoryCosts: CategoryCost[];
  /** The category to which the entry list is limited. */
  selectedCategory: DiaryCategory | undefined;
  onSelect(category: DiaryCategory | undefined): void;
}

export function CategorySplit({ categoryCosts, selectedCategory, onSelect }: CategorySplitProps) {
  const { t, formatMoney } = useLocale();
  const styles = useStyles();
  const groupColors = useGroupColors();
  const spentCents = sumAmounts(categoryCosts.filter((cost) => cost.amountCents > 0));

  return (
    <Column>
      {categoryCosts.map(({ category, amountCents }) => {
        const group = CATEGORY_GROUPS[category];
        const isSelected = category === selectedCategory;
        const isDimmed = !!selectedCategory && !isSelected;
        const percent = amountCents > 0 ? Math.round((100 * amountCents) / spentCents) : 0;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : category)}
            style={styles.row}
          >
            <Icon icon={CATEGORY_ICONS[category]} tone={isDimmed ? 'muted' : 'default'} />
            <Column gap="xs" grow>
              <Row>
                <Text variant="label" tone={isDimmed ? 'muted' : 'default'}>
                  {t(`diary.categories.${category}`)}
                </Text>
                <Text variant="caption" tone="muted" grow>
                  {t('diary.history.share', { percent })}
                </Text>
                <Text variant="label">{formatMoney(amountCents)}</Text>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    isDimmed && styles.dimmedBar,
                    { width: `${percent}%`, backgroundColor: groupColors[group] },
                  ]}
                />
              </View>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: { borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radius.full },
  dimmedBar: { opacity: motion.disabledOpacity },
}));
