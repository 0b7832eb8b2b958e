import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';

import type { TripPurpose } from '@/lib/api/generated';
import { createThemedStyles } from '@/theme/use-theme';

export const PURPOSE_ICONS: Record<TripPurpose, LucideIcon> = {
  business: BriefcaseBusiness,
  commute: ArrowLeftRight,
  private: House,
};

export const usePurposeStyles = createThemedStyles((colors) => ({
  business: { backgroundColor: colors.info.solid },
  commute: { backgroundColor: colors.textMuted },
  private: { backgroundColor: colors.borderStrong },
}));
