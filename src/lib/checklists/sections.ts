import Armchair from 'lucide-react-native/icons/armchair';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CarFront from 'lucide-react-native/icons/car-front';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Route from 'lucide-react-native/icons/route';
import Signature from 'lucide-react-native/icons/signature';
import Wind from 'lucide-react-native/icons/wind';

import type { ChecklistKind } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

import type { ChecklistSection } from './checklist';

// The item ids are stored with the ticks, so renaming one discards its tick and note.
const TEST_DRIVE_SECTIONS = [
  {
    id: 'papers',
    icon: FileText,
    itemIds: ['registration', 'vin', 'inspectionReport', 'serviceHistory', 'keys'],
  },
  { id: 'exterior', icon: CarFront, itemIds: ['paint', 'rust', 'glass', 'tyres'] },
  { id: 'engine', icon: Cog, itemIds: ['leaks', 'fluids', 'coldStart'] },
  { id: 'interior', icon: Armchair, itemIds: ['warningLights', 'wear', 'damp', 'electrics'] },
  { id: 'drive', icon: Route, itemIds: ['insurance', 'steering', 'brakes', 'gears', 'noise'] },
  { id: 'purchase', icon: Signature, itemIds: ['recalls', 'price', 'contract'] },
] as const;

const INSPECTION_SECTIONS = [
  { id: 'identification', icon: FileText, itemIds: ['documents', 'plates', 'approvals'] },
  { id: 'lighting', icon: Lightbulb, itemIds: ['lights', 'warningLights', 'horn'] },
  { id: 'visibility', icon: Eye, itemIds: ['glass', 'wipers', 'mirrors'] },
  { id: 'equipment', icon: BriefcaseMedical, itemIds: ['emergencyKit', 'belts'] },
  { id: 'controls', icon: Disc3, itemIds: ['brakes', 'parkingBrake', 'steering'] },
  { id: 'wheels', icon: LifeBuoy, itemIds: ['tyres', 'suspension'] },
  { id: 'body', icon: CarFront, itemIds: ['rust', 'leaks'] },
  { id: 'emissions', icon: Wind, itemIds: ['exhaust', 'fluids'] },
] as const;

const HOLIDAY_SECTIONS = [
  { id: 'car', icon: CarFront, itemIds: ['tyres', 'fluids', 'lights', 'load'] },
  { id: 'equipment', icon: BriefcaseMedical, itemIds: ['safetyKit', 'spareWheel', 'provisions'] },
  { id: 'papers', icon: FileText, itemIds: ['documents', 'insurance', 'tolls'] },
] as const;

export function buildChecklistSections(kind: ChecklistKind, { t }: Locale): ChecklistSection[] {
  if (kind === 'holiday') {
    return HOLIDAY_SECTIONS.map((section) => ({
      title: t(`holidayCheck.checklist.sections.${section.id}`),
      icon: section.icon,
      items: section.itemIds.map((id) => ({ id, label: t(`holidayCheck.checklist.items.${id}`) })),
    }));
  }
  const sections = kind === 'test_drive' ? TEST_DRIVE_SECTIONS : INSPECTION_SECTIONS;
  return sections.map((section) => ({
    title: t(`tools.checklists.sections.${section.id}`),
    icon: section.icon,
    items: section.itemIds.map((id) => ({
      id,
      label: t(`tools.checklists.items.${id}.label`),
      description: t(`tools.checklists.items.${id}.hint`),
    })),
  }));
}
