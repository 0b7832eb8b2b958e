import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { usePaidAction } from '@/lib/research/use-paid-action';
import { spacing } from '@/theme/spacing';

/** Opens the form for a model that is not in the garage. */
export function CommonIssuesLink() {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <Panel
      onPress={() => runPaidAction(() => router.navigate('/common-issues'))}
      style={styles.tile}
    >
      <Row gap="md">
        <Icon icon={KIND_ICONS.common_issues} size="large" />
        <Text variant="bodyStrong" grow>
          {t('research.kinds.common_issues')}
        </Text>
        <CreditCostBadge />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ tile: { paddingHorizontal: spacing.md } });
