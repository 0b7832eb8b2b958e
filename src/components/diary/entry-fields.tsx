import { useWatch } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormMileageField } from '@/components/forms/form-mileage-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FormTextField } from '@/components/forms/form-text-field';
import { List } from '@/components/ui/list';
import { DIARY_CATEGORIES } from '@/lib/diary/categories';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import type { EntryForm } from '@/lib/diary/entry-form';
import { useLocale } from '@/lib/i18n/use-locale';

import { FuelFields } from './fuel-fields';

interface EntryFieldsProps {
  form: EntryForm;
  lastMileageKm: number | null;
}

export function EntryFields({ form, lastMileageKm }: EntryFieldsProps) {
  const { t } = useLocale();
  const { control } = form;
  const [category, fuelUnit] = useWatch({ control, name: ['category', 'fuelUnit'] });
  const categoryOptions = DIARY_CATEGORIES.map((value) => ({
    value,
    label: t(`diary.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <>
      <FormChoiceField
        control={control}
        name="category"
        label={t('diary.form.category')}
        variant="chips"
        options={categoryOptions}
      />
      {category === 'fuel' ? (
        <FuelFields form={form} />
      ) : (
        <FormTextField
          control={control}
          name="amount"
          label={t('diary.form.amount')}
          unit="€"
          inputMode="decimal"
        />
      )}
      <FormMileageField
        control={control}
        name="mileageKm"
        label={t('diary.form.mileage')}
        lastMileageKm={lastMileageKm}
        optional
      />
      <FormDateField control={control} name="date" label={t('diary.form.date')} />
      {category === 'fuel' && (
        <List bordered>
          <FormSwitchRow
            control={control}
            name="isFullFillUp"
            label={t(`diary.form.isFull.${fuelUnit}`)}
            description={t('diary.form.isFullHint')}
          />
          <FormSwitchRow
            control={control}
            name="isPreviousFillUpMissed"
            label={t('diary.form.isPreviousMissed')}
            description={t('diary.form.isPreviousMissedHint')}
          />
        </List>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('diary.form.note')}
        optional
        multiline
      />
    </>
  );
}
