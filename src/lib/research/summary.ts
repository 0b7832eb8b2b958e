import type { ResearchRecord } from '@/lib/api/generated';
import { summarizeCommonIssues } from '@/lib/common-issues/presentation';
import type { Locale } from '@/lib/i18n/locale';
import { summarizeInvoice } from '@/lib/invoice/presentation';
import { summarizePriceCheck } from '@/lib/price/presentation';
import { formatScannedName } from '@/lib/vehicle-scan/presentation';
import { getModelName } from '@/lib/vehicles/names';
import { summarizeWarningLights } from '@/lib/warning-light/presentation';

import { isRefunded } from './analysis-failure';
import type { ResearchSummary } from './types';

/** Returns the title and badge of a record's row in a list. */
export function summarizeResearch(research: ResearchRecord, locale: Locale): ResearchSummary {
  const { t } = locale;
  if (!research.result) {
    const failureLabel = t(isRefunded(research) ? 'research.refunded' : 'research.failed');
    const label = research.status === 'failed' ? failureLabel : t('research.running');
    return { title: t(`research.kinds.${research.kind}`), badge: { label, status: 'neutral' } };
  }
  switch (research.kind) {
    case 'scan':
      return { title: formatScannedName(research.result.vehicle) };
    case 'holiday':
      return { title: getModelName(research.result.vehicle) };
    case 'invoice':
      return summarizeInvoice(research.result, locale);
    case 'price':
      return summarizePriceCheck(research.result, locale);
    case 'warning_light':
      return summarizeWarningLights(research.result, locale);
    case 'common_issues':
      return summarizeCommonIssues(research.result, locale);
  }
}
