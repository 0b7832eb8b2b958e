import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';

export const SIGN_SIZE = 38;

export function ParkingSign() {
  return (
    <View aria-hidden style={styles.sign}>
      <Text variant="title" tone="onArtwork" allowFontScaling={false}>
        P
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    borderWidth: 2,
    borderColor: artworkColors.white,
    borderRadius: radius.small,
    backgroundColor: artworkColors.plateBlue,
  },
});
