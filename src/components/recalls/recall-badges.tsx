import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Recall } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { getPublicationDate, isNewRecall } from '@/lib/recalls/campaign';
import { spacing } from '@/theme/spacing';

/** A campaign's market, warnings and publication date. */
export function RecallBadges({ recall, isRepaired }: { recall: Recall; isRepaired: boolean }) {
  const { t, formatDate } = useLocale();
  const publicationDate = getPublicationDate(recall);
  return (
    <Row align="flex-start">
      <Row wrap style={styles.badges}>
        <Badge label={t(`recalls.markets.${recall.source}`)} />
        {isRepaired && <Badge label={t('recalls.repair.badge')} status="success" icon={Check} />}
        {!isRepaired && recall.doNotDrive && (
          <Badge label={t('recalls.doNotDrive.title')} status="danger" icon={OctagonAlert} />
        )}
        {!isRepaired && recall.parkOutside && (
          <Badge label={t('recalls.parkOutside.title')} status="warning" icon={Flame} />
        )}
        {!isRepaired && isNewRecall(recall, getToday()) && (
          <Badge label={t('recalls.new')} status="info" />
        )}
        {recall.match !== 'exact' && <Badge label={t(`recalls.matches.${recall.match}`)} />}
      </Row>
      {publicationDate !== null && (
        <Text variant="caption" tone="muted" style={styles.date}>
          {formatDate(publicationDate)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flex: 1 }, date: { paddingTop: spacing.xs } });
