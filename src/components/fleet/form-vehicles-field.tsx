import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { Field } from '@/components/ui/field';
import { MultiSelectDialog } from '@/components/ui/multi-select-dialog';
import { PickerButton } from '@/components/ui/picker-button';
import {
  buildVehicleOption,
  formatVehicleNames,
  useFleetVehicles,
} from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';

/** Selects any number of fleet vehicles; the field's value is a list of ids. */
export function FormVehiclesField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
}: ControlledProps<Values, Output> & { optional?: boolean }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const vehicles = useFleetVehicles();
  const selectedIds: string[] = field.value;
  const selectedVehicles = vehicles.filter(({ id }) => selectedIds.includes(id));
  const label = t('fleet.vehicles');

  function saveSelection(vehicleIds: string[]) {
    field.onChange(vehicleIds);
    setIsOpen(false);
  }

  return (
    <Field label={label} optional={optional} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={formatVehicleNames(selectedVehicles, t) || undefined}
        placeholder={t('forms.select')}
        icon={ChevronDown}
        isOpen={isOpen}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiSelectDialog
          title={label}
          options={vehicles.map(buildVehicleOption)}
          initialValues={selectedIds}
          onSave={saveSelection}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
