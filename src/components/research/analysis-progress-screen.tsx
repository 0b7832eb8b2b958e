import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';

import { AnalysisProgress } from './analysis-progress';

export function AnalysisProgressScreen({ kind }: { kind: ResearchKind }) {
  const { t } = useLocale();
  return (
    <Screen
      title={t(`research.kinds.${kind}`)}
      footer={<Button label={t('research.leave')} variant="secondary" onPress={navigateBack} />}
    >
      <AnalysisProgress kind={kind} />
    </Screen>
  );
}
