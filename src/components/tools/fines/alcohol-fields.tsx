import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { List } from '@/components/ui/list';
import { useLocale } from '@/lib/i18n/use-locale';
import { PRIOR_ENTRIES } from '@/lib/tools/fines/offences';

import type { OffenceFieldsProps } from './offence-fields-props';
import { NumberField } from '../number-field';

export function AlcoholFields({ control }: OffenceFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <NumberField
        control={control}
        name="perMille"
        label={t('tools.offences.perMille')}
        unit="‰"
      />
      <FormChoiceField
        control={control}
        name="priorEntries"
        label={t('tools.offences.priorEntries')}
        variant="segments"
        options={PRIOR_ENTRIES.map((value) => ({
          value,
          label: t(`tools.offences.entryCounts.${value}`),
        }))}
      />
      <List>
        <FormSwitchRow control={control} name="isNovice" label={t('tools.offences.novice')} />
        <FormSwitchRow control={control} name="isImpaired" label={t('tools.offences.impaired')} />
      </List>
    </>
  );
}
