import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { ActionTile } from '@/components/ui/action-tile';
import { Badge } from '@/components/ui/badge';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePaidAction } from '@/lib/research/use-paid-action';

import { KIND_ICONS } from './kind-icons';

const PAID_TILES = [{ kind: 'warning_light', href: '/warning-light' }] as const;

export function ResearchTiles() {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <TileGrid>
      <ActionTile
        icon={ShieldAlert}
        title={t('recalls.title')}
        badge={<Badge label={t('recalls.free')} status="success" />}
        onPress={() => router.push('/recalls')}
      />
      {PAID_TILES.map(({ kind, href }) => (
        <ActionTile
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`research.kinds.${kind}`)}
          badge={<Badge label={t('credits.count', { count: 1 })} />}
          onPress={() => runPaidAction(() => router.push(href))}
        />
      ))}
    </TileGrid>
  );
}
