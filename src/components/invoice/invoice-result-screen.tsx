import { router } from 'expo-router';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';

import { AdviceList } from '@/components/research/advice-list';
import { AiBadge } from '@/components/research/ai-badge';
import { AiNotice } from '@/components/research/ai-notice';
import { VehicleResultScreen } from '@/components/research/vehicle-result-screen';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import type { InvoiceResult, ResearchRecord } from '@/lib/api/generated';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildEntryDraft } from '@/lib/invoice/entry-draft';
import { buildInvoiceDocument } from '@/lib/invoice/invoice-document';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

import { FuelPurchasePanel } from './fuel-purchase-panel';
import { HourlyRatePanel } from './hourly-rate-panel';
import { InvoiceLines } from './invoice-lines';
import { InvoiceVerdict } from './invoice-verdict';
import { SumChecksPanel } from './sum-checks-panel';
import { WrongSumNotice } from './wrong-sum-notice';

const LINE_TYPES = ['part', 'labor', 'paintwork', 'other'] as const;

interface InvoiceResultScreenProps {
  research: ResearchRecord;
  result: InvoiceResult;
}

export function InvoiceResultScreen({ research, result }: InvoiceResultScreenProps) {
  const locale = useLocale();
  const vehicles = useVehicles();
  const { t } = locale;
  const prices = (
    <>
      <InvoiceVerdict result={result} />
      <WrongSumNotice result={result} />
      <FuelPurchasePanel result={result} />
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
    <VehicleResultScreen
      research={research}
      buildDocument={() => buildInvoiceDocument(result, locale)}
      vehicles={vehicles}
      actionLabel={t('invoice.addToDiary')}
      onAction={(vehicleId) =>
        router.navigate(buildNewEntryHref(vehicleId, buildEntryDraft(result)))
      }
    >
      <SplitLayout primary={prices} secondary={checks} />
      <AiNotice message={t('invoice.disclaimer')} />
    </VehicleResultScreen>
  );
}
