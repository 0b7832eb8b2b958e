import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { RecallAuthority } from '@/lib/legal/data-sources';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';

import { SourceCredit } from './source-credit';

export function AuthorityTile({ authority }: { authority: RecallAuthority }) {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      <ArtworkCard artwork={getVehicleArtwork(authority.appearance)}>
        <Text variant="label" tone="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
          {t(`legal.sources.${authority.id}.title`)}
        </Text>
        <Text variant="figureLarge" tone="onArtwork" maxFontSizeMultiplier={1}>
          {authority.name}
        </Text>
      </ArtworkCard>
      <SourceCredit source={authority} />
    </Column>
  );
}
