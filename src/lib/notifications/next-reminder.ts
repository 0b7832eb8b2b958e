import type { NotificationSettings } from '@/lib/api/generated';
import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

// The server sends the reminders; its lead times are in radstand/reminders/jobs.py.
const LEAD_TIMES_DAYS = [14, 1];
const REMINDER_KINDS = ['inspection', 'insurance'] as const;

type DueDates = Pick<Vehicle, 'id' | 'isSold' | 'inspectionDue' | 'insuranceDue'>;

interface Reminder {
  vehicleId: string;
  kind: (typeof REMINDER_KINDS)[number];
  date: CalendarDate;
}

function listReminders(vehicle: DueDates): Reminder[] {
  return REMINDER_KINDS.flatMap((kind) => {
    const dueDate = vehicle[`${kind}Due`];
    if (!dueDate || vehicle.isSold) return [];
    return LEAD_TIMES_DAYS.map((dayCount) => ({
      vehicleId: vehicle.id,
      kind,
      date: addCalendarDays(dueDate, -dayCount),
    }));
  });
}

export function findNextReminder(
  vehicles: DueDates[],
  settings: NotificationSettings,
  today: CalendarDate,
): Reminder | undefined {
  return vehicles
    .flatMap(listReminders)
    .filter((reminder) => settings[reminder.kind] && reminder.date >= today)
    .sort((first, second) => first.date.localeCompare(second.date))[0];
}
