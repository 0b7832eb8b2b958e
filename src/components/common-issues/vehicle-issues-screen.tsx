import Clock from 'lucide-react-native/icons/clock';

import { AnalysisScreen } from '@/components/research/analysis-screen';
import { OutlineSection } from '@/components/research/outline-section';
import { VehicleBanner } from '@/components/research/vehicle-banner';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import {
  useCommonIssuesAnalysis,
  useRecentCommonIssues,
} from '@/lib/common-issues/use-common-issues';
import { useLocale } from '@/lib/i18n/use-locale';
import { openResult } from '@/lib/research/navigation';
import { getSyncedVehicleId } from '@/lib/research/synced-vehicle';
import { getModelName } from '@/lib/vehicles/names';
import { formatVehicleSummary } from '@/lib/vehicles/profile-facts';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleIssuesScreen({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const analysis = useCommonIssuesAnalysis();
  const recentResearch = useRecentCommonIssues(vehicle);
  const { make, model, year, engine } = vehicle;
  const vehicleId = getSyncedVehicleId(vehicle);
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('commonIssues.submit')}
      onSubmit={() => analysis.start({ vehicleId, make, model, year, engine })}
    >
      <VehicleBanner
        vehicle={vehicle}
        title={getModelName(vehicle)}
        subtitle={formatVehicleSummary(vehicle, locale)}
      />
      {!engine && !vehicle.powerKw && <Notice message={t('commonIssues.engineMissing')} />}
      {recentResearch && (
        <List bordered>
          <ListRow
            icon={Clock}
            title={t('commonIssues.openRecent')}
            subtitle={formatDate(recentResearch.createdAt, 'longDate')}
            onPress={() => openResult(recentResearch)}
          />
        </List>
      )}
      <OutlineSection kind="common_issues" />
    </AnalysisScreen>
  );
}
