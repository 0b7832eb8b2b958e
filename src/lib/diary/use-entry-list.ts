import { useState } from 'react';

import { diaryEntries, type DiaryEntry } from '@/lib/database/schema/diary';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { getMonth, type CalendarMonth } from '@/lib/dates/calendar-month';

import { sumAmounts } from './cost-summary';
import { readNewestEntries } from './queries';
import type { CostHistory } from './use-cost-history';

const PAGE_SIZE = 50;

export type EntryListItem =
  | { type: 'month'; key: CalendarMonth; subtotalCents: number }
  | {
      type: 'entry';
      key: string;
      entry: DiaryEntry;
      isFirstOfMonth: boolean;
      consumption?: number;
    };

function buildListItems(entries: DiaryEntry[], { costs, category, consumptions }: CostHistory) {
  const listedCosts = costs.filter((cost) => !category || cost.category === category);
  const items: EntryListItem[] = [];
  let previousMonth = '';

  for (const entry of entries) {
    const month = getMonth(entry.date);
    const isFirstOfMonth = month !== previousMonth;
    if (isFirstOfMonth) {
      const subtotalCents = sumAmounts(listedCosts.filter((cost) => cost.month === month));
      items.push({ type: 'month', key: month, subtotalCents });
    }
    previousMonth = month;
    const consumption = entry.fuelUnit
      ? consumptions[entry.fuelUnit]?.byEntryId.get(entry.id)
      : undefined;
    items.push({ type: 'entry', key: entry.id, entry, isFirstOfMonth, consumption });
  }
  return items;
}

/** Returns the period's entries under month headers, newest first, one page at a time. */
export function useEntryList(history: CostHistory) {
  const { vehicleId, range, category } = history;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useLocalQuery({
    key: ['diaryEntries', vehicleId, range, category, limit],
    tables: [diaryEntries],
    read: (database) => readNewestEntries(database, vehicleId, { range, category, limit }),
  });

  function loadNextPage() {
    if (entries.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { items: buildListItems(entries, history), loadNextPage };
}
