import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { DueAuditsBadge } from '@/components/audits/due-audits-badge';
import { OpenDamagesBadge } from '@/components/damages/open-damages-badge';
import { ActionTile } from '@/components/ui/action-tile';
import { Badge } from '@/components/ui/badge';
import { TileGrid } from '@/components/ui/tile-grid';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function FleetTiles() {
  const { t } = useLocale();
  const adminFleet = useAdminFleet();
  const invitedCount = adminFleet?.members.filter(({ status }) => status === 'invited').length ?? 0;
  return (
    <TileGrid tabletColumnCount={2}>
      <ActionTile
        icon={Route}
        title={t('trips.title')}
        onPress={() => router.navigate('/fleet/trips')}
      />
      <ActionTile
        icon={TriangleAlert}
        title={t('damages.title')}
        badge={<OpenDamagesBadge />}
        onPress={() => router.navigate('/fleet/damages')}
      />
      {adminFleet && (
        <ActionTile
          icon={Users}
          title={t('fleet.members.title')}
          badge={
            invitedCount > 0 && (
              <Badge status="info" label={t('fleet.home.invitedCount', { count: invitedCount })} />
            )
          }
          onPress={() => router.navigate('/fleet/members')}
        />
      )}
      {adminFleet && (
        <ActionTile
          icon={ClipboardCheck}
          title={t('audits.title')}
          badge={<DueAuditsBadge />}
          onPress={() => router.navigate('/fleet/audits')}
        />
      )}
    </TileGrid>
  );
}
