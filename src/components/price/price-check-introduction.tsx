import { StyleSheet } from 'react-native';

import { AnalysisOutline } from '@/components/research/analysis-outline';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AdvertDrawing } from './advert-drawing';

export function PriceCheckIntroduction() {
  const { t } = useLocale();
  return (
    <Column gap="xs">
      <Row gap="lg" style={styles.banner}>
        <Column gap="xs" grow>
          <Text variant="bodyStrong" tone="onArtwork">
            {t('price.input.portals.title')}
          </Text>
          <Text variant="small" tone="onArtwork">
            {t('price.input.portals.description')}
          </Text>
        </Column>
        <AdvertDrawing />
      </Row>
      <AnalysisOutline kind="price" />
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radius.base, backgroundColor: artworkColors.brand },
});
