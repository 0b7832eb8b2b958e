import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import type { SyncStatus } from '@/lib/sync/use-sync-status';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { STATUS_APPEARANCES } from './status-appearance';

const LINE_WIDTH = 3;

/** A phone and a server, with the status on the line between them. */
export function SyncDrawing({ syncStatus }: { syncStatus: SyncStatus }) {
  const { icon, status } = STATUS_APPEARANCES[syncStatus];
  const statusColor = useColors()[status].solid;
  const isConnected = syncStatus !== 'offline' && syncStatus !== 'failed';
  const line = (
    <Column grow>
      <Svg width="100%" height={LINE_WIDTH}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={artworkColors.white}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={isConnected ? undefined : [LINE_WIDTH, 2 * LINE_WIDTH]}
        />
      </Svg>
    </Column>
  );
  const serverUnit = (
    <Row style={styles.serverUnit}>
      <View style={[styles.statusLight, { backgroundColor: statusColor }]} />
      <Column grow style={styles.bar} />
    </Row>
  );

  return (
    <Row aria-hidden gap="xs" style={styles.drawing}>
      <Column gap="xs" style={styles.phone}>
        <VehicleDrawing name="hatchback" paintColor={artworkColors.blueBackdrop} />
        <View style={styles.bar} />
        <View style={[styles.bar, styles.shortBar]} />
      </Column>
      {line}
      <IconPlate icon={icon} status={status} size="large" />
      {line}
      <Column gap="xs" style={styles.server}>
        {serverUnit}
        {serverUnit}
        {serverUnit}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center', width: '100%', maxWidth: 300 },
  phone: {
    justifyContent: 'center',
    width: 60,
    height: 104,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: artworkColors.ink,
    borderRadius: radius.base,
    backgroundColor: artworkColors.white,
  },
  server: {
    width: 60,
    height: 104,
    padding: spacing.xs,
    borderRadius: 2 * radius.badge,
    backgroundColor: artworkColors.ink,
  },
  serverUnit: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
    backgroundColor: artworkColors.white,
  },
  statusLight: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  bar: {
    height: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: artworkColors.silverPaint,
  },
  shortBar: { width: '60%' },
});
