import type { DiaryEntry } from '@/lib/database/schema/diary';
import { omitEmptyValues } from '@/lib/documents/blocks';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import type { CustomFieldValues } from '@/lib/vehicles/custom-fields';
import { buildDrawingSvg } from '@/lib/vehicles/drawings';
import { getModelName } from '@/lib/vehicles/names';
import { buildProfileFacts, formatVehicleSummary } from '@/lib/vehicles/profile-facts';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { CATEGORY_GROUPS } from './categories';
import { omitPurchases, sumAmounts, sumByCategory } from './cost-summary';
import { formatCategory, formatEntryText } from './format-entry';

interface VehicleHistory {
  vehicle: Vehicle;
  customFields: CustomFieldValues[];
  /** Oldest first. */
  entries: DiaryEntry[];
}

function isWorkshopEntry(entry: DiaryEntry): boolean {
  return CATEGORY_GROUPS[entry.category] === 'workshop';
}

function buildFigures(
  { highestMileageKm }: Vehicle,
  entries: DiaryEntry[],
  locale: Locale,
): DocumentBlock {
  const { t, formatMileage, formatMoney, formatNumber } = locale;
  const items = omitEmptyValues([
    {
      label: t('diary.form.mileage'),
      value: highestMileageKm ? formatMileage(highestMileageKm) : null,
    },
    { label: t('diary.pdf.entryCount'), value: formatNumber(entries.length) },
    { label: t('diary.pdf.totalCost'), value: formatMoney(sumAmounts(entries)) },
  ]);
  return { type: 'figures', items };
}

function buildEntrySection(
  heading: string,
  entries: DiaryEntry[],
  locale: Locale,
): DocumentBlock[] {
  if (entries.length === 0) return [];
  const { t, formatDate, formatMileage, formatMoney } = locale;
  const table: DocumentBlock = {
    type: 'table',
    columns: [
      { label: t('diary.form.date'), content: 'shortText' },
      { label: t('diary.form.category'), content: 'shortText' },
      { label: t('diary.form.note'), content: 'text' },
      { label: t('diary.form.mileage'), content: 'number' },
      { label: t('diary.form.amount'), content: 'number' },
    ],
    rows: entries.map((entry) => [
      formatDate(entry.date),
      formatCategory(entry, locale),
      formatEntryText(entry, locale),
      entry.mileageKm === null ? '' : formatMileage(entry.mileageKm),
      formatMoney(entry.amountCents),
    ]),
    totalRow: [t('diary.pdf.subtotal'), '', '', '', formatMoney(sumAmounts(entries))],
  };
  return [{ type: 'heading', text: heading }, table];
}

function buildCostSection(entries: DiaryEntry[], { t, formatMoney }: Locale): DocumentBlock[] {
  if (entries.length === 0) return [];
  const table: DocumentBlock = {
    type: 'table',
    columns: [
      { label: t('diary.form.category'), content: 'text' },
      { label: t('diary.form.amount'), content: 'number' },
    ],
    rows: sumByCategory(entries).map(({ category, amountCents }) => [
      t(`diary.categories.${category}`),
      formatMoney(amountCents),
    ]),
    totalRow: [t('diary.history.total'), formatMoney(sumAmounts(entries))],
  };
  return [{ type: 'heading', text: t('diary.pdf.costsByCategory') }, table];
}

/** The document is for a buyer, so it leads with the workshop entries and omits the purchase. */
export function buildVehicleDocument(history: VehicleHistory, locale: Locale): ShareableDocument {
  const { vehicle, customFields } = history;
  const { t } = locale;
  const entries = omitPurchases(history.entries);
  const notices = [t('diary.pdf.disclaimer')];
  if (entries.length < history.entries.length) notices.push(t('diary.pdf.purchaseExcluded'));
  const runningCostEntries = entries.filter((entry) => !isWorkshopEntry(entry));
  const { drawingName, paint } = getVehicleArtwork(vehicle);
  return {
    title: getModelName(vehicle),
    subtitle: formatVehicleSummary(vehicle, locale),
    headerSvg: buildDrawingSvg(drawingName, paint, ''),
    blocks: [
      buildFigures(vehicle, entries, locale),
      { type: 'heading', text: t('garage.vehicle') },
      { type: 'facts', items: omitEmptyValues(buildProfileFacts(vehicle, customFields, locale)) },
      ...buildCostSection(entries, locale),
      ...buildEntrySection(t('diary.pdf.workshopEntries'), entries.filter(isWorkshopEntry), locale),
      ...buildEntrySection(t('diary.pdf.runningCostEntries'), runningCostEntries, locale),
      { type: 'notice', text: notices.join(' ') },
    ],
  };
}
