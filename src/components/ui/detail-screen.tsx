import type { ComponentProps, ReactNode } from 'react';

import { useIsWideTablet } from '@/theme/use-theme';

import { Screen } from './screen';
import { SplitLayout } from './split-layout';

interface DetailScreenProps extends Omit<ComponentProps<typeof Screen>, 'width' | 'children'> {
  primary: ReactNode;
  secondary: ReactNode;
  /** Follows both columns. */
  children?: ReactNode;
}

/** Has two columns only on a wide tablet, because they would leave an upright one half empty. */
export function DetailScreen({ primary, secondary, children, ...screenProps }: DetailScreenProps) {
  const isWide = useIsWideTablet();
  return (
    <Screen width={isWide ? 'wide' : 'form'} {...screenProps}>
      <SplitLayout primary={primary} secondary={secondary} stacked={!isWide} />
      {children}
    </Screen>
  );
}
