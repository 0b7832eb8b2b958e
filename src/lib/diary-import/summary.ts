import type { ImportedEntry } from '@/lib/api/generated';
import { getMonth } from '@/lib/dates/calendar-month';
import { buildChartBars } from '@/lib/diary/chart-bars';
import { type MonthlyCost, omitPurchases, sumAmounts } from '@/lib/diary/cost-summary';
import type { Locale } from '@/lib/i18n/locale';

const NEWEST_ENTRY_COUNT = 3;

export type ImportSummary = NonNullable<ReturnType<typeof summarizeEntries>>;

function sumByMonthAndCategory(entries: ImportedEntry[]) {
  const costs = new Map<string, Pick<MonthlyCost, 'month' | 'category' | 'amountCents'>>();
  for (const { date, category, amountCents } of entries) {
    const month = getMonth(date);
    const cost = costs.get(month + category) ?? { month, category, amountCents: 0 };
    cost.amountCents += amountCents;
    costs.set(month + category, cost);
  }
  return [...costs.values()];
}

/** Returns null if entries is empty. */
export function summarizeEntries(entries: ImportedEntry[]) {
  // localeCompare is too slow in Hermes for tens of thousands of entries.
  const newestFirst = [...entries].sort(
    (first, second) => Number(first.date < second.date) - Number(first.date > second.date),
  );
  const firstDate = newestFirst.at(-1)?.date;
  const lastDate = newestFirst.at(0)?.date;
  if (!firstDate || !lastDate) return null;

  const costs = sumByMonthAndCategory(entries);
  const range = { firstMonth: getMonth(firstDate), lastMonth: getMonth(lastDate) };
  return {
    entryCount: entries.length,
    totalCents: sumAmounts(costs),
    firstDate,
    lastDate,
    costs,
    bars: buildChartBars(omitPurchases(costs), range),
    newestEntries: newestFirst.slice(0, NEWEST_ENTRY_COUNT),
  };
}

export function formatImportPeriod({ firstDate, lastDate }: ImportSummary, locale: Locale): string {
  return [...new Set([firstDate, lastDate])].map((date) => locale.formatDate(date)).join(' – ');
}
