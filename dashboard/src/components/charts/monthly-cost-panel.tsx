import type { MonthlyCategoryCost } from '@/lib/api/generated';
import { CATEGORY_GROUPS, COST_GROUPS } from '@/lib/diary/categories';
import { listChartIntervals } from '@/lib/diary/chart-bars';
import { omitPurchases } from '@/lib/diary/cost-summary';
import { NoCostsState } from '~/components/costs/no-costs-state';
import { Panel } from '~/components/ui/panel';
import { useLocale, useMonthRange } from '~/lib/preferences';

import { BarChart } from './bar-chart';

export function MonthlyCostPanel({ costs }: { costs: MonthlyCategoryCost[] }) {
  const { t, formatRoundedMoney } = useLocale();
  const runningCosts = omitPurchases(costs);
  const intervals = listChartIntervals(costs, useMonthRange());
  const series = COST_GROUPS.map((group) => ({
    name: group,
    label: t(`diary.history.groups.${group}`),
    monthlyValues: runningCosts
      .filter((cost) => CATEGORY_GROUPS[cost.category] === group)
      .map(({ month, amountCents }) => ({ month, value: amountCents })),
  }));

  return (
    <Panel
      title={t('dashboard.costs.overTime')}
      accessory={
        runningCosts.length < costs.length && <small>{t('dashboard.costs.withoutPurchases')}</small>
      }
    >
      {costs.length > 0 ? (
        <BarChart intervals={intervals} series={series} formatValue={formatRoundedMoney} />
      ) : (
        <NoCostsState />
      )}
    </Panel>
  );
}
