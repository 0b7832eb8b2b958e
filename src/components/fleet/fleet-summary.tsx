import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { KeyFigure } from '@/components/ui/key-figure';
import { Row } from '@/components/ui/row';
import type { FleetOrganization } from '@/lib/api/generated';
import { getMonth } from '@/lib/dates/calendar-month';
import { useToday } from '@/lib/dates/use-today';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumDistances } from '@/lib/trips/totals';
import { useMonthTotals } from '@/lib/trips/use-trips';

export function FleetSummary({ organization }: { organization: FleetOrganization }) {
  const { t, formatNumber, formatMileage } = useLocale();
  const vehicleCount = useFleetVehicles().length;
  const activeMembers = useAdminFleet()?.members.filter(({ status }) => status === 'active');
  const month = getMonth(useToday());
  const totals = useMonthTotals({ firstMonth: month, lastMonth: month }, {});
  return (
    <VehicleGroupBanner title={organization.name}>
      <Row gap="xl" wrap>
        <KeyFigure
          label={t('fleet.vehicles')}
          value={formatNumber(vehicleCount)}
          tone="onArtwork"
        />
        {activeMembers && (
          <KeyFigure
            label={t('fleet.members.title')}
            value={formatNumber(activeMembers.length)}
            tone="onArtwork"
          />
        )}
        <KeyFigure
          label={t('fleet.home.thisMonth')}
          value={formatMileage(sumDistances(totals))}
          tone="onArtwork"
        />
      </Row>
    </VehicleGroupBanner>
  );
}
