import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';

import { Icon } from './icon';
import { InputFrame } from './input-frame';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  isOpen: boolean;
  hasError: boolean;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isOpen,
  hasError,
  onPress,
}: PickerButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      aria-expanded={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <InputFrame isFocused={isOpen} hasError={hasError}>
        <Text tone={valueText ? 'default' : 'muted'} numberOfLines={2} grow style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} tone="muted" />
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { marginVertical: spacing.sm } });
