import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getFleetOverview } from '@/lib/api/generated';
import { CategoryPanel } from '~/components/charts/category-panel';
import { DistancePanel } from '~/components/charts/distance-panel';
import { MonthlyCostPanel } from '~/components/charts/monthly-cost-panel';
import { PeriodSelect } from '~/components/charts/period-select';
import { DueDatePanel } from '~/components/overview/due-date-panel';
import { KeyFigures } from '~/components/overview/key-figures';
import { Notice } from '~/components/ui/notice';
import { Page } from '~/components/ui/page';
import { QueryView } from '~/components/ui/query-view';
import { useDateRange, useLocale } from '~/lib/preferences';

export function OverviewPage() {
  const { t } = useLocale();
  const query = useDateRange();
  const result = useQuery({
    queryKey: ['overview', query],
    queryFn: async () => (await getFleetOverview({ query })).data,
    placeholderData: keepPreviousData,
  });

  return (
    <Page name="overview" actions={<PeriodSelect />}>
      <QueryView result={result} skeletonHeights={[144, 360, 300]}>
        {(overview) => (
          <div aria-busy={result.isPlaceholderData} className="stack">
            {overview.counts.vehicleCount === 0 && (
              <Notice status="info" message={t('dashboard.vehicles.emptyHint')} />
            )}
            <KeyFigures overview={overview} />
            <div className="split-layout">
              <MonthlyCostPanel costs={overview.costs} />
              <DueDatePanel />
              <DistancePanel distances={overview.distances} />
              {overview.costs.length > 0 && <CategoryPanel costs={overview.costs} />}
            </div>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
