import { formatPeriod } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { listReportPeriods } from '@/lib/fleet-reports/periods';
import { Select } from '~/components/ui/select';
import { useLocale, usePreferencesStore } from '~/lib/preferences';

export function PeriodSelect() {
  const { t } = useLocale();
  const periods = listReportPeriods(useToday());
  const selectedPeriod = usePreferencesStore((state) => state.period);
  return (
    <Select
      label={t('diary.history.period')}
      options={periods.map((period) => ({ value: period, label: formatPeriod(period, t) }))}
      value={selectedPeriod}
      onChange={(period) => usePreferencesStore.setState({ period })}
    />
  );
}
