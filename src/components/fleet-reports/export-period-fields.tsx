import { useController } from 'react-hook-form';

import { FormDateField } from '@/components/forms/form-date-field';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { EXPORT_PERIODS, type ExportForm } from '@/lib/fleet-reports/export-form';
import { useLocale } from '@/lib/i18n/use-locale';

export function ExportPeriodFields({ control }: Pick<ExportForm, 'control'>) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'period' });
  const options = EXPORT_PERIODS.map((value) => ({
    value,
    label: t(`fleetReports.export.periods.${value}`),
  }));
  return (
    <Section title={t('diary.history.period')}>
      <ChipGroup
        label={t('diary.history.period')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'custom' && (
        <>
          <FormDateField
            control={control}
            name="startDate"
            dependentField="endDate"
            label={t('fleetReports.export.startDate')}
          />
          <FormDateField
            control={control}
            name="endDate"
            label={t('fleetReports.export.endDate')}
          />
        </>
      )}
    </Section>
  );
}
