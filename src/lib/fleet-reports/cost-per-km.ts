import type { VehicleCostRow } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

/** "€0.21 per km"; null without a logged distance or a running cost. */
export function formatCostPerKm(
  { runningCostCents, distanceKm }: Pick<VehicleCostRow, 'runningCostCents' | 'distanceKm'>,
  { t, formatMoney }: Locale,
): string | null {
  return distanceKm > 0 && runningCostCents !== 0
    ? `${formatMoney(runningCostCents / distanceKm)} ${t('diary.history.perKm')}`
    : null;
}
