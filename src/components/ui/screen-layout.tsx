import { type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { type ContentWidth, useContentStyle } from './use-content-style';

export interface ScreenContentProps {
  children: ReactNode;
  /** Stays below the header while the content scrolls. */
  subheader?: ReactNode;
  /** The screen's main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** False for a child that scrolls or fills the screen; it then applies useContentStyle itself. */
  scrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

interface ScreenLayoutProps extends ScreenContentProps {
  header: ReactNode;
  bottomInset: number;
}

/** The frame that Screen and TabScreen share. */
export function ScreenLayout({
  header,
  bottomInset,
  children,
  subheader,
  footer,
  width = 'form',
  scrollable = true,
  onRefresh,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerStyle = useContentStyle('wide');
  const contentStyle = useContentStyle(width);
  const footerStyle = useContentStyle('form');
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, headerStyle]}>{header}</View>
      <View style={contentStyle}>{subheader}</View>
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
          }
          contentContainerStyle={[
            styles.content,
            contentStyle,
            { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, footerStyle, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, backgroundColor: colors.page },
}));
