import { mixColors } from '@/theme/mix-colors';
import { useColors } from '@/theme/use-theme';

/** The colors of a chart's series, in the order of its legend. */
export function useSeriesColors(): string[] {
  const { info, neutral, page, text, textMuted } = useColors();
  return [info.solid, text, mixColors(info.solid, page, 0.55), neutral.solid, textMuted];
}
