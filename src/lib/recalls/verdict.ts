import type { RecallCheck, RecallSourceReport, RecallSourceStatus } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

type RecallVerdict = 'found' | 'clear' | 'incomplete' | 'make_not_listed' | 'model_not_listed';

export function getKbaStatus(sources: RecallSourceReport[]): RecallSourceStatus | undefined {
  return sources.find(({ source }) => source === 'de')?.status;
}

/** "clear" requires that both sources responded and that the KBA lists the model. */
export function getRecallVerdict({ recalls, sources }: RecallCheck): RecallVerdict {
  if (recalls.length > 0) return 'found';
  const kbaStatus = getKbaStatus(sources);
  if (kbaStatus === 'make_not_listed' || kbaStatus === 'model_not_listed') return kbaStatus;
  return sources.some(({ status }) => status === 'unavailable') ? 'incomplete' : 'clear';
}

export function formatRecallVerdict(check: RecallCheck, { t }: Locale): string {
  return t(`recalls.verdict.${getRecallVerdict(check)}`, { count: check.recalls.length });
}

export function formatSourceStatus(
  check: RecallCheck,
  { source, status }: RecallSourceReport,
  { t }: Locale,
): string {
  if (source === 'us' && status === 'make_not_listed' && check.recognizedMake) {
    return t('recalls.status.notSoldInUs');
  }
  if (status !== 'ok') return t(`recalls.status.${status}`);
  const count = check.recalls.filter((recall) => recall.source === source).length;
  return count === 0 ? t('recalls.status.noCampaigns') : t('recalls.status.campaigns', { count });
}
