import type { FieldValues } from 'react-hook-form';

import { useLocale } from '@/lib/i18n/use-locale';

import type { ControlledProps } from './controlled-props';
import { FormTextField } from './form-text-field';

interface FormMileageFieldProps {
  label: string;
  optional?: boolean;
  /** Shown as the hint. */
  lastMileageKm: number | null;
}

export function FormMileageField<Values extends FieldValues, Output>({
  lastMileageKm,
  ...props
}: ControlledProps<Values, Output> & FormMileageFieldProps) {
  const { t, formatMileage } = useLocale();
  const hint = lastMileageKm
    ? t('diary.form.mileageHint', { mileage: formatMileage(lastMileageKm) })
    : undefined;
  return <FormTextField {...props} unit="km" inputMode="numeric" hint={hint} />;
}
