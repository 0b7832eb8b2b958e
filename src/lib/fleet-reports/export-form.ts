import { z } from 'zod';

import type { ExportKind } from '@/lib/api/generated';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getMonth, getYear, subtractMonths, type MonthRange } from '@/lib/dates/calendar-month';
import { getMonthRange } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { buildFileName } from '@/lib/documents/file-name';
import { createDateSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import type { Locale, Translate } from '@/lib/i18n/locale';

import { type DateRange, toDateRange } from './periods';

const PRESETS = ['allTime', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export const EXPORT_PERIODS = [...PRESETS, 'custom'] as const;

/** The photos are a ZIP archive; every other file is a CSV. */
export type ExportFile = ExportKind | 'photos';

export const EXPORT_FILES: ExportFile[] = [
  'trips',
  'costs',
  'damages',
  'audits',
  'vehicles',
  'drivers',
  'photos',
];

/** Empty for all records. */
export type ExportRange = Partial<DateRange>;

function getPresetRange(preset: (typeof PRESETS)[number], today: CalendarDate): ExportRange {
  if (preset === 'allTime') return {};
  const month = getMonth(today);
  const previousMonth = subtractMonths(month, 1);
  const monthRanges: Record<typeof preset, MonthRange> = {
    thisMonth: { firstMonth: month, lastMonth: month },
    lastMonth: { firstMonth: previousMonth, lastMonth: previousMonth },
    thisYear: getMonthRange(getYear(month), today),
    lastYear: getMonthRange(getYear(month) - 1, today),
  };
  return toDateRange(monthRanges[preset]);
}

export function createExportSchema(locale: Locale, today: CalendarDate) {
  const date = createDateSchema(locale);
  const customPeriod = z
    .object({ period: z.literal('custom'), startDate: date, endDate: date })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: locale.t('fleetReports.export.endBeforeStart'),
    });
  return z
    .discriminatedUnion('period', [customPeriod, z.object({ period: z.enum(PRESETS) })])
    .transform(({ period, ...dates }): ExportRange =>
      period === 'custom' ? dates : getPresetRange(period, today),
    );
}

export function useExportForm(locale: Locale) {
  const today = useToday();
  const defaultValues = { ...getPresetRange('thisMonth', today), period: 'allTime' as const };
  return useSchemaForm(createExportSchema(locale, today), defaultValues);
}

export type ExportForm = ReturnType<typeof useExportForm>;

export function buildExportFileName(kind: ExportFile, range: ExportRange, t: Translate): string {
  const title = [t(`fleetReports.export.kinds.${kind}`), range.startDate, range.endDate].join(' ');
  return buildFileName(title, kind === 'photos' ? 'zip' : 'csv');
}
