import { Text as SvgText } from 'react-native-svg';

import { typography } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

/** A centered caption inside an Svg. */
export function DrawingLabel({ x, y, text }: { x: number; y: number; text: string }) {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.caption;
  return (
    <SvgText
      x={x}
      y={y}
      fill={colors.textMuted}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}
