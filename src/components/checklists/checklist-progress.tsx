import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

interface ChecklistProgressProps {
  checkedCount: number;
  itemCount: number;
}

export function ChecklistProgress({ checkedCount, itemCount }: ChecklistProgressProps) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <Column gap="sm" style={styles.container}>
      <Row justify="space-between">
        <Text variant="figure">{t('checklist.progress', { checkedCount, itemCount })}</Text>
        {checkedCount === itemCount && <Badge label={t('checklist.complete')} status="success" />}
      </Row>
      <ProgressBar fraction={checkedCount / itemCount} color={colors.success.solid} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
