import type { ImportedEntry } from '@/lib/api/generated';
import { getMonth } from '@/lib/dates/calendar-month';
import { buildChartBars } from '@/lib/diary/chart-bars';
import { sumAmounts, sumByGroup } from '@/lib/diary/cost-summary';

const NEWEST_ENTRY_COUNT = 3;

export type ImportSummary = NonNullable<ReturnType<typeof summarizeEntries>>;

/** Returns null if entries is empty. */
export function summarizeEntries(entries: ImportedEntry[]) {
  // localeCompare is too slow in Hermes for tens of thousands of entries.
  const newestFirst = [...entries].sort(
    (first, second) => Number(first.date < second.date) - Number(first.date > second.date),
  );
  const firstDate = newestFirst.at(-1)?.date;
  const lastDate = newestFirst.at(0)?.date;
  if (!firstDate || !lastDate) return null;

  const costs = entries.map(({ date, category, amountCents }) => ({
    month: getMonth(date),
    category,
    amountCents,
  }));
  return {
    entryCount: entries.length,
    totalCents: sumAmounts(entries),
    firstDate,
    lastDate,
    bars: buildChartBars(costs, { firstMonth: getMonth(firstDate), lastMonth: getMonth(lastDate) }),
    groupCosts: sumByGroup(entries),
    newestEntries: newestFirst.slice(0, NEWEST_ENTRY_COUNT),
  };
}
