import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { MAX_UNGRADED_SPEED_KMH } from '@/lib/tools/fines/following-distance';
import { CONSEQUENCES } from '@/lib/tools/fines/offences';

import type { OffenceFieldsProps } from './offence-fields-props';
import { FieldPair } from '../field-pair';
import { NumberField } from '../number-field';

/** The fields for a red light, too short a distance and phone use. */
export function DrivingOffenceFields({ control, values }: OffenceFieldsProps) {
  const { t } = useLocale();
  const isGradedByDistance =
    values.kind === 'distance' && Number(values.speedKmh) > MAX_UNGRADED_SPEED_KMH;
  return (
    <>
      {values.kind === 'distance' && (
        <FieldPair>
          <NumberField
            control={control}
            name="speedKmh"
            label={t('tools.offences.speed')}
            unit="km/h"
          />
          <NumberField
            control={control}
            name="distanceMeters"
            label={t('tools.offences.gap')}
            unit="m"
          />
        </FieldPair>
      )}
      {!isGradedByDistance && (
        <FormChoiceField
          control={control}
          name="consequence"
          label={t('tools.offences.consequence')}
          variant="segments"
          options={CONSEQUENCES.map((value) => ({
            value,
            label: t(`tools.offences.consequences.${value}`),
          }))}
        />
      )}
      {values.kind === 'redLight' && (
        <FormSwitchRow control={control} name="isLongRed" label={t('tools.offences.longRed')} />
      )}
    </>
  );
}
