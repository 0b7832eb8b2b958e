import type { ChecklistKind } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

import type { ChecklistSection } from './checklist';

// The item ids are stored with the ticks, so renaming one discards its tick and note.
const TEST_DRIVE_SECTIONS = [
  { id: 'papers', itemIds: ['registration', 'vin', 'inspectionReport', 'serviceHistory', 'keys'] },
  { id: 'exterior', itemIds: ['paint', 'rust', 'glass', 'tyres'] },
  { id: 'engine', itemIds: ['leaks', 'fluids', 'coldStart'] },
  { id: 'interior', itemIds: ['warningLights', 'wear', 'damp', 'electrics'] },
  { id: 'drive', itemIds: ['insurance', 'steering', 'brakes', 'gears', 'noise'] },
  { id: 'purchase', itemIds: ['recalls', 'price', 'contract'] },
] as const;

const INSPECTION_SECTIONS = [
  { id: 'identification', itemIds: ['documents', 'plates', 'approvals'] },
  { id: 'lighting', itemIds: ['lights', 'warningLights', 'horn'] },
  { id: 'visibility', itemIds: ['glass', 'wipers', 'mirrors'] },
  { id: 'equipment', itemIds: ['emergencyKit', 'belts'] },
  { id: 'controls', itemIds: ['brakes', 'parkingBrake', 'steering'] },
  { id: 'wheels', itemIds: ['tyres', 'suspension'] },
  { id: 'body', itemIds: ['rust', 'leaks'] },
  { id: 'emissions', itemIds: ['exhaust', 'fluids'] },
] as const;

const HOLIDAY_SECTIONS = [
  { id: 'car', itemIds: ['tyres', 'fluids', 'lights', 'load'] },
  { id: 'equipment', itemIds: ['safetyKit', 'spareWheel', 'provisions'] },
  { id: 'papers', itemIds: ['documents', 'insurance', 'tolls'] },
] as const;

export function buildChecklistSections(kind: ChecklistKind, { t }: Locale): ChecklistSection[] {
  if (kind === 'holiday') {
    return HOLIDAY_SECTIONS.map((section) => ({
      title: t(`holidayCheck.checklist.sections.${section.id}`),
      items: section.itemIds.map((id) => ({ id, label: t(`holidayCheck.checklist.items.${id}`) })),
    }));
  }
  const sections = kind === 'test_drive' ? TEST_DRIVE_SECTIONS : INSPECTION_SECTIONS;
  return sections.map((section) => ({
    title: t(`tools.checklists.sections.${section.id}`),
    items: section.itemIds.map((id) => ({
      id,
      label: t(`tools.checklists.items.${id}.label`),
      description: t(`tools.checklists.items.${id}.hint`),
    })),
  }));
}
