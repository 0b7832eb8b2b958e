import type { CostGroup } from '@/lib/diary/categories';
import { mixColors } from '@/theme/mix-colors';
import { useColors } from '@/theme/use-theme';

export function useGroupColors(): Record<CostGroup, string> {
  const colors = useColors();
  const fuel = mixColors(colors.border, colors.borderStrong, 0.4);
  return { fuel, workshop: colors.info.solid, other: colors.textMuted };
}
