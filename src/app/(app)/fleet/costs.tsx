import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { CostReport } from '@/components/fleet-reports/cost-report';
import { Column } from '@/components/ui/column';
import { PeriodPicker } from '@/components/ui/period-picker';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { getMonthRange, type Period } from '@/lib/dates/period';
import { useToday } from '@/lib/dates/use-today';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { listReportPeriods } from '@/lib/fleet-reports/periods';
import { FLEET_COSTS_KEY } from '@/lib/fleet-reports/use-fleet-costs';
import { useLocale } from '@/lib/i18n/use-locale';
import { useLastSyncedAt } from '@/lib/sync/use-last-synced-at';

export default function FleetCostsScreen() {
  const { t } = useLocale();
  const fleet = useAdminFleet();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('last12Months');
  const queryClient = useQueryClient();
  const lastSyncedAt = useLastSyncedAt();

  // The server sums the costs, so an entry counts once it has synced.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [FLEET_COSTS_KEY] });
  }, [queryClient, lastSyncedAt]);
  if (!fleet) return <MissingFleetScreen />;

  return (
    <Screen title={t('fleetReports.costs.title')} width="wide">
      <Column grow>
        <Row>
          <PeriodPicker periods={listReportPeriods(today)} value={period} onChange={setPeriod} />
        </Row>
        <CostReport key={period} months={getMonthRange(period, today)} />
      </Column>
    </Screen>
  );
}
