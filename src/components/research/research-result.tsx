import { CommonIssuesResultScreen } from '@/components/common-issues/common-issues-result-screen';
import { HolidayResultScreen } from '@/components/holiday-check/holiday-result-screen';
import { InvoiceResultScreen } from '@/components/invoice/invoice-result-screen';
import { PriceResultScreen } from '@/components/price/price-result-screen';
import { ScanResultScreen } from '@/components/vehicle-scan/scan-result-screen';
import { WarningLightResultScreen } from '@/components/warning-light/warning-light-result-screen';
import type { ResearchRecord } from '@/lib/api/generated';

import { AnalysisProgressScreen } from './analysis-progress-screen';
import { FailedResearchScreen } from './failed-research-screen';

export function ResearchResult({ research }: { research: ResearchRecord }) {
  if (research.status === 'failed') return <FailedResearchScreen research={research} />;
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
