import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { CommonIssuesResultScreen } from '@/components/common-issues/common-issues-result-screen';
import { HolidayResultScreen } from '@/components/holiday-check/holiday-result-screen';
import { InvoiceResultScreen } from '@/components/invoice/invoice-result-screen';
import { PriceResultScreen } from '@/components/price/price-result-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScanResultScreen } from '@/components/vehicle-scan/scan-result-screen';
import { WarningLightResultScreen } from '@/components/warning-light/warning-light-result-screen';
import type { ResearchRecord } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { AnalysisProgressScreen } from './analysis-progress-screen';
import { DeleteResearchButton } from './delete-research-button';

export function ResearchResult({ research }: { research: ResearchRecord }) {
  const { t } = useLocale();
  if (research.errorCode) {
    return (
      <Screen title={t(`research.kinds.${research.kind}`)}>
        <EmptyState
          icon={CircleAlert}
          title={t('research.creditRefunded')}
          description={t(`errors.${research.errorCode}`)}
        >
          <DeleteResearchButton researchId={research.id} />
        </EmptyState>
      </Screen>
    );
  }
  if (!research.result) return <AnalysisProgressScreen kind={research.kind} />;
  switch (research.kind) {
    case 'scan':
      return <ScanResultScreen research={research} result={research.result} />;
    case 'holiday':
      return <HolidayResultScreen research={research} result={research.result} />;
    case 'invoice':
      return <InvoiceResultScreen research={research} result={research.result} />;
    case 'price':
      return <PriceResultScreen research={research} result={research.result} />;
    case 'warning_light':
      return <WarningLightResultScreen research={research} result={research.result} />;
    case 'common_issues':
      return <CommonIssuesResultScreen research={research} result={research.result} />;
  }
}
