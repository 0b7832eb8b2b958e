import type { MonthRange } from '@/lib/dates/calendar-month';
import { usePersonNames } from '@/lib/fleet/people';
import { groupByDriver } from '@/lib/trips/totals';
import { useDriverTotals } from '@/lib/trips/use-trips';

import { TotalGroups } from './total-groups';

export function DriverTotals({ range, vehicleId }: { range: MonthRange; vehicleId?: string }) {
  const getName = usePersonNames();
  const totals = useDriverTotals(range, { vehicleId });
  return <TotalGroups groups={groupByDriver(totals, getName)} />;
}
