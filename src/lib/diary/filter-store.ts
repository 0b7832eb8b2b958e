import { create } from 'zustand';

import type { DiaryCategory } from '@/lib/api/generated';
import type { DiaryEntry } from '@/lib/database/schema/diary';
import { getToday } from '@/lib/dates/calendar-date';
import { getMonth, includesMonth } from '@/lib/dates/calendar-month';
import { getMonthRange, type Period } from '@/lib/dates/period';

interface DiaryFilter {
  period?: Period;
  category?: DiaryCategory;
}

/** The user's choices by vehicle id. */
export const useDiaryFilterStore = create<Record<string, DiaryFilter>>(() => ({}));

export function updateDiaryFilter(vehicleId: string, changes: DiaryFilter): void {
  useDiaryFilterStore.setState((filters) => ({
    [vehicleId]: { ...filters[vehicleId], ...changes },
  }));
}

/** Widens a filter that would hide entry. */
export function revealEntry(entry: Pick<DiaryEntry, 'vehicleId' | 'date' | 'category'>): void {
  const { period = 'last12Months', category } =
    useDiaryFilterStore.getState()[entry.vehicleId] ?? {};
  if (!includesMonth(getMonthRange(period, getToday()), getMonth(entry.date))) {
    updateDiaryFilter(entry.vehicleId, { period: 'allTime' });
  }
  if (category && category !== entry.category) {
    updateDiaryFilter(entry.vehicleId, { category: undefined });
  }
}
