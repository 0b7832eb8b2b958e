import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Recall } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { callPhoneNumber, openWebPage } from '@/lib/links';
import { parsePhoneNumber } from '@/lib/recalls/campaign';
import { COMPONENT_POSITIONS } from '@/lib/recalls/component-positions';

import { ComponentBanner } from './component-banner';
import { RecallBadges } from './recall-badges';
import { RecallFacts } from './recall-facts';
import { RecallWarnings } from './recall-warnings';

interface RecallDetailDialogProps {
  recall: Recall;
  isRepaired: boolean;
  footer: ReactNode;
  onClose(): void;
}

export function RecallDetailDialog({
  recall,
  isRepaired,
  footer,
  onClose,
}: RecallDetailDialogProps) {
  const { t } = useLocale();
  const { url, match, source } = recall;
  const phoneNumber = parsePhoneNumber(recall.hotline ?? '');
  const paragraphs = [
    { title: t('recalls.detail.defect'), text: recall.summary },
    { title: t('recalls.detail.consequence'), text: recall.consequence },
    { title: t('recalls.detail.remedy'), text: recall.remedy },
  ].filter(({ text }) => text);
  return (
    <Dialog title={t(`recalls.categories.${recall.category}`)} footer={footer} onClose={onClose}>
      {recall.category in COMPONENT_POSITIONS && <ComponentBanner categories={[recall.category]} />}
      <RecallBadges recall={recall} isRepaired={isRepaired} />
      {!isRepaired && <RecallWarnings recalls={[recall]} />}
      {paragraphs.map(({ title, text }) => (
        <Column key={title} gap="xs">
          <Text role="heading" variant="label" tone="muted">
            {title}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      {source === 'us' && <Notice message={t('recalls.usMarketNote')} />}
      {match !== 'exact' && <Notice message={t(`recalls.matchNotes.${match}`)} />}
      <RecallFacts recall={recall} />
      {phoneNumber !== null && (
        <Button
          label={t('recalls.detail.call')}
          icon={Phone}
          variant="secondary"
          onPress={() => callPhoneNumber(phoneNumber)}
        />
      )}
      {!!url && (
        <Button
          label={t(`recalls.detail.openPage.${source}`)}
          icon={ExternalLink}
          variant="secondary"
          onPress={() => openWebPage(url)}
        />
      )}
    </Dialog>
  );
}
