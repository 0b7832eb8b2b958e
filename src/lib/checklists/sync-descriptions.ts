import type { ChecklistEntryRow } from '@/lib/database/schema/checklists';
import type { Locale } from '@/lib/i18n/locale';
import type { RecordDescription } from '@/lib/sync/record-description';

import { buildChecklistSections } from './sections';

export function describeChecklistEntry(
  entry: ChecklistEntryRow,
  locale: Locale,
): RecordDescription {
  const { t } = locale;
  const items = buildChecklistSections(entry.kind, locale).flatMap((section) => section.items);
  return {
    // The entry that names the car of a test drive is in no section.
    title: items.find(({ id }) => id === entry.itemId)?.label ?? t('tools.checklists.car'),
    fields: [
      {
        label: t('checklist.status'),
        value: t(entry.isChecked ? 'checklist.checked' : 'checklist.open'),
      },
      { label: t('checklist.note'), value: entry.note },
    ],
  };
}
