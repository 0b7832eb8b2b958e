import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { AnalysisScreen } from '@/components/research/analysis-screen';
import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { VehicleBanner } from '@/components/research/vehicle-banner';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { formatModelFacts } from '@/lib/common-issues/presentation';
import { useIsOnline } from '@/lib/connectivity';
import { useHolidayAnalysis } from '@/lib/holiday-check/use-holiday-analysis';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { getSyncedVehicleId } from '@/lib/research/synced-vehicle';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DueTaskSection } from './due-task-section';
import { TripChecklist } from './trip-checklist';

const FREE_PARTS = [
  { name: 'recalls', icon: ShieldAlert },
  { name: 'dueTasks', icon: CalendarClock },
  { name: 'checklist', icon: ListChecks },
] as const;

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
      <VehicleBanner
        vehicle={vehicle}
        title={t('holidayCheck.heading')}
        subtitle={formatModelFacts(vehicle)}
      />
      {isServerUsable ? (
        <List>
          {FREE_PARTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`holidayCheck.parts.${name}`)}
              trailing={<CreditCostBadge isFree />}
            />
          ))}
          <ListRow
            icon={KIND_ICONS.common_issues}
            title={t('research.kinds.common_issues')}
            trailing={<CreditCostBadge isFree={hasRecentIssues} />}
          />
        </List>
      ) : (
        <>
          <DueTaskSection vehicle={vehicle} />
          <TripChecklist vehicleId={vehicle.id} />
        </>
      )}
    </AnalysisScreen>
  );
}
