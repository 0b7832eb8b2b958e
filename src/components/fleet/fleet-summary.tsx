import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { MonthDistanceFigure } from '@/components/trips/month-distance-figure';
import { KeyFigure } from '@/components/ui/key-figure';
import { Row } from '@/components/ui/row';
import type { FleetOrganization } from '@/lib/api/generated';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function FleetSummary({ organization }: { organization: FleetOrganization }) {
  const { t, formatNumber } = useLocale();
  const vehicleCount = useFleetVehicles().length;
  const activeMembers = useAdminFleet()?.members.filter(({ status }) => status === 'active');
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
        <MonthDistanceFigure />
      </Row>
    </VehicleGroupBanner>
  );
}
