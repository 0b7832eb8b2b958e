import type { ChecklistSection } from '@/lib/checklists/checklist';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { useLocale } from '@/lib/i18n/use-locale';

const SECTIONS = [
  { name: 'car', itemIds: ['tyres', 'fluids', 'lights', 'load'] },
  { name: 'equipment', itemIds: ['safetyKit', 'spareWheel', 'provisions'] },
  { name: 'papers', itemIds: ['documents', 'insurance', 'tolls'] },
] as const;

/** The ticks belong to the vehicle, so that a repeated check keeps them. */
export function useTripChecklist(vehicleId: string | null) {
  const { t } = useLocale();
  const checklist = useChecklist('holiday', vehicleId);
  const sections: ChecklistSection[] = SECTIONS.map(({ name, itemIds }) => ({
    title: t(`holidayCheck.checklist.sections.${name}`),
    items: itemIds.map((id) => ({ id, label: t(`holidayCheck.checklist.items.${id}`) })),
  }));
  return { sections, checklist };
}
