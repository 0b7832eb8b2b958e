import type { DiaryEntry } from '@/lib/database/schema/diary';
import type { Locale } from '@/lib/i18n/locale';
import { formatFlag, type RecordDescription } from '@/lib/sync/record-description';

import { formatCategory, formatFuelQuantity } from './format-entry';

export function describeDiaryEntry(entry: DiaryEntry, locale: Locale): RecordDescription {
  const { t, formatDate, formatMileage, formatMoney } = locale;
  const { mileageKm, fuelUnit, fuelQuantity } = entry;
  return {
    title: `${formatCategory(entry, locale)} · ${formatMoney(entry.amountCents)}`,
    fields: [
      { label: t('diary.form.category'), value: formatCategory(entry, locale) },
      { label: t('diary.form.date'), value: formatDate(entry.date) },
      { label: t('diary.form.amount'), value: formatMoney(entry.amountCents) },
      {
        label: t('diary.form.mileage'),
        value: mileageKm === null ? null : formatMileage(mileageKm),
      },
      {
        label: t('diary.form.quantity'),
        value: fuelUnit && fuelQuantity ? formatFuelQuantity(fuelQuantity, fuelUnit, locale) : null,
      },
      {
        label: t(`diary.form.isFull.${fuelUnit ?? 'litre'}`),
        value: fuelUnit && formatFlag(entry.isFullFillUp, locale),
      },
      {
        label: t('diary.form.isPreviousMissed'),
        value: fuelUnit && formatFlag(entry.isPreviousFillUpMissed, locale),
      },
      { label: t('diary.form.note'), value: entry.note },
    ],
  };
}
