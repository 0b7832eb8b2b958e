import { SplitLayout } from '@/components/ui/split-layout';
import type { RecallCheck } from '@/lib/api/generated';
import { useOpenRecalls } from '@/lib/recalls/repairs';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';
import { useIsTablet } from '@/theme/use-theme';

import { ComponentBanner } from './component-banner';
import { FilteredRecallList } from './filtered-recall-list';
import { RecallFootnotes } from './recall-footnotes';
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
  const isTablet = useIsTablet();
  const openRecalls = useOpenRecalls(check.recalls, vehicleId);
  const overview = (
    <>
      <RecallVerdict
        car={car}
        vehicleId={vehicleId}
        check={check}
        openRecalls={openRecalls}
        isFetching={isFetching}
      />
      <RecallWarnings recalls={openRecalls} />
      <SourceStatuses check={check} />
      <UnavailableSourceNotice check={check} isFetching={isFetching} onRetry={onRetry} />
      <UnlistedNameNotice car={car} vehicleId={vehicleId} check={check} />
    </>
  );
  const campaigns = check.recalls.length > 0 && (
    <FilteredRecallList recalls={check.recalls} vehicleId={vehicleId} />
  );
  const footnotes = <RecallFootnotes year={car.year} vehicleId={vehicleId} check={check} />;
  if (isTablet && campaigns) {
    return (
      <SplitLayout
        primary={
          <>
            {overview}
            <ComponentBanner categories={openRecalls.map(({ category }) => category)} />
            {footnotes}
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
      {footnotes}
    </>
  );
}
