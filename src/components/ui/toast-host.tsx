import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { motion } from '@/theme/motion';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { STATUS_ICONS } from './notice';
import { Text } from './text';
import { Touchable } from './touchable';

const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;

/** Shows the toast below the screen's header, so that the title and its buttons stay visible. */
export function ToastHost() {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.onUndo ? motion.undoToastMs : motion.toastMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo() {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT + spacing.md }]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, !toast.onUndo && styles.passive]}
        >
          <Icon icon={STATUS_ICONS[toast.status]} tone="onPrimary" />
          <Text variant="label" tone="onPrimary">
            {toast.message}
          </Text>
          {toast.onUndo && (
            <Touchable onPress={handleUndo} style={styles.undoButton}>
              <Text variant="label" tone="onPrimary" style={styles.undoLabel}>
                {t('common.undo')}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
  passive: { pointerEvents: 'none' },
  undoButton: { margin: -spacing.md, marginLeft: 0, padding: spacing.md },
  undoLabel: { textDecorationLine: 'underline' },
}));
