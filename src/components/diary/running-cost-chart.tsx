import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import type { ChartBar } from '@/lib/diary/chart-bars';
import { type CategoryCost, omitPurchases, sumAmounts, sumByGroup } from '@/lib/diary/cost-summary';
import { useLocale } from '@/lib/i18n/use-locale';

import { CostChart } from './cost-chart';

interface RunningCostChartProps {
  /** Without purchases. */
  bars: ChartBar[];
  costs: CategoryCost[];
}

/** States the purchase price in a caption, because its bar would flatten all others. */
export function RunningCostChart({ bars, costs }: RunningCostChartProps) {
  const { t, formatMoney } = useLocale();
  const runningCosts = omitPurchases(costs);
  const purchaseCents = sumAmounts(costs) - sumAmounts(runningCosts);
  return (
    <Column gap="xs">
      <CostChart bars={bars} groupCosts={sumByGroup(runningCosts)} />
      {purchaseCents !== 0 && (
        <Text variant="caption" tone="muted">
          {t('diary.history.purchaseExcluded', { amount: formatMoney(purchaseCents) })}
        </Text>
      )}
    </Column>
  );
}
