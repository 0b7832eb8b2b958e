import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDistance } from '@/lib/parking/format';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';
import { View } from 'react-native';

const MAX_SCALE_BAR_PIXELS = 80;
const CAPTIONS = { en: 'Sample streets', de: 'Beispielstraßen' };

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundScaleLength(meters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(meters));
  return ([5, 2].find((factor) => factor * magnitude <= meters) ?? 1) * magnitude;
}

export function MapLegend({ pixelsPerMeter }: { pixelsPerMeter: number }) {
  const locale = useLocale();
  const styles = useStyles();
  const meters = roundScaleLength(MAX_SCALE_BAR_PIXELS / pixelsPerMeter);
  return (
    <Row aria-hidden justify="space-between" style={styles.legend}>
      <Row style={styles.label}>
        <View style={[styles.scaleBar, { width: meters * pixelsPerMeter }]} />
        <Text variant="caption" tone="muted">
          {formatDistance(meters, locale)}
        </Text>
      </Row>
      <Text variant="caption" tone="muted" style={styles.label}>
        {CAPTIONS[locale.language]}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.glass,
  },
  scaleBar: { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
}));
