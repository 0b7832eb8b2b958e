import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';

import type { DiaryCategory } from '@/lib/api/generated';

export const CATEGORY_ICONS: Record<DiaryCategory, LucideIcon> = {
  fuel: Fuel,
  service: Wrench,
  repair: Hammer,
  tyres: LifeBuoy,
  inspection: BadgeCheck,
  insurance: Umbrella,
  tax: Landmark,
  purchase: KeyRound,
  other: ReceiptText,
};
