import { Notice } from '@/components/ui/notice';
import type { Preview } from '@/lib/diary-import/use-import-preview';
import { useLocale } from '@/lib/i18n/use-locale';

const UNIT_ASSUMPTIONS = ['distance_unit', 'quantity_unit', 'gallon_size'] as const;

export function PreviewNotice({ preview }: { preview: Preview }) {
  const { t } = useLocale();
  const { entries, newEntries, assumptions, unreadColumnNames } = preview;
  const duplicateCount = entries.length - newEntries.length;
  const zeroAmountCount = newEntries.filter((entry) => entry.amountCents === 0).length;
  const messages = [
    duplicateCount > 0 && t('diaryImport.preview.duplicates', { count: duplicateCount }),
    assumptions.includes('currency') && t('diaryImport.preview.currencyAssumed'),
    UNIT_ASSUMPTIONS.some((name) => assumptions.includes(name)) &&
      t('diaryImport.preview.unitsAssumed'),
    zeroAmountCount > 0 && t('diaryImport.preview.zeroAmounts', { count: zeroAmountCount }),
    unreadColumnNames.length > 0 &&
      t('diaryImport.preview.unreadColumns', { names: unreadColumnNames.join(', ') }),
  ].filter(Boolean);
  return messages.length > 0 && <Notice message={messages.join(' ')} />;
}
