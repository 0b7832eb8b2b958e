import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { MonthRange } from '@/lib/dates/calendar-month';
import { getMonthRange, type Period } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { type DateRange, toDateRange } from '@/lib/fleet-reports/periods';
import type { Language } from '@/lib/i18n/language';
import { type Locale, locales } from '@/lib/i18n/locale';

interface Preferences {
  language: Language;
  period: Period;
}

function getBrowserLanguage(): Language {
  const languageCodes = navigator.languages.map((languageTag) => languageTag.slice(0, 2));
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: getBrowserLanguage(), period: 'last12Months' }), {
    name: 'dashboard-preferences',
    partialize: ({ language }) => ({ language }),
  }),
);

export function useLocale(): Locale {
  return locales[usePreferencesStore((state) => state.language)];
}

/** The months of the period that all pages share. */
export function useMonthRange(): MonthRange {
  const period = usePreferencesStore((state) => state.period);
  return getMonthRange(period, useToday());
}

export function useDateRange(): DateRange {
  return toDateRange(useMonthRange());
}
