import WifiOff from 'lucide-react-native/icons/wifi-off';

import { UpcomingAudits } from '@/components/audits/upcoming-audits';
import { DetailScreen } from '@/components/ui/detail-screen';
import { Notice } from '@/components/ui/notice';
import type { FleetOrganization } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

import { AddFleetVehicleButton } from './add-fleet-vehicle-button';
import { AdminMenu } from './admin-menu';
import { DriverOverview } from './driver-overview';
import { FleetSummary } from './fleet-summary';
import { FleetTiles } from './fleet-tiles';
import { IncompleteSyncNotice } from './incomplete-sync-notice';
import { InviteButton } from './invite-button';
import { LapsedNotice } from './lapsed-notice';
import { OrganizationMenu } from './organization-menu';

interface FleetHomeScreenProps {
  organization: FleetOrganization;
  onRefresh(): Promise<unknown>;
}

export function FleetHomeScreen({ organization, onRefresh }: FleetHomeScreenProps) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const isAdmin = organization.role === 'admin';
  const mainButton = useFleetVehicles().length > 0 ? <InviteButton /> : <AddFleetVehicleButton />;
  return (
    <DetailScreen
      title={t('fleet.title')}

      actions={<OrganizationMenu organization={organization} />}
      footer={isAdmin && !organization.isLapsed && mainButton}
      onRefresh={onRefresh}
      primary={
        <>
          <LapsedNotice />
          {isAdmin && !isOnline && <Notice icon={WifiOff} message={t('fleet.offline')} />}
          <IncompleteSyncNotice />
          <FleetSummary organization={organization} />
          <FleetTiles />
        </>
      }
      secondary={
        <>
          {isAdmin ? <AdminMenu /> : <DriverOverview admins={organization.admins} />}
          {isAdmin && isTablet && <UpcomingAudits />}
        </>
      }
    />
  );
}
