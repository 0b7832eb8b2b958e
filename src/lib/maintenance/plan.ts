import type { MaintenanceItem, WorkshopVisit } from '@/lib/database/schema/maintenance';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';

import { sortByUrgency } from './due-status';
import { proposeWorkshopVisit } from './visit-proposal';

export interface BookedVisit {
  visit: WorkshopVisit;
  items: MaintenanceItem[];
}

export interface MaintenancePlan {
  /** The vehicle's mileage, dated today. */
  current: MileageReading;
  /** The booked, proposed and later items, the most urgent first. */
  unfinishedItems: MaintenanceItem[];
  bookedVisits: BookedVisit[];
  proposedItems: MaintenanceItem[];
  laterItems: MaintenanceItem[];
  /** Newest first. */
  doneItems: MaintenanceItem[];
}

/** An item whose visit was cancelled or finished on another device counts as open. */
export function buildMaintenancePlan(
  items: MaintenanceItem[],
  visits: WorkshopVisit[],
  current: MileageReading,
): MaintenancePlan {
  const unfinishedItems = sortByUrgency(
    items.filter((item) => item.status !== 'done'),
    current,
  );
  const bookedVisits = visits
    .filter((visit) => visit.status === 'booked')
    .map((visit) => ({ visit, items: unfinishedItems.filter((item) => item.visitId === visit.id) }))
    .filter((booking) => booking.items.length > 0);
  const bookedItems = bookedVisits.flatMap((booking) => booking.items);
  const openItems = unfinishedItems.filter((item) => !bookedItems.includes(item));
  const { items: proposedItems, laterItems } = proposeWorkshopVisit(openItems, current);
  const doneItems = items
    .filter((item) => item.status === 'done')
    .sort((first, second) => (second.completedDate ?? '').localeCompare(first.completedDate ?? ''));
  return { current, unfinishedItems, bookedVisits, proposedItems, laterItems, doneItems };
}

/** A booked visit or a single item; with neither id, the proposed visit. */
export interface WorkSelection {
  visitId?: string;
  itemId?: string;
}

/** Returns the selected items, and the day on which they were presumably done. */
export function findWorkToFinish(plan: MaintenancePlan, { visitId, itemId }: WorkSelection) {
  const today = plan.current.date;
  const booked = plan.bookedVisits.find(({ visit }) => visit.id === visitId);
  if (booked) {
    const { plannedDate } = booked.visit;
    return { booked, items: booked.items, date: plannedDate < today ? plannedDate : today };
  }
  if (!visitId && !itemId) return { items: plan.proposedItems, date: today };
  return { items: plan.unfinishedItems.filter((item) => item.id === itemId), date: today };
}
