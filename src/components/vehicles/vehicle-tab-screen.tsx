import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenContentProps } from '@/components/ui/screen-layout';
import { useContentStyle } from '@/components/ui/use-content-style';
import { spacing } from '@/theme/spacing';

import { VehicleScreen, type VehicleTabProps } from './vehicle-screen';

type VehicleTabScreenProps = VehicleTabProps & Omit<ScreenContentProps, 'onRefresh'>;

/** The frame of a tab whose content lies below a fixed tab strip. */
export function VehicleTabScreen({
  vehicle,
  tabStrip,
  footer,
  width = 'wide',
  scrollable = true,
  children,
}: VehicleTabScreenProps) {
  const stripStyle = useContentStyle('wide');
  const contentStyle = useContentStyle(width);
  const insets = useSafeAreaInsets();
  const paddingBottom = (footer ? 0 : insets.bottom) + spacing.lg;
  return (
    <VehicleScreen vehicle={vehicle} footer={footer} scrollable={false}>
      <View style={stripStyle}>{tabStrip}</View>
      {scrollable ? (
        <ScrollView contentContainerStyle={[styles.content, contentStyle, { paddingBottom }]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </VehicleScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
});
