import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { useLocale } from '@/lib/i18n/use-locale';
import type { RecallAuthority } from '@/lib/legal/data-sources';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';

import { SourceCredit } from './source-credit';

export function AuthorityTile({ authority }: { authority: RecallAuthority }) {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      <ArtworkCard artwork={getVehicleArtwork(authority.appearance)}>
        <KeyFigure
          label={t(`legal.sources.${authority.id}.title`)}
          value={authority.name}
          size="large"
          tone="onArtwork"
        />
      </ArtworkCard>
      <SourceCredit source={authority} />
    </Column>
  );
}
