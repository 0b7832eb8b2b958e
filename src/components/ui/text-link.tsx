import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/sizes';

import { Text } from './text';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  variant?: 'label' | 'caption';
  onPress(): void;
}

export function TextLink({ label, variant = 'label', onPress }: TextLinkProps) {
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      <Text
        variant={variant}
        tone={variant === 'caption' ? 'muted' : 'default'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
