import type { MaintenanceItem, WorkshopVisit } from '@/lib/database/schema/maintenance';
import type { Locale } from '@/lib/i18n/locale';
import { formatFlag, type RecordDescription } from '@/lib/sync/record-description';

import { formatCompletion } from './format-due';

export function describeMaintenanceItem(item: MaintenanceItem, locale: Locale): RecordDescription {
  const { t, formatDate, formatMileage } = locale;
  const { title, dueDate, dueKm, intervalMonths, intervalKm } = item;
  return {
    title,
    fields: [
      { label: t('maintenance.form.title'), value: title },
      { label: t('sync.fields.status'), value: t(`sync.fields.itemStatuses.${item.status}`) },
      { label: t('maintenance.form.dueDate'), value: dueDate && formatDate(dueDate) },
      { label: t('maintenance.form.dueKm'), value: dueKm === null ? null : formatMileage(dueKm) },
      {
        label: t('maintenance.form.intervalMonths'),
        value: intervalMonths ? t('sync.fields.months', { count: intervalMonths }) : null,
      },
      {
        label: t('maintenance.form.intervalKm'),
        value: intervalKm ? formatMileage(intervalKm) : null,
      },
      {
        label: t('maintenance.form.hasFixedSchedule'),
        value: intervalMonths ? formatFlag(item.hasFixedSchedule, locale) : null,
      },
      { label: t('maintenance.steps.done'), value: formatCompletion(item, locale) },
    ],
  };
}

export function describeWorkshopVisit(
  visit: WorkshopVisit,
  { t, formatDate }: Locale,
): RecordDescription {
  return {
    title: visit.workshopName ?? formatDate(visit.plannedDate),
    fields: [
      { label: t('maintenance.booking.date'), value: formatDate(visit.plannedDate) },
      { label: t('maintenance.booking.workshop'), value: visit.workshopName },
      { label: t('sync.fields.status'), value: t(`maintenance.steps.${visit.status}`) },
    ],
  };
}
