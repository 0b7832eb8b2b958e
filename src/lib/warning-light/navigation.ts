import { router } from 'expo-router';

import type { WarningLight, WarningUrgency } from '@/lib/api/generated';
import { addCalendarDays, getToday } from '@/lib/dates/calendar-date';

const DAYS_UNTIL_DUE: Record<WarningUrgency, number> = {
  stop_now: 0,
  workshop_soon: 7,
  information: 30,
};

export function openMaintenanceForm(vehicleId: string, light: WarningLight): void {
  const dueDate = addCalendarDays(getToday(), DAYS_UNTIL_DUE[light.urgency]);
  router.navigate({
    pathname: '/maintenance/new',
    params: { vehicleId, title: light.name, dueDate },
  });
}
