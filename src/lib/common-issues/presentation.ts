import type {
  CommonIssue,
  CommonIssuesResult,
  IssueSeverity,
  MileageRange,
  ModelFacts,
  Reliability,
} from '@/lib/api/generated';
import { buildListSection } from '@/lib/documents/blocks';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { formatCostRange } from '@/lib/research/format-cost-range';
import type { ResearchSummary } from '@/lib/research/types';
import { getModelName } from '@/lib/vehicles/names';
import type { Status } from '@/theme/colors';

export const SEVERITY_STATUSES: Record<IssueSeverity, Status> = {
  high: 'danger',
  medium: 'warning',
  low: 'neutral',
};

const RELIABILITY_STATUSES: Record<Reliability, Status> = {
  good: 'success',
  average: 'warning',
  poor: 'danger',
};

export function formatModelFacts(facts: ModelFacts): string {
  return `${getModelName(facts)} · ${facts.year}`;
}

export function formatMileageRange({ minKm, maxKm }: MileageRange, locale: Locale): string {
  return `${locale.formatNumber(minKm)}–${locale.formatMileage(maxKm)}`;
}

export function buildReliabilityBadge(reliability: Reliability, { t }: Locale) {
  return {
    label: t(`commonIssues.reliability.${reliability}`),
    status: RELIABILITY_STATUSES[reliability],
  };
}

export function summarizeCommonIssues(result: CommonIssuesResult, locale: Locale): ResearchSummary {
  return {
    title: getModelName(result.vehicle),
    badge: buildReliabilityBadge(result.reliability, locale),
  };
}

export function buildIssueBlocks(issue: CommonIssue, locale: Locale): DocumentBlock[] {
  const { t } = locale;
  const { typicalMileage, repairCost } = issue;
  const facts = [
    { label: t('commonIssues.symptoms'), value: issue.symptoms },
    { label: t('commonIssues.inspectionTip'), value: issue.inspectionTip },
    typicalMileage && {
      label: t('commonIssues.typicalMileage'),
      value: formatMileageRange(typicalMileage, locale),
    },
    repairCost && {
      label: t('commonIssues.repairCost'),
      value: formatCostRange(repairCost, locale),
    },
  ];
  return [
    { type: 'heading', text: `${issue.title} (${t(`commonIssues.severity.${issue.severity}`)})` },
    { type: 'facts', items: facts.filter((fact) => fact !== null) },
  ];
}

export function buildCommonIssuesDocument(
  result: CommonIssuesResult,
  locale: Locale,
): ShareableDocument {
  const { t } = locale;
  const reliability = t(`commonIssues.reliability.${result.reliability}`);
  return {
    title: t('research.kinds.common_issues'),
    subtitle: formatModelFacts(result.vehicle),
    blocks: [
      {
        type: 'figures',
        items: [{ label: t('commonIssues.reliabilityLabel'), value: reliability }],
      },
      { type: 'paragraph', text: result.summary },
      ...result.issues.flatMap((issue) => buildIssueBlocks(issue, locale)),
      ...buildListSection(t('commonIssues.buyerAdvice'), result.buyerAdvice),
      { type: 'notice', text: t('commonIssues.disclaimer') },
    ],
  };
}
