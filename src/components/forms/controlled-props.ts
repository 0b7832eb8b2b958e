import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a design-system input to one field of a react-hook-form form. */
export interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface DependentFieldProps<Values extends FieldValues> {
  /** A field that is validated again when this one changes. */
  dependentField?: FieldPath<Values>;
}
