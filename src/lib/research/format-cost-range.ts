import type { CostRange } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

export function formatCostRange({ minCents, maxCents }: CostRange, locale: Locale): string {
  if (minCents === maxCents) return locale.formatRoundedMoney(maxCents);
  return locale.t('research.costRange', {
    min: locale.formatNumber(minCents / 100),
    max: locale.formatNumber(maxCents / 100),
  });
}
