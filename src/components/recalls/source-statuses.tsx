import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatSourceStatus } from '@/lib/recalls/verdict';
import { spacing } from '@/theme/spacing';

const MIN_TILE_WIDTH = 168;
const STATUS_APPEARANCES = {
  ok: { icon: CircleCheck, tone: 'success' },
  make_not_listed: { icon: CircleMinus, tone: 'muted' },
  model_not_listed: { icon: CircleMinus, tone: 'muted' },
  unavailable: { icon: TriangleAlert, tone: 'warning' },
} as const;

export function SourceStatuses({ check }: { check: RecallCheck }) {
  const locale = useLocale();
  return (
    <Row align="stretch" wrap>
      {check.sources.map((report) => (
        <Panel key={report.source} style={styles.tile}>
          <Icon size="small" {...STATUS_APPEARANCES[report.status]} />
          <Column accessible grow>
            <Text variant="label">{locale.t(`recalls.sources.${report.source}`)}</Text>
            <Text variant="caption" tone="muted">
              {formatSourceStatus(check, report, locale)}
            </Text>
          </Column>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH,
    alignItems: 'center',
    padding: spacing.md,
  },
});
