import { useLocalSearchParams } from 'expo-router';

import { InvoiceDrawing } from '@/components/invoice/invoice-drawing';
import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { PhotoAnalysisScreen } from '@/components/research/photo-analysis-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { useInvoiceAnalysis } from '@/lib/invoice/use-invoice-analysis';

export default function InvoiceCheckScreen() {
  const { t } = useLocale();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const analysis = useInvoiceAnalysis();
  return (
    <PhotoAnalysisScreen
      analysis={analysis}
      submitLabel={t('invoice.submit')}
      initialVehicleId={vehicleId}
    >
      <PhotoGuide title={t('invoice.guide.title')} description={t('invoice.guide.description')}>
        <InvoiceDrawing />
      </PhotoGuide>
    </PhotoAnalysisScreen>
  );
}
