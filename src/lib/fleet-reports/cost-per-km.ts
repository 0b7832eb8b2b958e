import type { VehicleCostRow } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

/** "€0.21 per km"; null if no distance has been logged. */
export function formatCostPerKm(
  { costCents, distanceKm }: Pick<VehicleCostRow, 'costCents' | 'distanceKm'>,
  { t, formatMoney }: Locale,
): string | null {
  return distanceKm > 0
    ? `${formatMoney(costCents / distanceKm)} ${t('diary.history.perKm')}`
    : null;
}
