import type { FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { FormTextField } from '@/components/forms/form-text-field';
import { useLocale } from '@/lib/i18n/use-locale';

interface MileageFieldProps {
  label: string;
  optional?: boolean;
  /** Shown below the field, for orientation. */
  lastMileageKm: number | null;
}

export function MileageField<Values extends FieldValues, Output>({
  lastMileageKm,
  ...props
}: ControlledProps<Values, Output> & MileageFieldProps) {
  const { t, formatMileage } = useLocale();
  const hint = lastMileageKm
    ? t('diary.form.mileageHint', { mileage: formatMileage(lastMileageKm) })
    : undefined;
  return <FormTextField {...props} unit="km" inputMode="numeric" hint={hint} />;
}
