import type { Recall, RecallCheck } from '@/lib/api/generated';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { formatMakeModelYear, type MakeModelYear } from '@/lib/vehicle-names/make-model-year';

import { formatRecallScope, sortRecallsByUrgency } from './campaign';
import { formatRecallVerdict, formatSourceStatus } from './verdict';

function buildCampaignBlocks(recall: Recall, locale: Locale): DocumentBlock[] {
  const { t } = locale;
  const labels = [
    recall.doNotDrive && t('recalls.doNotDrive.title'),
    recall.parkOutside && t('recalls.parkOutside.title'),
    t(`recalls.markets.${recall.source}`),
    recall.match !== 'exact' && t(`recalls.matches.${recall.match}`),
    formatRecallScope(recall, locale),
  ];
  const paragraphs = [
    labels.filter(Boolean).join(' · '),
    recall.summary,
    recall.remedy && `${t('recalls.detail.remedy')}: ${recall.remedy}`,
  ];
  return [
    { type: 'heading', text: t(`recalls.categories.${recall.category}`) },
    ...paragraphs.filter(Boolean).map((text) => ({ type: 'paragraph' as const, text })),
  ];
}

export function buildRecallDocument(
  car: MakeModelYear,
  check: RecallCheck,
  locale: Locale,
): ShareableDocument {
  const { t, formatDate } = locale;
  const sourceFacts = check.sources.map((report) => ({
    label: t(`recalls.sources.${report.source}`),
    value: formatSourceStatus(check, report, locale),
  }));
  return {
    title: `${t('recalls.title')}: ${formatMakeModelYear(car)}`,
    subtitle: formatRecallVerdict(check, locale),
    blocks: [
      { type: 'facts', items: sourceFacts },
      ...sortRecallsByUrgency(check.recalls).flatMap((recall) =>
        buildCampaignBlocks(recall, locale),
      ),
      { type: 'notice', text: t('recalls.vinNotice') },
      { type: 'paragraph', text: t('recalls.attribution', { date: formatDate(check.checkedAt) }) },
    ],
  };
}
