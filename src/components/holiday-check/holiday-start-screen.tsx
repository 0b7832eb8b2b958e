import { AnalysisScreen } from '@/components/research/analysis-screen';
import { Notice } from '@/components/ui/notice';
import { formatModelFacts } from '@/lib/common-issues/presentation';
import { useIsOnline } from '@/lib/connectivity';
import { useHolidayAnalysis } from '@/lib/holiday-check/use-holiday-analysis';
import { useLocale } from '@/lib/i18n/use-locale';
import { getSyncedVehicleId } from '@/lib/research/synced-vehicle';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DueTaskSection } from './due-task-section';
import { HolidayBanner } from './holiday-banner';
import { HolidayParts } from './holiday-parts';
import { TripChecklist } from './trip-checklist';

/** While the check cannot run, it shows the parts that need no server. */
export function HolidayStartScreen({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const { analysis, hasRecentIssues } = useHolidayAnalysis(vehicle);
  const isSynced = getSyncedVehicleId(vehicle) !== null;
  const isServerUsable = useIsOnline() && isSynced && !analysis.failure;
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('holidayCheck.submit')}
      canSubmit={isSynced}
      onSubmit={() => analysis.start({ vehicleId: vehicle.id, maySpendCredit: !analysis.isFree })}
    >
      {!isSynced && <Notice message={t('holidayCheck.vehicleNotSynced')} />}
      <HolidayBanner
        vehicle={vehicle}
        title={t('holidayCheck.heading')}
        subtitle={formatModelFacts(vehicle)}
      />
      {!isServerUsable && <DueTaskSection vehicle={vehicle} />}
      {isServerUsable ? (
        <HolidayParts hasRecentIssues={hasRecentIssues} />
      ) : (
        <TripChecklist vehicleId={vehicle.id} />
      )}
    </AnalysisScreen>
  );
}
