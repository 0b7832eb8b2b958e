import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface ChecklistProgressProps {
  checkedCount: number;
  itemCount: number;
}

export function ChecklistProgress({ checkedCount, itemCount }: ChecklistProgressProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.container}>
      <Row justify="space-between">
        <Text variant="figure">{t('checklist.progress', { checkedCount, itemCount })}</Text>
        {checkedCount === itemCount && <Badge label={t('checklist.complete')} status="success" />}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { flex: checkedCount }]} />
        <View style={{ flex: itemCount - checkedCount }} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingBottom: spacing.md },
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.fillStrong,
  },
  fill: { borderRadius: radius.full, backgroundColor: colors.success.solid },
}));
