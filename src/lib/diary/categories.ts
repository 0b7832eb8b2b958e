import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';

import type { DiaryCategory } from '@/lib/api/generated';

/** The series of the cost chart, from the bottom of a bar to its top. */
export const COST_GROUPS = ['fuel', 'workshop', 'other'] as const;
export type CostGroup = (typeof COST_GROUPS)[number];

export const CATEGORY_DETAILS: Record<DiaryCategory, { icon: LucideIcon; group: CostGroup }> = {
  fuel: { icon: Fuel, group: 'fuel' },
  service: { icon: Wrench, group: 'workshop' },
  repair: { icon: Hammer, group: 'workshop' },
  tyres: { icon: LifeBuoy, group: 'workshop' },
  inspection: { icon: BadgeCheck, group: 'workshop' },
  insurance: { icon: Umbrella, group: 'other' },
  tax: { icon: Landmark, group: 'other' },
  other: { icon: ReceiptText, group: 'other' },
};

export const DIARY_CATEGORIES = Object.keys(CATEGORY_DETAILS) as DiaryCategory[];
