import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';

import { AdviceList } from '@/components/research/advice-list';
import { AiBadge } from '@/components/research/ai-badge';
import { AiNotice } from '@/components/research/ai-notice';
import { ResultScreen } from '@/components/research/result-screen';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import type { InvoiceResult, ResearchRecord } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildInvoiceDocument } from '@/lib/invoice/document';

import { HourlyRatePanel } from './hourly-rate-panel';
import { InvoiceLines } from './invoice-lines';
import { InvoiceVerdict } from './invoice-verdict';
import { SumChecksPanel } from './sum-checks-panel';

const LINE_TYPES = ['part', 'labor', 'paintwork', 'other'] as const;

interface InvoiceResultScreenProps {
  research: ResearchRecord;
  result: InvoiceResult;
}

export function InvoiceResultScreen({ research, result }: InvoiceResultScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const prices = (
    <>
      <InvoiceVerdict result={result} />
      {LINE_TYPES.map((type) => (
        <InvoiceLines key={type} result={result} type={type} />
      ))}
    </>
  );
  const checks = (
    <>
      {result.hourlyRate && <HourlyRatePanel hourlyRate={result.hourlyRate} />}
      <SumChecksPanel result={result} />
      {result.questions.length > 0 && (
        <Section title={t('invoice.questions')} accessory={<AiBadge content="text" />} gap="none">
          <AdviceList items={result.questions} icon={MessageCircleQuestionMark} />
        </Section>
      )}
    </>
  );
  return (
    <ResultScreen research={research} buildDocument={() => buildInvoiceDocument(result, locale)}>
      <SplitLayout primary={prices} secondary={checks} />
      <AiNotice message={t('invoice.disclaimer')} />
    </ResultScreen>
  );
}
