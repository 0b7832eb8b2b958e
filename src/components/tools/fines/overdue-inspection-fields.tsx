import { FormChoiceField } from '@/components/forms/form-choice-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildMonthOptions } from '@/lib/tools/format';

import type { OffenceFieldsProps } from './offence-fields-props';
import { FieldPair } from '../field-pair';
import { NumberField } from '../number-field';

export function OverdueInspectionFields({ control }: OffenceFieldsProps) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <FieldPair>
      <FormChoiceField
        control={control}
        name="dueMonth"
        label={t('tools.offences.dueMonth')}
        variant="select"
        options={buildMonthOptions(locale)}
      />
      <NumberField control={control} name="dueYear" label={t('tools.offences.dueYear')} />
    </FieldPair>
  );
}
