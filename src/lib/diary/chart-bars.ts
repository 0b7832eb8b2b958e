import { getYear, subtractMonths, type MonthRange } from '@/lib/dates/calendar-month';

import { type CategoryCost, type GroupCost, type MonthlyCost, sumByGroup } from './cost-summary';

const BAR_COUNT = 12;

export interface ChartInterval {
  /** A month as YYYY-MM, or a year as YYYY. */
  key: string;
  unit: 'month' | 'year';
}

export interface ChartBar extends ChartInterval {
  groupCosts: GroupCost[];
}

type MonthlyValue = Pick<MonthlyCost, 'month'>;

/** Returns the 12 months that end with range, or the years of values if range is longer. */
export function listChartIntervals(values: MonthlyValue[], range: MonthRange): ChartInterval[] {
  const months = Array.from({ length: BAR_COUNT }, (_, index) =>
    subtractMonths(range.lastMonth, BAR_COUNT - 1 - index),
  );
  const unit = months.includes(range.firstMonth) ? 'month' : 'year';
  const years = new Set(values.map(({ month }) => String(getYear(month))));
  const keys = unit === 'month' ? months : [...years].sort();
  return keys.map((key) => ({ key, unit }));
}

export function buildChartBars(
  costs: (MonthlyValue & CategoryCost)[],
  range: MonthRange,
): ChartBar[] {
  return listChartIntervals(costs, range).map(({ key, unit }) => ({
    key,
    unit,
    groupCosts: sumByGroup(costs.filter((cost) => cost.month.startsWith(key))),
  }));
}
