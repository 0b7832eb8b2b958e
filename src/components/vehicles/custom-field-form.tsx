import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { createRecord, deleteRecords, updateRecord } from '@/lib/sync/records';
import {
  buildCustomFieldInput,
  createCustomFieldSchema,
  CUSTOM_FIELD_TYPES,
  type CustomField,
  type CustomFieldValues,
} from '@/lib/vehicles/custom-fields';

interface CustomFieldFormProps {
  vehicleId: string;
  /** Undefined for a new field. */
  field: CustomField | undefined;
}

export function CustomFieldForm({ vehicleId, field: currentField }: CustomFieldFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const [field] = useState(currentField);
  const { control, handleSubmit } = useSchemaForm(
    createCustomFieldSchema(locale),
    buildCustomFieldInput(field, locale),
  );
  const { isDirty } = useFormState({ control });
  const type = useWatch({ control, name: 'type' });
  const write = useLocalWrite();
  const valueProps = { control, name: type, label: t('profile.customField.value') };

  function saveValues(values: CustomFieldValues) {
    write.mutate((database) => {
      if (field) updateRecord(database, 'customField', field, values);
      else createRecord(database, 'customField', { ...values, vehicleId });
    });
  }

  return (
    <RecordFormScreen
      title={t('profile.customField.title')}
      isDirty={isDirty}
      write={write}
      onSave={handleSubmit(saveValues)}
      deletion={
        field && {
          label: t('profile.customField.delete'),
          question: t('profile.delete.question', { name: field.label }),
          description: t('profile.customField.deleteDescription'),
          deleteRecord: (database) => deleteRecords(database, 'customField', [field.id]),
        }
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('profile.customField.label')}
        placeholder={t(`profile.customField.examples.${type}`)}
      />
      <FormChoiceField
        control={control}
        name="type"
        label={t('profile.customField.type')}
        options={CUSTOM_FIELD_TYPES.map((value) => ({
          value,
          label: t(`profile.customField.types.${value}`),
        }))}
        variant="segments"
      />
      {type === 'text' && <FormTextField {...valueProps} />}
      {type === 'number' && <FormTextField {...valueProps} inputMode="decimal" />}
      {type === 'date' && <FormDateField {...valueProps} />}
    </RecordFormScreen>
  );
}
