import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import type { PaintColor } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { paintColors } from '@/theme/paint-colors';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { createThemedStyles } from '@/theme/use-theme';

interface PaintSwatchProps {
  color: PaintColor;
  isSelected: boolean;
  onPress(): void;
}

export function PaintSwatch({ color, isSelected, onPress }: PaintSwatchProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t(`vehicles.paintColors.${color}`)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.swatch, { backgroundColor: paintColors[color].paint }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radius.full },
}));
