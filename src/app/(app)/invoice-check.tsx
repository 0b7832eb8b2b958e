import { useLocalSearchParams } from 'expo-router';

import { AnalysisPhotoGuide } from '@/components/research/analysis-photo-guide';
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
      guide={<AnalysisPhotoGuide kind="invoice" />}
      submitLabel={t('invoice.submit')}
      initialVehicleId={vehicleId}
    />
  );
}
