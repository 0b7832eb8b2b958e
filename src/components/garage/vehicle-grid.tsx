import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { useTabBarInset } from '@/components/ui/tab-bar';
import { TileGrid } from '@/components/ui/tile-grid';
import { useContentStyle } from '@/components/ui/use-content-style';
import { requestSync } from '@/lib/sync/sync-store';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

import { DueItemSection } from './due-item-section';
import { VehicleTile } from './vehicle-tile';

const DRAW_DISTANCE = 250;
const CELL_PADDING = spacing.md / 2;

/** A single row of wide tiles fills the width that one or two narrow tiles would leave empty. */
function getGridLayout(windowWidth: number, vehicleCount: number) {
  const isTablet = windowWidth >= sizes.tabletBreakpoint;
  const wideColumnCount = isTablet ? 2 : 1;
  if (vehicleCount <= wideColumnCount) {
    return { columnCount: wideColumnCount, layout: 'wideTile' } as const;
  }
  const tabletColumnCount = windowWidth >= sizes.wideTabletBreakpoint ? 4 : 3;
  return { columnCount: isTablet ? tabletColumnCount : 2, layout: 'tile' } as const;
}

/** Sold vehicles come last. children scroll above the tiles; due dates follow a single row. */
export function VehicleGrid({ vehicles, children }: { vehicles: Vehicle[]; children?: ReactNode }) {
  const { columnCount, layout } = getGridLayout(useWindowDimensions().width, vehicles.length);
  const { paddingHorizontal } = useContentStyle('wide');
  const paddingBottom = useTabBarInset();
  // The first paint has only the visible tiles.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const dueItemSections = vehicles.length <= columnCount && (
    <View style={styles.inset}>
      <TileGrid phoneColumnCount={1} tabletColumnCount={2} rowGap="lg">
        {vehicles.map(
          (vehicle) =>
            !vehicle.isSold && (
              <DueItemSection key={vehicle.id} title={getVehicleName(vehicle)} vehicle={vehicle} />
            ),
        )}
      </TileGrid>
    </View>
  );
  return (
    <FlashList
      data={[...vehicles].sort((first, second) => Number(first.isSold) - Number(second.isSold))}
      numColumns={columnCount}
      drawDistance={drawDistance}
      keyExtractor={(vehicle) => vehicle.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <VehicleTile vehicle={item} layout={layout} />
        </View>
      )}
      ListHeaderComponent={
        children ? (
          <Column gap="lg" style={styles.inset}>
            {children}
          </Column>
        ) : null
      }
      ListFooterComponent={dueItemSections || null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={false}
      onRefresh={requestSync}
      contentContainerStyle={{
        paddingHorizontal: paddingHorizontal - CELL_PADDING,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.xl },
});
