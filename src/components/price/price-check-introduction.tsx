import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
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
      <List>
        <ListRow icon={ChartScatter} title={t('price.input.benefits.verdict')} />
        <ListRow icon={Handshake} title={t('price.input.benefits.negotiation')} />
        <ListRow icon={MessageCircleQuestionMark} title={t('price.input.benefits.questions')} />
      </List>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radius.base, backgroundColor: artworkColors.brand },
});
