import { type GroupCost, type MonthlyCost, sumByGroup } from './cost-summary';
import { getYear, type MonthRange, subtractMonths } from './period';

const BAR_COUNT = 12;

export interface ChartBar {
  /** A month as YYYY-MM, or a year as YYYY. */
  key: string;
  unit: 'month' | 'year';
  groupCosts: GroupCost[];
}

/** Returns 12 monthly bars that end with range, or one bar a year if range is longer. */
export function buildChartBars(
  costs: Pick<MonthlyCost, 'month' | 'category' | 'amountCents'>[],
  range: MonthRange,
): ChartBar[] {
  const months = Array.from({ length: BAR_COUNT }, (_, index) =>
    subtractMonths(range.lastMonth, BAR_COUNT - 1 - index),
  );
  const unit = months.includes(range.firstMonth) ? 'month' : 'year';
  const years = new Set(costs.map((cost) => String(getYear(cost.month))));
  const keys = unit === 'month' ? months : [...years].sort();
  return keys.map((key) => ({
    key,
    unit,
    groupCosts: sumByGroup(costs.filter((cost) => cost.month.startsWith(key))),
  }));
}
