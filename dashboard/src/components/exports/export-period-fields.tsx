import { useController } from 'react-hook-form';

import { EXPORT_PERIODS, type ExportForm } from '@/lib/fleet-reports/export-form';
import { FormField } from '~/components/ui/form-field';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { useLocale } from '~/lib/preferences';

export function ExportPeriodFields({ control }: Pick<ExportForm, 'control'>) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'period' });
  return (
    <div className="export-period stack">
      <SegmentedControl
        label={t('diary.history.period')}
        options={EXPORT_PERIODS.map((value) => ({
          value,
          label: t(`fleetReports.export.periods.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'custom' && (
        <div className="field-row">
          <FormField
            control={control}
            name="startDate"
            type="date"
            label={t('fleetReports.export.startDate')}
          />
          <FormField
            control={control}
            name="endDate"
            type="date"
            label={t('fleetReports.export.endDate')}
          />
        </div>
      )}
    </div>
  );
}
