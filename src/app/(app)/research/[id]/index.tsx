import { useLocalSearchParams } from 'expo-router';

import { ResearchResult } from '@/components/research/research-result';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocale } from '@/lib/i18n/use-locale';
import { useResearch } from '@/lib/research/use-research';

export default function ResearchScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: research, error, refetch } = useResearch(id);
  if (research) return <ResearchResult research={research} />;
  return (
    <Screen title={t('common.tabs.research')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[120, 200]} />}
    </Screen>
  );
}
