import WifiOff from 'lucide-react-native/icons/wifi-off';

import { UpcomingAudits } from '@/components/audits/upcoming-audits';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import type { FleetOrganization } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

import { AdminMenu } from './admin-menu';
import { DriverOverview } from './driver-overview';
import { FleetSummary } from './fleet-summary';
import { FleetTiles } from './fleet-tiles';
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
  return (
    <Screen
      title={t('fleet.title')}
      width="wide"
      actions={<OrganizationMenu organization={organization} />}
      footer={isAdmin && !organization.isLapsed && <InviteButton />}
      onRefresh={onRefresh}
    >
      <LapsedNotice />
      {isAdmin && !isOnline && <Notice icon={WifiOff} message={t('fleet.offline')} />}
      <SplitLayout
        primary={
          <>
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
    </Screen>
  );
}
