import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { CommonIssue } from '@/lib/api/generated';
import { SEVERITY_STATUSES } from '@/lib/common-issues/presentation';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatCostRange } from '@/lib/research/format-cost-range';
import { spacing } from '@/theme/spacing';

export function IssueDetails({ issue }: { issue: CommonIssue }) {
  const locale = useLocale();
  return (
    <Column gap="sm" style={styles.issue}>
      <Row justify="space-between">
        <Badge
          label={locale.t(`commonIssues.severity.${issue.severity}`)}
          status={SEVERITY_STATUSES[issue.severity]}
        />
        {issue.repairCost && (
          <Text variant="figure">{formatCostRange(issue.repairCost, locale)}</Text>
        )}
      </Row>
      <Column gap="xs">
        <Text variant="bodyStrong">{issue.title}</Text>
        <Text variant="small">{issue.symptoms}</Text>
      </Column>
      <Row>
        <Icon icon={Search} tone="muted" size="small" />
        <Text variant="small" tone="muted" grow>
          {issue.inspectionTip}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ issue: { paddingVertical: spacing.lg } });
