import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { AdviceList } from '@/components/research/advice-list';
import { ResultScreen } from '@/components/research/result-screen';
import { Button } from '@/components/ui/button';
import { FactList } from '@/components/ui/fact-list';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult, ResearchRecord } from '@/lib/api/generated';
import { useCopyText } from '@/lib/feedback/use-copy-text';
import { useLocale } from '@/lib/i18n/use-locale';
import { listListingFacts } from '@/lib/price/presentation';
import { buildPriceDocument } from '@/lib/price/price-document';

import { CorrectionDialog } from './correction-dialog';
import { MarketComparison } from './market-comparison';
import { NegotiationPanel } from './negotiation-panel';
import { NextSteps } from './next-steps';
import { PriceGauge } from './price-gauge';
import { PriceNotices } from './price-notices';
import { VerdictHeader } from './verdict-header';

interface PriceResultScreenProps {
  research: ResearchRecord;
  result: PriceCheckResult;
}

export function PriceResultScreen({ research, result }: PriceResultScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const copyMessage = useCopyText(result.sellerMessage, t('price.negotiation.copied'));
  const [conclusion, ...details] = result.reasoning;
  const correctButton = (
    <Button
      label={t('price.correction.open')}
      icon={Pencil}
      variant="secondary"
      compact
      onPress={() => setIsCorrecting(true)}
    />
  );

  return (
    <ResultScreen
      research={research}
      buildDocument={() => buildPriceDocument(result, research.createdAt, locale)}
      primaryAction={{ label: t('price.negotiation.copy'), onPress: copyMessage }}
    >
      <SplitLayout
        primary={
          <>
            <VerdictHeader result={result} />
            <PriceGauge result={result} />
            <PriceNotices result={result} onAddFacts={() => setIsCorrecting(true)} />
            {result.basis === 'offers' && (
              <MarketComparison result={result} checkedAt={research.createdAt} />
            )}
            <NegotiationPanel result={result} onCopyMessage={copyMessage} />
            <Section title={t('price.questions')} gap="none">
              <AdviceList items={result.sellerQuestions} icon={MessageCircleQuestionMark} />
            </Section>
          </>
        }
        secondary={
          <>
            <Section title={t('price.reasoning')} gap="sm">
              <Text>{conclusion}</Text>
              {details.map((paragraph) => (
                <Text key={paragraph} variant="small" tone="muted">
                  {paragraph}
                </Text>
              ))}
            </Section>
            <Section title={t('price.facts.title')} accessory={correctButton} gap="none">
              <FactList facts={listListingFacts(result.listing, locale)} />
            </Section>
            <NextSteps listing={result.listing} />
          </>
        }
      />
      {isCorrecting && (
        <CorrectionDialog
          researchId={research.id}
          listing={result.listing}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </ResultScreen>
  );
}
