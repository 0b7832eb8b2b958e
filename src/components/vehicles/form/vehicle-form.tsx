import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldWarningsContext } from '@/components/forms/field-warnings';
import { RegistrationExcerpt } from '@/components/type-codes/registration-excerpt';
import { TypeCodeFields } from '@/components/type-codes/type-code-fields';
import { TypeCodeLookup } from '@/components/type-codes/type-code-lookup';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { useGuardedMutation } from '@/lib/use-guarded-mutation';
import type { VehicleDraft } from '@/lib/vehicles/vehicle-draft';
import {
  buildVehicleInput,
  createVehicleSchema,
  type VehicleValues,
} from '@/lib/vehicles/vehicle-schema';

import { AppearanceFields } from './appearance-fields';
import { BasicFields } from './basic-fields';
import { DueDateFields } from './due-date-fields';
import { TechnicalFields } from './technical-fields';

interface VehicleFormProps {
  title: string;
  draft: VehicleDraft;
  /** A diary entry or a trip can make it higher than the reading that the form edits. */
  lastMileageKm?: number | null;
  /** Shows HSN and TSN first, and fills in make and model from them. */
  startsWithTypeCode?: boolean;
  /** Stores the values and leaves the screen. */
  onSave(values: VehicleValues): Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function VehicleForm({
  title,
  draft,
  lastMileageKm = null,
  startsWithTypeCode,
  onSave,
  children,
}: VehicleFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const form = useSchemaForm(createVehicleSchema(locale), buildVehicleInput(draft.values));
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const saveMutation = useGuardedMutation({ mutationFn: onSave, onSuccess: playSuccessHaptic });
  const isSaving = isSubmitting || (isSubmitSuccessful && !saveMutation.isError);
  const warnings = Object.fromEntries(
    (draft.doubtfulFields ?? []).map((name) => [name, t('vehicleForm.doubtful')]),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Button
            label={t('common.save')}
            disabled={!!errors.hsn || !!errors.tsn}
            loading={isSaving}
            onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
          />
        </>
      }
    >
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaving} />
      {children}
      <FieldWarningsContext value={warnings}>
        <Column gap="xxl">
          {startsWithTypeCode && (
            <Column gap="lg">
              <RegistrationExcerpt />
              <TypeCodeFields form={form} />
              <TypeCodeLookup form={form} />
            </Column>
          )}
          <BasicFields form={form} lastMileageKm={lastMileageKm} />
          <DueDateFields form={form} />
          <AppearanceFields form={form} />
          <TechnicalFields form={form} hasTypeCode={!startsWithTypeCode} />
        </Column>
      </FieldWarningsContext>
    </Screen>
  );
}
