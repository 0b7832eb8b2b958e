import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useFieldWarning } from '@/components/forms/field-warnings';
import { FormDateField } from '@/components/forms/form-date-field';
import { Field } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker-button';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

import { InspectionDialog } from '../inspection-dialog';

export function DueDateFields({ form: { control } }: { form: VehicleFormApi }) {
  const { t, formatDate } = useLocale();
  const { field, fieldState } = useController({ control, name: 'inspectionDue' });
  const warning = useFieldWarning('inspectionDue', fieldState.isDirty);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const inspectionLabel = t('vehicles.fields.inspectionDue');
  return (
    <Section title={t('vehicleForm.dueDates')} gap="lg">
      <Field
        label={inspectionLabel}
        hint={t('vehicleForm.inspectionHint')}
        warning={warning}
        optional
      >
        <PickerButton
          label={inspectionLabel}
          valueText={field.value ? formatDate(field.value, 'monthYear') : undefined}
          placeholder={t('vehicleForm.selectMonth')}
          icon={Calendar}
          isOpen={isDialogOpen}
          hasError={false}
          onPress={() => setIsDialogOpen(true)}
        />
      </Field>
      {isDialogOpen && (
        <InspectionDialog
          dueDate={field.value}
          onChange={field.onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      <FormDateField
        control={control}
        name="insuranceDue"
        label={t('vehicles.fields.insuranceDue')}
        optional
      />
    </Section>
  );
}
