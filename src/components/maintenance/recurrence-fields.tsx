import { useWatch } from 'react-hook-form';

import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { useLocale } from '@/lib/i18n/use-locale';
import type { ItemForm } from '@/lib/maintenance/item-form';

export function RecurrenceFields({ control }: { control: ItemForm['control'] }) {
  const { t } = useLocale();
  const [isRecurring, intervalMonths, intervalKm] = useWatch({
    control,
    name: ['isRecurring', 'intervalMonths', 'intervalKm'],
  });

  return (
    <>
      <FormSwitchRow
        control={control}
        name="isRecurring"
        label={t('maintenance.form.isRecurring')}
        description={t('maintenance.form.isRecurringHint')}
      />
      {isRecurring && (
        <Row gap="md" align="flex-start">
          <Column grow>
            <FormTextField
              control={control}
              name="intervalMonths"
              label={t('maintenance.form.intervalMonths')}
              unit={t('maintenance.form.monthsUnit')}
              inputMode="numeric"
            />
          </Column>
          <Column grow>
            <FormTextField
              control={control}
              name="intervalKm"
              dependentField="intervalMonths"
              label={t('maintenance.form.intervalKm')}
              unit="km"
              inputMode="numeric"
            />
          </Column>
        </Row>
      )}
      {isRecurring && !!intervalMonths && !intervalKm && (
        <FormSwitchRow
          control={control}
          name="hasFixedSchedule"
          label={t('maintenance.form.hasFixedSchedule')}
          description={t('maintenance.form.hasFixedScheduleHint')}
        />
      )}
    </>
  );
}
