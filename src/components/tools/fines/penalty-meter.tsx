import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Penalty } from '@/lib/tools/fines/penalty';

import { StepScale } from '../charts/step-scale';

// The licence is withdrawn at 8 points, and the longest ban is 3 months.
const POINT_LABELS = ['1', '2', '3', '4', '5', '6', '7', '8'];
const BAN_LABELS = ['1', '2', '3'];

export function PenaltyMeter({ penalty }: { penalty: Penalty }) {
  const { t } = useLocale();
  return (
    <Row aria-hidden gap="lg" align="flex-end">
      <Column gap="sm" style={styles.points}>
        <Text variant="caption" tone="muted">
          {t('tools.penalty.pointScale')}
        </Text>
        <StepScale labels={POINT_LABELS} reachedCount={penalty.points} status="warning" />
      </Column>
      <Column gap="sm" style={styles.ban}>
        <Text variant="caption" tone="muted">
          {t('tools.penalty.banScale')}
        </Text>
        <StepScale labels={BAN_LABELS} reachedCount={penalty.banMonths} status="danger" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ points: { flex: 4 }, ban: { flex: 3 } });
