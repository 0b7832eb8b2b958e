import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { DueAuditsBadge } from '@/components/audits/due-audits-badge';
import { OpenDamagesBadge } from '@/components/damages/open-damages-badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

import { LapsedNotice } from './lapsed-notice';
import { VehicleDriversRow } from './vehicle-drivers-row';

export function FleetVehicleLinks({ vehicleId }: { vehicleId: string }) {
  const { t } = useLocale();
  const adminFleet = useAdminFleet();
  const params = { vehicleId };
  return (
    <>
      <LapsedNotice />
      <List bordered>
        {adminFleet && <VehicleDriversRow vehicleId={vehicleId} members={adminFleet.members} />}
        <ListRow
          icon={Route}
          title={t('trips.title')}
          onPress={() => router.navigate({ pathname: '/fleet/trips', params })}
        />
        <ListRow
          icon={TriangleAlert}
          title={t('damages.title')}
          titleAccessory={<OpenDamagesBadge vehicleId={vehicleId} />}
          onPress={() => router.navigate({ pathname: '/fleet/damages', params })}
        />
        {adminFleet && (
          <ListRow
            icon={ClipboardCheck}
            title={t('audits.title')}
            titleAccessory={<DueAuditsBadge vehicleId={vehicleId} />}
            onPress={() => router.navigate({ pathname: '/fleet/audits', params })}
          />
        )}
      </List>
    </>
  );
}
