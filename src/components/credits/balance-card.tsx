import { StyleSheet, useWindowDimensions } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { CoinStacks } from './coin-stacks';

const MAX_COINS_WIDTH = 116;
const COINS_WINDOW_SHARE = 0.28;

export function BalanceCard({ balance }: { balance: number }) {
  const { t } = useLocale();
  const coinsWidth = Math.min(MAX_COINS_WIDTH, useWindowDimensions().width * COINS_WINDOW_SHARE);
  return (
    <Row align="flex-end" style={styles.card}>
      <Backdrop color={artworkColors.navyBackdrop} horizon={0.84} />
      <Column grow style={styles.text}>
        <KeyFigure
          label={t('credits.balance')}
          value={t('credits.count', { count: balance })}
          size="large"
          tone="onArtwork"
        />
        <Text variant="caption" tone="onArtwork">
          {t(balance > 0 ? 'credits.explanation' : 'credits.emptyExplanation')}
        </Text>
      </Column>
      <CoinStacks size="large" width={coinsWidth} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.base,
    overflow: 'hidden',
  },
  text: { paddingBottom: spacing.xxl },
});
