import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { KeyFigure } from '@/components/ui/key-figure';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { listNegotiationFigures } from '@/lib/price/presentation';
import { spacing } from '@/theme/spacing';

interface NegotiationPanelProps {
  result: PriceCheckResult;
  onCopyMessage(): void;
}

export function NegotiationPanel({ result, onCopyMessage }: NegotiationPanelProps) {
  const locale = useLocale();
  const { t } = locale;
  const [isMessageOpen, setIsMessageOpen] = useState(false);

  function handleCopy() {
    setIsMessageOpen(false);
    onCopyMessage();
  }

  return (
    <Panel gap="none" style={styles.panel}>
      <Text role="heading" variant="bodyStrong">
        {t('price.negotiation.title')}
      </Text>
      <Row justify="space-between" wrap style={styles.figures}>
        {listNegotiationFigures(result, locale).map((figure) => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </Row>
      <Separator />
      <ListRow title={t('price.negotiation.message')} onPress={() => setIsMessageOpen(true)} />
      {isMessageOpen && (
        <Dialog
          title={t('price.negotiation.message')}
          onClose={() => setIsMessageOpen(false)}
          footer={<Button label={t('price.negotiation.copy')} onPress={handleCopy} />}
        >
          <Text selectable>{result.sellerMessage}</Text>
        </Dialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 0 },
  figures: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
