import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

export function NumberPlate({ plate }: { plate: string }) {
  return (
    <View style={styles.plate}>
      <View aria-hidden style={styles.countryBand}>
        <Text variant="tabLabel" tone="onArtwork" maxFontSizeMultiplier={1} style={styles.country}>
          D
        </Text>
      </View>
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.characters}
      >
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: artworkColors.ink,
    borderRadius: radius.badge,
    backgroundColor: artworkColors.white,
  },
  countryBand: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: spacing.md,
    backgroundColor: artworkColors.plateBlue,
  },
  country: { fontSize: 9 },
  characters: { paddingHorizontal: 5, paddingVertical: 1, color: artworkColors.ink, fontSize: 17 },
});
