import { buildChecklistSections } from '@/lib/checklists/sections';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { useLocale } from '@/lib/i18n/use-locale';

/** The ticks belong to the vehicle, so that a repeated check keeps them. */
export function useTripChecklist(vehicleId: string | null) {
  const checklist = useChecklist('holiday', vehicleId);
  const sections = buildChecklistSections('holiday', useLocale());
  return { sections, checklist };
}
