import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { ResearchRecord } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { isRefunded } from '@/lib/research/analysis-failure';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { buildAnalysisHref } from '@/lib/research/navigation';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { DeleteResearchButton } from './delete-research-button';

export function FailedResearchScreen({ research }: { research: ResearchRecord }) {
  const { t } = useLocale();
  const { id, kind, errorCode, vehicleId } = research;
  const retryHref = buildAnalysisHref(kind, useVehicle(vehicleId)?.id);
  return (
    <Screen
      title={t(`research.kinds.${kind}`)}
      footer={<Button label={t('common.retry')} onPress={() => router.replace(retryHref)} />}
    >
      <EmptyState
        icon={KIND_ICONS[kind]}
        status="danger"
        title={t('research.failedTitle')}
        description={t(`errors.${errorCode ?? 'unexpected'}`)}
      >
        {isRefunded(research) && (
          <Notice status="success" icon={Coins} message={t('research.creditRefunded')} />
        )}
        <DeleteResearchButton researchId={id} />
      </EmptyState>
    </Screen>
  );
}
