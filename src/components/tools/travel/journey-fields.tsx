import type { Control, FieldPath } from 'react-hook-form';

import { FormDateField } from '@/components/forms/form-date-field';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Journey } from '@/lib/tools/travel/journey';

interface JourneyFieldsProps<Values extends Journey, Output> {
  control: Control<Values, unknown, Output>;
}

export function JourneyFields<Values extends Journey, Output>({
  control,
}: JourneyFieldsProps<Values, Output>) {
  const { t } = useLocale();
  return (
    <>
      <FormDateField
        control={control}
        name={'outboundDate' as FieldPath<Values>}
        label={t('tools.journey.outbound')}
      />
      <FormDateField
        control={control}
        name={'returnDate' as FieldPath<Values>}
        label={t('tools.journey.return')}
        optional
      />
    </>
  );
}
