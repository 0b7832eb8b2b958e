import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

interface AnalysisLayoutProps {
  kind: ResearchKind;
  footer: ReactNode;
  children: ReactNode;
  /** Shown beside children on a tablet in landscape, and otherwise below them. */
  secondary?: ReactNode;
}

/** The frame of the input and progress screens. */
export function AnalysisLayout({ kind, footer, children, secondary }: AnalysisLayoutProps) {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const isStacked = !secondary || height > width;
  return (
    <Screen title={t(`research.kinds.${kind}`)} width={isStacked ? 'form' : 'wide'} footer={footer}>
      {secondary ? (
        <SplitLayout primary={children} secondary={secondary} stacked={isStacked} />
      ) : (
        children
      )}
    </Screen>
  );
}
