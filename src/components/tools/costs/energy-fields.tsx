import type { FieldPath, FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import type { EnergyType } from '@/lib/tools/costs/energy';

import { EnergyTypeField } from './energy-type-field';
import { EnergyUseFields } from './energy-use-fields';

/** Edits the object at name, which has the shape of buildEnergyDefaults. */
export function EnergyFields<Values extends FieldValues, Output>({
  control,
  name,
  type,
}: ControlledProps<Values, Output> & { type: EnergyType }) {
  const isElectric = type === 'electric';
  const path = `${name}.${isElectric ? 'electricity' : 'fuel'}` as FieldPath<Values>;
  return (
    <>
      <EnergyTypeField control={control} name={`${name}.type` as FieldPath<Values>} />
      <EnergyUseFields key={path} control={control} name={path} isElectric={isElectric} />
    </>
  );
}
