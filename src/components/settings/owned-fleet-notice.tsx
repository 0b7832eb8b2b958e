import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { KeyFigure } from '@/components/ui/key-figure';
import { Notice } from '@/components/ui/notice';
import { TileGrid } from '@/components/ui/tile-grid';
import { getFleetContents } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const COUNT_KEYS = [
  'vehicleCount',
  'memberCount',
  'tripCount',
  'costCount',
  'damageCount',
] as const;

/** Tells an owner what is deleted with their account. */
export function OwnedFleetNotice({ name }: { name: string }) {
  const { t, formatNumber } = useLocale();
  const { data: contents } = useQuery({
    queryKey: ['fleetContents'],
    queryFn: async () => (await getFleetContents()).data,
  });
  return (
    <Notice
      status="warning"
      title={t('settings.deletion.owner.title', { name })}
      message={t('settings.deletion.owner.message')}
    >
      {contents && (
        <TileGrid phoneColumnCount={3} tabletColumnCount={COUNT_KEYS.length}>
          {COUNT_KEYS.map((key) => (
            <KeyFigure
              key={key}
              label={t(`settings.deletion.owner.${key}`)}
              value={formatNumber(contents[key])}
            />
          ))}
        </TileGrid>
      )}
      <Button
        label={t('settings.deletion.owner.export')}
        variant="secondary"
        compact
        onPress={() => router.navigate('/fleet/export')}
      />
    </Notice>
  );
}
