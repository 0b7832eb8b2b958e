import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { WarningLight } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { WARNING_URGENCY_STATUSES } from '@/lib/warning-light/presentation';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { DashboardDrawing } from './dashboard-drawing';

const URGENCY_ICONS = { stop_now: OctagonAlert, workshop_soon: Wrench, information: Info };

export function UrgencyCard({ light }: { light: WarningLight }) {
  const { t } = useLocale();
  const colors = useColors();
  const status = WARNING_URGENCY_STATUSES[light.urgency];
  return (
    <View style={styles.card}>
      <Row gap="md" style={[styles.section, { backgroundColor: colors[status].fill }]}>
        <Icon icon={URGENCY_ICONS[light.urgency]} tone={status} size="huge" />
        <Column grow>
          <Text role="heading" variant="title" tone={status}>
            {t(`warningLight.urgency.${light.urgency}`)}
          </Text>
          <Text variant="small">{t(`warningLight.urgencyAdvice.${light.urgency}`)}</Text>
        </Column>
      </Row>
      <View style={[styles.section, styles.dashboard]}>
        <View aria-hidden style={styles.drawing}>
          <DashboardDrawing symbol={light.symbol} color={light.color} />
        </View>
        <Text variant="heading" tone="onArtwork" align="center">
          {light.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.base, overflow: 'hidden' },
  section: { padding: spacing.lg },
  dashboard: { backgroundColor: artworkColors.ink },
  drawing: { height: 140 },
});
