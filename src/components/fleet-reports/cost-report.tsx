import { useState } from 'react';

import { CategorySplit } from '@/components/diary/category-split';
import { CostChartDrawing } from '@/components/diary/cost-chart-drawing';
import { RunningCostChart } from '@/components/diary/running-cost-chart';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import type { DiaryCategory } from '@/lib/api/generated';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { buildChartBars } from '@/lib/diary/chart-bars';
import { omitPurchases, sumAmounts, sumByCategory } from '@/lib/diary/cost-summary';
import { toDateRange } from '@/lib/fleet-reports/periods';
import { useMonthlyCosts } from '@/lib/fleet-reports/use-fleet-costs';
import { useLocale } from '@/lib/i18n/use-locale';

import { VehicleCostList } from './vehicle-cost-list';

export function CostReport({ months }: { months: MonthRange }) {
  const { t, formatMoney } = useLocale();
  const [category, setCategory] = useState<DiaryCategory>();
  const range = toDateRange(months);
  const { data: costs, error, refetch } = useMonthlyCosts(range);
  if (!costs && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!costs) return <Skeleton heights={[52, 160, 220]} />;
  if (costs.length === 0) {
    return (
      <EmptyState
        drawing={<CostChartDrawing />}
        title={t('fleetReports.costs.empty.title')}
        description={t('fleetReports.costs.empty.description')}
      />
    );
  }

  return (
    <SplitLayout
      primary={
        <>
          <Text variant="figureLarge">{formatMoney(sumAmounts(costs))}</Text>
          <RunningCostChart bars={buildChartBars(omitPurchases(costs), months)} costs={costs} />
          <Section title={t('fleetReports.costs.byCategory')} gap="xs">
            <CategorySplit
              categoryCosts={sumByCategory(costs)}
              selectedCategory={category}
              onSelect={setCategory}
            />
          </Section>
        </>
      }
      secondary={
        <Section
          title={t('fleetReports.costs.byVehicle')}
          gap="xs"
          accessory={category && <Badge status="info" label={t(`diary.categories.${category}`)} />}
        >
          <VehicleCostList range={range} category={category} />
        </Section>
      }
    />
  );
}
