import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Reliability } from '@/lib/api/generated';
import { buildReliabilityBadge } from '@/lib/common-issues/presentation';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

const LEVELS: Reliability[] = ['good', 'average', 'poor'];

export function ReliabilityScale({ reliability }: { reliability: Reliability }) {
  const locale = useLocale();
  const colors = useColors();
  const title = locale.t('commonIssues.reliabilityLabel');
  const { label, status } = buildReliabilityBadge(reliability, locale);
  return (
    <Column gap="sm" accessible role="img" aria-label={`${title}: ${label}`}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Row gap="xs" align="flex-start">
        {LEVELS.map((level) => {
          const isCurrent = level === reliability;
          const backgroundColor = isCurrent ? colors[status].solid : colors.fillStrong;
          return (
            <Column key={level} gap="xs" grow>
              <View style={[styles.segment, { backgroundColor }]} />
              <Text variant="captionMedium" tone={isCurrent ? 'default' : 'muted'} align="center">
                {locale.t(`commonIssues.reliability.${level}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { height: spacing.sm, borderRadius: radius.full } });
