import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDistance } from '@/lib/parking/format';
import { calculateGuidance } from '@/lib/parking/guidance';
import { useCurrentLocation } from '@/lib/parking/use-location';
import type { Coordinates } from '@/services/location';
import { spacing } from '@/theme/spacing';

import { Compass } from './compass';

const COMPACT_COMPASS_SIZE = 96;
const MAX_COMPASS_SIZE = 300;
const COMPASS_HEIGHT_RATIO = 0.34;

interface GuidancePanelProps {
  destination: Coordinates;
  /** One row, to fit below the map. */
  compact?: boolean;
}

/** The compass, distance and direction from the user to destination. */
export function GuidancePanel({ destination, compact }: GuidancePanelProps) {
  const locale = useLocale();
  const { t } = locale;
  const { height } = useWindowDimensions();
  const { status, fix } = useCurrentLocation();
  const guidance = fix && calculateGuidance(fix, destination);
  const fullCompassSize = Math.min(height * COMPASS_HEIGHT_RATIO, MAX_COMPASS_SIZE);
  const align = compact ? undefined : 'center';

  function getCaption() {
    if (status === 'searching') return t('parking.searching.title');
    if (!guidance) return t('parking.unknownDistance');
    if (guidance.hasArrived) return t(status === 'good' ? 'parking.arrived' : 'parking.nearby');
    return t(`parking.directions.${guidance.compassPoint}`);
  }

  return (
    <View style={compact ? styles.row : styles.column}>
      <Compass
        guidance={guidance}
        size={compact ? COMPACT_COMPASS_SIZE : fullCompassSize}
        compact={compact}
      />
      <Column accessible grow={compact}>
        <Text variant="figureLarge" tone={status === 'good' ? 'default' : 'muted'} align={align}>
          {guidance ? formatDistance(guidance.distanceMeters, locale) : '–\u00a0m'}
        </Text>
        <Text tone="muted" align={align}>
          {getCaption()}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
