import type { LucideIcon } from 'lucide-react-native';
import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TentTree from 'lucide-react-native/icons/tent-tree';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ResearchKind } from '@/lib/api/generated';

export const KIND_ICONS: Record<ResearchKind, LucideIcon> = {
  scan: ScanLine,
  price: BadgeEuro,
  invoice: ReceiptText,
  warning_light: TriangleAlert,
  common_issues: Stethoscope,
  holiday: TentTree,
};
