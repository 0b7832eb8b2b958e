import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { createThemedStyles } from '@/theme/use-theme';

import { Text } from './text';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const initials = name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0]);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
