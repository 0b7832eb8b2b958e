import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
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
  const database = useDatabase();
  const [field] = useState(currentField);
  const { control, handleSubmit } = useSchemaForm(
    createCustomFieldSchema(locale),
    buildCustomFieldInput(field, locale),
  );
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const type = useWatch({ control, name: 'type' });
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const saveMutation = useMutation({
    mutationFn: async (values: CustomFieldValues) => {
      if (field) updateRecord(database, 'customField', field, values);
      else createRecord(database, 'customField', { ...values, vehicleId });
      playSuccessHaptic();
    },
    onSuccess: navigateBack,
  });
  const deleteMutation = useMutation({
    mutationFn: async (fieldId: string) => deleteRecords(database, 'customField', [fieldId]),
    onSuccess: navigateBack,
  });
  const isSaving = isSubmitting || (isSubmitSuccessful && !saveMutation.isError);
  const submitForm = handleSubmit((values) => saveMutation.mutate(values));
  const valueProps = { control, name: type, label: t('profile.customField.value') };

  return (
    <Screen
      title={t('profile.customField.title')}
      actions={
        field && (
          <IconButton
            icon={Trash}
            label={t('profile.customField.delete')}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )
      }
      footer={<Button label={t('common.save')} loading={isSaving} onPress={submitForm} />}
    >
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaving && !isDeleteDialogOpen} />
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
      <ErrorNotice error={saveMutation.error} />
      {field && isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('profile.customField.delete')}
          description={t('profile.customField.deleteDescription', { label: field.label })}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => deleteMutation.mutate(field.id)}
          onClose={() => setIsDeleteDialogOpen(false)}
        >
          <ErrorNotice error={deleteMutation.error} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
