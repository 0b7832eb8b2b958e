import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ImportedEntry } from '@/lib/api/generated';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import { formatCategory, formatEntryText } from '@/lib/diary/format-entry';
import { useLocale } from '@/lib/i18n/use-locale';

export function NewestEntries({ entries }: { entries: ImportedEntry[] }) {
  const locale = useLocale();
  const { t, formatDate, formatMileage, formatMoney } = locale;
  return (
    <Section title={t('diaryImport.preview.newestEntries')} gap="none">
      <List>
        {entries.map((entry) => (
          <ListRow
            key={`${entry.rowNumber} ${entry.category} ${entry.note}`}
            icon={CATEGORY_ICONS[entry.category]}
            title={formatEntryText(entry, locale) || formatCategory(entry, locale)}
            subtitle={[
              formatDate(entry.date),
              entry.mileageKm !== null && formatMileage(entry.mileageKm),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Text variant="bodyStrong">{formatMoney(entry.amountCents)}</Text>}
          />
        ))}
      </List>
    </Section>
  );
}
