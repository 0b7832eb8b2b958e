import { useMonthlyCosts } from '@/lib/fleet-reports/use-fleet-costs';
import { CategoryPanel } from '~/components/charts/category-panel';
import { MonthlyCostPanel } from '~/components/charts/monthly-cost-panel';
import { PeriodSelect } from '~/components/charts/period-select';
import { VehicleCostPanel } from '~/components/costs/vehicle-cost-panel';
import { Page } from '~/components/ui/page';
import { QueryView } from '~/components/ui/query-view';
import { useDateRange } from '~/lib/preferences';

export function CostsPage() {
  const result = useMonthlyCosts(useDateRange());
  return (
    <Page name="costs" actions={<PeriodSelect />}>
      <QueryView result={result} skeletonHeights={[320, 440]}>
        {(costs) => (
          <>
            <div className="split-layout">
              <MonthlyCostPanel costs={costs} />
              {costs.length > 0 && <CategoryPanel costs={costs} />}
            </div>
            {costs.length > 0 && <VehicleCostPanel />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
