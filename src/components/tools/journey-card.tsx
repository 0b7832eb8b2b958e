import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { CountryCode } from '@/lib/tools/travel/countries';
import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { CountrySticker } from './travel/country-sticker';

const LANDSCAPE_HEIGHT = 88;
const ALPINE_COUNTRIES: CountryCode[] = ['at', 'ch', 'si'];

// The paths are 600 wide, and a narrower card crops both sides.
const MOUNTAINS = {
  color: artworkColors.blueBackdrop,
  farPath:
    'M0 74V44L52 14L96 42L158 4L204 38L238 20L284 48L348 8L388 34L428 0L490 42L540 16L600 46V74Z',
  snowPath:
    'M52 14L71 26L60 25L53 31L45 24L31 26ZM158 4L180 20L167 18L159 26L149 18L132 20ZM348 8L368 21L357 20L349 27L340 19L327 21ZM428 0L453 17L439 16L430 24L421 15L408 17ZM540 16L560 26L548 25L541 31L533 25L521 26Z',
  nearPath: 'M0 74V58L70 42L128 58L190 44L262 62L330 46L400 60L470 44L540 60L600 50V74Z',
};
const HILLS = {
  color: artworkColors.greenBackdrop,
  farPath: 'M0 74V40Q60 12 120 30T240 24T380 20T500 18T600 34V74Z',
  snowPath: null,
  nearPath: 'M0 74V56Q80 62 150 46T300 56T450 46T600 54V74Z',
};

interface JourneyCardProps {
  country?: CountryCode;
  caption: string;
  items: { title: string; description?: string }[];
}

/** A result's headline above a car on the road. */
export function JourneyCard({ country, caption, items }: JourneyCardProps) {
  const { white, ink, silverPaint } = artworkColors;
  const landscape = country && ALPINE_COUNTRIES.includes(country) ? MOUNTAINS : HILLS;
  return (
    <View style={styles.card}>
      <Backdrop color={landscape.color} horizon={0.99} />
      <Row align="flex-start" style={styles.content}>
        <Column gap="xs" grow>
          <Text variant="captionMedium" tone="onArtwork">
            {caption}
          </Text>
          {items.map(({ title, description }, index) => (
            <Column key={index} accessible>
              <Text variant="figure" tone="onArtwork">
                {title}
              </Text>
              {!!description && (
                <Text variant="small" tone="onArtwork">
                  {description}
                </Text>
              )}
            </Column>
          ))}
        </Column>
        {country && <CountrySticker country={country} />}
      </Row>
      <View aria-hidden>
        <Svg
          width="100%"
          height={LANDSCAPE_HEIGHT}
          viewBox={`0 0 600 ${LANDSCAPE_HEIGHT}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <Path d={landscape.farPath} fill={mixColors(landscape.color, white, 0.55)} />
          {landscape.snowPath !== null && (
            <Path d={landscape.snowPath} fill={white} opacity={0.9} />
          )}
          <Path d={landscape.nearPath} fill={landscape.color} />
          <Rect y={72} width={600} height={16} fill={ink} opacity={0.8} />
          <Line
            x2={600}
            y1={83}
            y2={83}
            stroke={white}
            strokeOpacity={0.6}
            strokeDasharray="14 12"
          />
        </Svg>
      </View>
      <VehicleDrawing name="estate" paintColor={silverPaint} style={styles.vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.base, overflow: 'hidden' },
  content: { padding: spacing.lg, paddingBottom: spacing.xs },
  vehicle: { position: 'absolute', right: spacing.md, bottom: 0, width: 156 },
});
