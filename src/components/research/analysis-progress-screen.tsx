import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';

import { AnalysisDrawing } from './analysis-drawing';
import { AnalysisProgressBar } from './analysis-progress-bar';
import { OutlineSection } from './outline-section';
import { ScanLine } from './scan-line';

export function AnalysisProgressScreen({ kind }: { kind: ResearchKind }) {
  const { t } = useLocale();
  return (
    <Screen
      title={t(`research.kinds.${kind}`)}
      footer={<Button label={t('research.leave')} variant="secondary" onPress={navigateBack} />}
    >
      <PhotoGuide
        title={t(`research.progress.${kind}`)}
        description={t('research.progressDuration')}
      >
        <AnalysisDrawing kind={kind} />
        <ScanLine />
      </PhotoGuide>
      <Column gap="sm">
        <AnalysisProgressBar />
        <Text variant="small" tone="muted">
          {t('research.progressHint')}
        </Text>
      </Column>
      <OutlineSection kind={kind} />
    </Screen>
  );
}
