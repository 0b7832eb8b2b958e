import type { FieldPath, FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { useLocale } from '@/lib/i18n/use-locale';

import { FieldPair } from '../field-pair';
import { NumberField } from '../number-field';

/** Edits the consumption and the unitPrice of the object at name. */
export function EnergyUseFields<Values extends FieldValues, Output>({
  control,
  name,
  isElectric,
}: ControlledProps<Values, Output> & { isElectric: boolean }) {
  const { t } = useLocale();
  const unit = isElectric ? 'kWh' : 'l';
  const source = isElectric ? 'electricity' : 'fuel';
  return (
    <FieldPair>
      <NumberField
        control={control}
        name={`${name}.consumption` as FieldPath<Values>}
        label={t(`tools.energy.${source}.consumption`)}
        unit={unit}
      />
      <NumberField
        control={control}
        name={`${name}.unitPrice` as FieldPath<Values>}
        label={t(`tools.energy.${source}.price`)}
        unit={`€/${unit}`}
      />
    </FieldPair>
  );
}
