import Check from 'lucide-react-native/icons/check';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';

const ARTWORK = {
  drawingName: 'estate',
  paint: artworkColors.silverPaint,
  backdrop: artworkColors.brand,
} as const;
const HIGHLIGHTS = ['servers', 'tracking', 'photos'] as const;

export function PrivacySummaryCard() {
  const { t } = useLocale();
  return (
    <ArtworkCard artwork={ARTWORK}>
      <Text role="heading" variant="title" tone="onArtwork">
        {t('privacy.headline')}
      </Text>
      {HIGHLIGHTS.map((highlight) => (
        <Row key={highlight}>
          <Icon icon={Check} tone="onArtwork" size="small" />
          <Text variant="label" tone="onArtwork">
            {t(`privacy.highlights.${highlight}`)}
          </Text>
        </Row>
      ))}
    </ArtworkCard>
  );
}
