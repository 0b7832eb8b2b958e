import type { DiaryCategory, FuelUnit } from '@/lib/api/generated';
import { diaryEntries } from '@/lib/database/schema/diary';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { getMonth, includesMonth, type MonthRange } from '@/lib/dates/calendar-month';
import { getDefaultPeriod, getMonthRange, listPeriods, type Period } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { buildChartBars, type ChartBar } from './chart-bars';
import { summarizeConsumption, type ConsumptionSummary } from './consumption';
import { calculateDistanceKm, type MonthlyCost, omitPurchases } from './cost-summary';
import { useDiaryFilterStore } from './filter-store';
import { readFillUps, readMonthlyCosts } from './queries';

/** A vehicle's figures for the selected period. */
export interface CostHistory {
  vehicleId: string;
  periods: Period[];
  period: Period;
  range: MonthRange;
  /** Limits the entry list only. */
  category: DiaryCategory | undefined;
  hasEntriesOutsidePeriod: boolean;
  costs: MonthlyCost[];
  bars: ChartBar[];
  distanceKm: number;
  consumptions: Record<FuelUnit, ConsumptionSummary | null>;
}

/** Returns null for an empty diary. */
export function useCostHistory({ id: vehicleId, mileageKm }: Vehicle): CostHistory | null {
  const today = useToday();
  const filter = useDiaryFilterStore((filters) => filters[vehicleId]);
  const allCosts = useLocalQuery({
    key: ['monthlyCosts', vehicleId],
    tables: [diaryEntries],
    read: (database) => readMonthlyCosts(database, vehicleId),
  });
  const firstMonth = allCosts.at(0)?.month ?? getMonth(today);
  const lastMonth = allCosts.at(-1)?.month ?? getMonth(today);
  const period = filter?.period ?? getDefaultPeriod(lastMonth, today);
  const range = getMonthRange(period, today);
  const consumptions = useConsumptions(vehicleId, range);
  if (allCosts.length === 0) return null;

  const costs = allCosts.filter((cost) => includesMonth(range, cost.month));
  return {
    vehicleId,
    periods: listPeriods(allCosts.map((cost) => cost.month)),
    period,
    range,
    category: filter?.category,
    hasEntriesOutsidePeriod: costs.length < allCosts.length,
    costs,
    bars: buildChartBars(
      omitPurchases(costs),
      period === 'allTime' ? { firstMonth, lastMonth } : range,
    ),
    distanceKm: calculateDistanceKm(allCosts, range, mileageKm, today),
    consumptions,
  };
}

function useConsumptions(vehicleId: string, range: MonthRange): CostHistory['consumptions'] {
  return useLocalQuery({
    key: ['consumptions', vehicleId, range],
    tables: [diaryEntries],
    read: (database) => ({
      litre: summarizeConsumption(readFillUps(database, vehicleId, 'litre', range)),
      kwh: summarizeConsumption(readFillUps(database, vehicleId, 'kwh', range)),
    }),
  });
}
