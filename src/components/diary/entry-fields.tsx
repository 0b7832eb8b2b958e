import { useWatch } from 'react-hook-form';

import { FormDateField } from '@/components/forms/form-date-field';
import { FormMileageField } from '@/components/forms/form-mileage-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FormTextField } from '@/components/forms/form-text-field';
import { List } from '@/components/ui/list';
import type { EntryForm } from '@/lib/diary/entry-form';
import { useLocale } from '@/lib/i18n/use-locale';

import { CategoryField } from './category-field';
import { FuelFields } from './fuel-fields';

interface EntryFieldsProps {
  form: EntryForm;
  lastMileageKm: number | null;
}

export function EntryFields({ form, lastMileageKm }: EntryFieldsProps) {
  const { t } = useLocale();
  const { control } = form;
  const [category, fuelUnit] = useWatch({ control, name: ['category', 'fuelUnit'] });

  return (
    <>
      <CategoryField control={control} />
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
      {category === 'fuel' && fuelUnit !== null && (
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
