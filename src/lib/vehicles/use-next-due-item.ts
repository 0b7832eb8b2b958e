import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';

import { buildProfileDueItems, type DueItem, findNextDueItem } from './due-dates';
import type { Vehicle } from './use-vehicles';

export function useNextDueItem(vehicle: Vehicle): DueItem | undefined {
  const locale = useLocale();
  const today = useToday();
  return findNextDueItem(buildProfileDueItems(vehicle, today, locale));
}
