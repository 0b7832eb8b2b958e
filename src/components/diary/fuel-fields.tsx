import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { FUEL_UNITS } from '@/lib/diary/consumption';
import type { EntryForm } from '@/lib/diary/entry-form';
import {
  calculateFuelText,
  chooseCalculatedField,
  type FuelField,
} from '@/lib/diary/fuel-calculation';
import { useLocale } from '@/lib/i18n/use-locale';

/** Quantity, unit price and amount, of which any two give the third. */
export function FuelFields({ form }: { form: EntryForm }) {
  const locale = useLocale();
  const { t } = locale;
  const { control } = form;
  const fuelUnit = useWatch({ control, name: 'fuelUnit' });
  const unitSymbol = fuelUnit ? t(`diary.units.${fuelUnit}`) : undefined;
  const [calculatedField, setCalculatedField] = useState<FuelField>('unitPrice');

  function updateCalculatedField(editedField: FuelField) {
    const texts = form.getValues();
    const isOverwritten = editedField === calculatedField;
    if (isOverwritten && !texts[editedField]) return;

    const field = isOverwritten ? chooseCalculatedField(editedField, texts) : calculatedField;
    setCalculatedField(field);
    form.setValue(field, calculateFuelText(field, texts, locale));
    form.clearErrors(field);
  }

  function getFieldProps(name: FuelField) {
    const onChangeText = () => updateCalculatedField(name);
    return { control, name, inputMode: 'decimal', onChangeText } as const;
  }

  return (
    <>
      <FormChoiceField
        control={control}
        name="fuelUnit"
        label={t('diary.form.fuelUnit')}
        variant="segments"
        hint={fuelUnit ? undefined : t('diary.form.uncountedHint')}
        options={[...FUEL_UNITS, null].map((value) => ({
          value,
          label: t(`diary.form.fuelUnits.${value ?? 'uncounted'}`),
        }))}
      />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            {...getFieldProps('fuelQuantity')}
            label={t('diary.form.quantity')}
            unit={unitSymbol}
          />
        </Column>
        <Column grow>
          <FormTextField
            {...getFieldProps('unitPrice')}
            label={t('diary.form.unitPrice')}
            unit={unitSymbol ? `€/${unitSymbol}` : '€'}
          />
        </Column>
      </Row>
      <FormTextField
        {...getFieldProps('amount')}
        label={t('diary.form.amount')}
        unit="€"
        hint={t('diary.form.fuelHint')}
      />
    </>
  );
}
