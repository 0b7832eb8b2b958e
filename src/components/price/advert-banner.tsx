import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AdvertDrawing } from './advert-drawing';

export function AdvertBanner({ title, description }: { title: string; description: string }) {
  return (
    <Row gap="lg" style={styles.banner}>
      <Column gap="xs" grow>
        <Text variant="bodyStrong" tone="onArtwork">
          {title}
        </Text>
        <Text variant="small" tone="onArtwork">
          {description}
        </Text>
      </Column>
      <AdvertDrawing />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radius.base, backgroundColor: artworkColors.brand },
});
