import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

/** "form" keeps a readable line length on a tablet; "wide" is for grids and two columns. */
export type ContentWidth = 'form' | 'wide';

/** Horizontal padding that centers content and keeps it clear of the side insets. */
export function useContentStyle(width: ContentWidth): { paddingHorizontal: number } {
  const windowWidth = useWindowDimensions().width;
  const insets = useSafeAreaInsets();
  const maxWidth = width === 'form' ? sizes.formWidth : sizes.contentWidth;
  const gutter = windowWidth >= sizes.tabletBreakpoint ? spacing.xl : spacing.lg;
  return {
    paddingHorizontal: Math.max(gutter, insets.left, insets.right, (windowWidth - maxWidth) / 2),
  };
}
