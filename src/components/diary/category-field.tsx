import { useController } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { OptionStrip } from '@/components/ui/option-strip';
import { DIARY_CATEGORIES } from '@/lib/diary/categories';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import type { EntryForm } from '@/lib/diary/entry-form';
import { useLocale } from '@/lib/i18n/use-locale';

export function CategoryField({ control }: { control: EntryForm['control'] }) {
  const { t } = useLocale();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const label = t('diary.form.category');
  const options = DIARY_CATEGORIES.map((category) => ({
    value: category,
    label: t(`diary.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
  return (
    <Field label={label} hint={value === 'purchase' ? t('diary.form.purchaseHint') : undefined}>
      <OptionStrip label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
