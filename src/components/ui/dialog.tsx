import * as DialogPrimitive from '@rn-primitives/dialog';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useIsTablet } from '@/theme/use-theme';

import { registerOpenDialog } from './dialog-host';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/**
 * Open while it is rendered: at the bottom of a phone, centered on a tablet. Its content mounts
 * under the signed-in layout's DialogHost, so a screen's own contexts do not reach it.
 */
export function Dialog({ title, onClose, children, footer }: DialogProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.sm;
  const maxHeight = useWindowDimensions().height - paddingBottom - insets.top - spacing.xl;
  const justifyContent = useIsTablet() ? 'center' : 'flex-end';
  // The host lists dialogs without keys, so one would inherit its predecessor's back handler.
  const portalKey = useId();
  const isScreenFocused = useIsFocused();

  // Runs before the content mounts, so a field with autoFocus still opens the keyboard.
  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    Keyboard.dismiss();
    return registerOpenDialog();
  }, [isScreenFocused]);

  // A notification or a link can open another screen, which the dialog would cover.
  if (!isScreenFocused) return null;
  return (
    <DialogPrimitive.Root open onOpenChange={() => onClose()} style={styles.anchor}>
      <DialogPrimitive.Portal>
        <View
          key={portalKey}
          style={StyleSheet.flatten([styles.container, { paddingBottom, justifyContent }])}
        >
          <DialogPrimitive.Overlay style={styles.scrim} />
          <DialogPrimitive.Content
            // The default claims every touch, which keeps the ScrollView from scrolling.
            onStartShouldSetResponder={() => false}
            style={[styles.sheet, { maxHeight }]}
          >
            <Row justify="space-between" style={styles.header}>
              <DialogPrimitive.Title style={styles.title}>
                <Text variant="heading">{title}</Text>
              </DialogPrimitive.Title>
              <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </DialogPrimitive.Content>
        </View>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute' },
  container: { ...StyleSheet.absoluteFill, paddingHorizontal: spacing.sm },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    marginHorizontal: 'auto',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
