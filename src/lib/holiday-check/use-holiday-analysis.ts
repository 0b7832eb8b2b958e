import { checkHolidayReadiness } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useRecentCommonIssues } from '@/lib/common-issues/use-common-issues';
import { useLocale } from '@/lib/i18n/use-locale';
import { useAnalysis } from '@/lib/research/use-analysis';
import { useIsOutOfCredits } from '@/lib/research/use-paid-action';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function useHolidayAnalysis(vehicle: Vehicle) {
  const { t, formatDate } = useLocale();
  const recentIssues = useRecentCommonIssues(vehicle);
  const isOutOfCredits = useIsOutOfCredits();
  const analysis = useAnalysis<{ vehicleId: string; maySpendCredit: boolean }>({
    kind: 'holiday',
    send: (body) => checkHolidayReadiness({ body, ...multipartOptions }),
    isFree: recentIssues !== null || isOutOfCredits,
    confirmationText: recentIssues
      ? t('holidayCheck.confirmation.reused', { date: formatDate(recentIssues.createdAt) })
      : t(`holidayCheck.confirmation.${isOutOfCredits ? 'noCredits' : 'paid'}`),
  });
  return { analysis, hasRecentIssues: recentIssues !== null };
}
