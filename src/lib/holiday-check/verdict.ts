import type { RecallCheck } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { getRecallVerdict } from '@/lib/recalls/verdict';
import type { Status } from '@/theme/colors';

interface HolidayVerdict {
  title: string;
  status: Status;
}

/** openRecallCheck holds only unrepaired recalls, and is null if both sources failed. */
export function getHolidayVerdict(
  openRecallCheck: RecallCheck | null,
  dueTaskCount: number,
  { t }: Locale,
): HolidayVerdict {
  const recalls = openRecallCheck?.recalls ?? [];
  const count = recalls.length + dueTaskCount;
  if (count > 0) {
    const status = recalls.some((recall) => recall.doNotDrive) ? 'danger' : 'warning';
    return { title: t('holidayCheck.verdict.open', { count }), status };
  }
  return openRecallCheck && getRecallVerdict(openRecallCheck) === 'clear'
    ? { title: t('holidayCheck.verdict.ready'), status: 'success' }
    : { title: t('holidayCheck.verdict.incomplete'), status: 'neutral' };
}
