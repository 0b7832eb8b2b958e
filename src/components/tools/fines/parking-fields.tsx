import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { List } from '@/components/ui/list';
import { useLocale } from '@/lib/i18n/use-locale';
import { OVERSTAY_DURATIONS, PARKING_RULES, PARKING_VIOLATIONS } from '@/lib/tools/fines/parking';

import type { OffenceFieldsProps } from './offence-fields-props';

export function ParkingFields({ control, values: { violation } }: OffenceFieldsProps) {
  const { t } = useLocale();
  const rule = violation === 'noTicket' ? null : PARKING_RULES[violation];
  const obstruction = violation === 'fireAccess' ? 'emergencyObstruction' : 'obstruction';
  return (
    <>
      <FormChoiceField
        control={control}
        name="violation"
        label={t('tools.parkingFine.violation')}
        variant="select"
        options={PARKING_VIOLATIONS.map((value) => ({
          value,
          label: t(`tools.parkingFine.violations.${value}`),
        }))}
      />
      {rule === null && (
        <FormChoiceField
          control={control}
          name="overstay"
          label={t('tools.parkingFine.overstay')}
          variant="select"
          options={OVERSTAY_DURATIONS.map((value) => ({
            value,
            label: t(`tools.parkingFine.overstays.${value}`),
          }))}
        />
      )}
      {rule?.obstructing && (
        <List>
          <FormSwitchRow
            control={control}
            name="isObstructing"
            label={t(`tools.parkingFine.${obstruction}`)}
          />
          {rule.long && (
            <FormSwitchRow
              control={control}
              name="isLong"
              label={t(`tools.parkingFine.over${rule.long.afterMinutes}Minutes`)}
            />
          )}
        </List>
      )}
    </>
  );
}
