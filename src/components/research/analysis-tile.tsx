import { router } from 'expo-router';

import { ActionTile } from '@/components/ui/action-tile';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { buildAnalysisHref } from '@/lib/research/navigation';
import { usePaidAction } from '@/lib/research/use-paid-action';

import { CreditCostBadge } from './credit-cost-badge';

export function AnalysisTile({ kind, vehicleId }: { kind: ResearchKind; vehicleId?: string }) {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <ActionTile
      icon={KIND_ICONS[kind]}
      title={t(`research.kinds.${kind}`)}
      badge={<CreditCostBadge />}
      onPress={() => runPaidAction(() => router.navigate(buildAnalysisHref(kind, vehicleId)))}
    />
  );
}
