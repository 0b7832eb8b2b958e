import type { FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { FormChoiceField } from '@/components/forms/form-choice-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { ENERGY_TYPES } from '@/lib/tools/costs/energy';

export function EnergyTypeField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output>,
) {
  const { t } = useLocale();
  return (
    <FormChoiceField
      {...props}
      label={t('tools.energy.type')}
      variant="segments"
      options={ENERGY_TYPES.map((value) => ({ value, label: t(`tools.drives.${value}`) }))}
    />
  );
}
