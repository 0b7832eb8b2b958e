import type { EntryContent } from '@/lib/diary/entry-content';
import type { Locale } from '@/lib/i18n/locale';
import { formatFlag } from '@/lib/sync/record-description';

const BYTE_ORDER_MARK = '\ufeff';
/** Text that already starts with apostrophes gets one more, because the import removes one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

type CellFormatter = (entry: EntryContent, locale: Locale) => string;

function formatDecimal(value: number | string | null): string {
  return String(value ?? '').replace('.', ',');
}

function formatNote(note: string): string {
  const text = note.trim().replace(FORMULA_PATTERN, "'$&");
  return /[";,\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const CELL_FORMATTERS = {
  date: ({ date }) => date.split('-').reverse().join('.'),
  category: ({ category }, { t }) => t(`diary.categories.${category}`),
  amount: ({ amountCents }) => formatDecimal((amountCents / 100).toFixed(2)),
  mileage: ({ mileageKm }) => formatDecimal(mileageKm),
  quantity: ({ fuelQuantity }) => formatDecimal(fuelQuantity),
  unit: ({ fuelUnit }, { t }) => (fuelUnit ? t(`diary.units.${fuelUnit}`) : ''),
  isFull: (entry, locale) =>
    entry.category === 'fuel' ? formatFlag(entry.isFullFillUp, locale) : '',
  isPreviousMissed: (entry, locale) =>
    entry.isPreviousFillUpMissed ? formatFlag(true, locale) : '',
  note: ({ note }) => formatNote(note),
} satisfies Record<string, CellFormatter>;

const COLUMN_NAMES = Object.keys(CELL_FORMATTERS) as (keyof typeof CELL_FORMATTERS)[];

/** Returns CSV for German Excel: semicolons, decimal commas and a BOM. Only the words are localized. */
export function buildDiaryCsv(entries: EntryContent[], locale: Locale): string {
  const header = COLUMN_NAMES.map((name) => locale.t(`diaryImport.exportColumns.${name}`));
  const rows = entries.map((entry) =>
    COLUMN_NAMES.map((name) => CELL_FORMATTERS[name](entry, locale)),
  );
  return BYTE_ORDER_MARK + [header, ...rows].map((cells) => `${cells.join(';')}\r\n`).join('');
}
