import { Notice } from '@/components/ui/notice';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { useOpenRecalls } from '@/lib/recalls/repairs';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';
import { useIsTablet } from '@/theme/use-theme';

import { RecallList } from './recall-list';
import { RecallVerdict } from './recall-verdict';
import { RecallWarnings } from './recall-warnings';
import { SourceStatuses } from './source-statuses';
import { UnavailableSourceNotice } from './unavailable-source-notice';
import { UnlistedNameNotice } from './unlisted-name-notice';

interface RecallReportProps {
  car: MakeModelYear;
  vehicleId: string | undefined;
  check: RecallCheck;
  isFetching: boolean;
  onRetry(): void;
}

export function RecallReport({ car, vehicleId, check, isFetching, onRetry }: RecallReportProps) {
  const { t, formatDate } = useLocale();
  const isTablet = useIsTablet();
  const openRecalls = useOpenRecalls(check.recalls, vehicleId);
  const overview = (
    <>
      <RecallVerdict car={car} check={check} openRecalls={openRecalls} isFetching={isFetching} />
      <RecallWarnings recalls={openRecalls} />
      <SourceStatuses check={check} />
      <UnavailableSourceNotice check={check} isFetching={isFetching} onRetry={onRetry} />
      <UnlistedNameNotice car={car} check={check} />
    </>
  );
  const campaigns = check.recalls.length > 0 && (
    <RecallList recalls={check.recalls} vehicleId={vehicleId} />
  );
  const legalNotes = (
    <>
      <Notice message={t('recalls.vinNotice')} />
      <Text variant="caption" tone="muted">
        {t('recalls.attribution', { date: formatDate(check.checkedAt) })}
      </Text>
    </>
  );
  if (isTablet && campaigns) {
    return (
      <SplitLayout
        primary={
          <>
            {overview}
            {legalNotes}
          </>
        }
        secondary={campaigns}
      />
    );
  }
  return (
    <>
      {overview}
      {campaigns}
      {legalNotes}
    </>
  );
}
