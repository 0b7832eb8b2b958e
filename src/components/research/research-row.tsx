import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ResearchRecord } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { summarizeResearch } from '@/lib/research/summary';
import { spacing } from '@/theme/spacing';

export function ResearchRow({ research }: { research: ResearchRecord }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const { id, kind, createdAt } = research;
  const { title, badge } = summarizeResearch(research, locale);
  const datePattern = isThisYear(createdAt) ? 'dayMonth' : 'date';
  return (
    <Touchable onPress={() => router.navigate(`/research/${id}`)}>
      <Row gap="md" style={styles.row}>
        <IconPlate icon={KIND_ICONS[kind]} />
        <Column gap="xs" grow>
          <Row align="baseline">
            <Text variant="bodyMedium" numberOfLines={2} grow>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {isToday(createdAt) ? t('research.today') : formatDate(createdAt, datePattern)}
            </Text>
          </Row>
          <Row gap="xs" justify="space-between" wrap>
            {research.result && (
              <Text variant="small" tone="muted">
                {t(`research.kinds.${kind}`)}
              </Text>
            )}
            {badge && <Badge {...badge} />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
