import ChartBarDecreasing from 'lucide-react-native/icons/chart-bar-decreasing';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { Column } from '@/components/ui/column';
import { InlineButton } from '@/components/ui/inline-button';
import { PeriodPicker } from '@/components/ui/period-picker';
import { Row } from '@/components/ui/row';
import { sumByCategory } from '@/lib/diary/cost-summary';
import { updateDiaryFilter } from '@/lib/diary/filter-store';
import type { CostHistory } from '@/lib/diary/use-cost-history';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

import { CategorySplit } from './category-split';
import { CostFigures } from './cost-figures';
import { RunningCostChart } from './running-cost-chart';

/** A phone switches between the chart and the categories; a tablet shows both. */
export function CostOverview({ history }: { history: CostHistory }) {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const [isSplitShown, setIsSplitShown] = useState(false);
  const { vehicleId, costs } = history;

  return (
    <Column gap="md">
      <Column>
        <Row justify="space-between">
          <PeriodPicker
            periods={history.periods}
            value={history.period}
            onChange={(period) => updateDiaryFilter(vehicleId, { period })}
          />
          {!isTablet && (
            <InlineButton
              label={t(isSplitShown ? 'diary.history.showChart' : 'diary.history.showCategories')}
              icon={isSplitShown ? ChartColumn : ChartBarDecreasing}
              onPress={() => setIsSplitShown(!isSplitShown)}
            />
          )}
        </Row>
        <CostFigures history={history} />
      </Column>
      {(isTablet || !isSplitShown) && <RunningCostChart bars={history.bars} costs={costs} />}
      {(isTablet || isSplitShown) && (
        <CategorySplit
          categoryCosts={sumByCategory(costs)}
          selectedCategory={history.category}
          onSelect={(category) => updateDiaryFilter(vehicleId, { category })}
        />
      )}
    </Column>
  );
}
