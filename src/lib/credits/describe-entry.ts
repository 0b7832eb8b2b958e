import type { CreditEntry } from '@/lib/api/generated';
import type { Translate } from '@/lib/i18n/locale';

export function describeEntry(
  { reason, delta, researchKind }: Pick<CreditEntry, 'reason' | 'delta' | 'researchKind'>,
  t: Translate,
): string {
  if (reason === 'refund' && delta < 0) return t('credits.storeRefund');
  if (!researchKind) return t(`credits.reasons.${reason}`);
  const analysis = t(`research.kinds.${researchKind}`);
  return reason === 'refund' ? t('credits.analysisRefund', { analysis }) : analysis;
}
