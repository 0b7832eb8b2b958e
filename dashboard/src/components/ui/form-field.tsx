import { type InputHTMLAttributes, useId } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

export interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

interface InputProps extends InputHTMLAttributes<HTMLElement> {
  element?: 'input' | 'select' | 'textarea';
  hint?: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  element: Element = 'input',
  ...inputProps
}: ControlledProps<Values, Output> & InputProps) {
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Element
        id={id}
        aria-invalid={fieldState.invalid}
        aria-describedby={message && `${id}-message`}
        {...inputProps}
        {...field}
        value={field.value ?? ''}
      />
      {message && (
        <small id={`${id}-message`} className={fieldState.error && 'error-text'}>
          {message}
        </small>
      )}
    </div>
  );
}
