import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { useLocale } from '@/lib/i18n/use-locale';
import type { Guidance } from '@/lib/parking/guidance';
import { useHeading } from '@/lib/parking/use-heading';
import { fontFamilies } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

const DIALS = {
  full: { tickCount: 72, majorTickInterval: 6, tickWidth: 1.2, tickLength: 7, labelSize: 20 },
  compact: { tickCount: 24, majorTickInterval: 6, tickWidth: 4, tickLength: 9, labelSize: 36 },
};
const LABELS = [
  { point: 'n', x: 0, y: -1 },
  { point: 'e', x: 1, y: 0 },
  { point: 's', x: 0, y: 1 },
  { point: 'w', x: -1, y: 0 },
] as const;
const DIAL_RADIUS = 140;
const LABEL_RADIUS = 105;
const DISC_RADIUS = 84;
const ARROW_PATH = 'M0 -56 L38 42 L0 22 L-38 42 Z';

interface CompassProps {
  guidance: Guidance | null;
  size: number;
  /** Fewer, larger marks for a small size. */
  compact?: boolean;
}

/** The dial turns with the device's compass; without one, north stays at the top. */
export function Compass({ guidance, size, compact }: CompassProps) {
  const { t } = useLocale();
  const colors = useColors();
  const heading = useHeading();
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const dial = compact ? DIALS.compact : DIALS.full;

  return (
    <Animated.View accessible role="img" aria-label={t('parking.compass.label')} style={rotation}>
      <Svg width={size} height={size} viewBox="-140 -140 280 280">
        {Array.from({ length: dial.tickCount }, (_, index) => {
          const isMajor = index % dial.majorTickInterval === 0;
          return (
            <Line
              key={index}
              y1={DIAL_RADIUS}
              y2={DIAL_RADIUS - dial.tickLength * (isMajor ? 1.9 : 1)}
              stroke={isMajor ? colors.textMuted : colors.borderStrong}
              strokeWidth={dial.tickWidth * (isMajor ? 1.5 : 1)}
              transform={`rotate(${(index * 360) / dial.tickCount})`}
            />
          );
        })}
        {LABELS.map(({ point, x, y }) => (
          <SvgText
            key={point}
            x={x * LABEL_RADIUS}
            y={y * LABEL_RADIUS + dial.labelSize * 0.35}
            textAnchor="middle"
            fontFamily={fontFamilies.condensed}
            fontSize={dial.labelSize}
            fill={colors.textMuted}
          >
            {t(`parking.compass.${point}`)}
          </SvgText>
        ))}
        <Circle r={DISC_RADIUS} fill={guidance ? colors.info.fill : colors.fill} />
        {guidance?.hasArrived && (
          <Circle
            r={28}
            fill={colors.info.solid}
            stroke={colors.info.solid}
            strokeOpacity={0.25}
            strokeWidth={48}
          />
        )}
        {guidance && !guidance.hasArrived && (
          <Path
            d={ARROW_PATH}
            fill={colors.info.solid}
            stroke={colors.info.solid}
            strokeWidth={8}
            strokeLinejoin="round"
            transform={`rotate(${guidance.bearingDegrees})`}
          />
        )}
      </Svg>
    </Animated.View>
  );
}
