import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceButtons } from '@/components/photo-input/photo-source-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { VehicleTabProps } from '@/components/vehicles/vehicle-screen';
import { VehicleTabScreen } from '@/components/vehicles/vehicle-tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { MAX_PHOTOS_PER_VEHICLE } from '@/lib/photos/local-photos';
import { useAddVehiclePhotos } from '@/lib/photos/use-add-vehicle-photos';
import { usePhotos } from '@/lib/photos/use-photos';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

import { PhotoDrawing } from './photo-drawing';
import { PhotoTile } from './photo-tile';

const MAX_SELECTION_COUNT = 10;
const CELL_PADDING = spacing.md / 2;

export function PhotosTab({ vehicle, tabStrip }: VehicleTabProps) {
  const { t } = useLocale();
  const photos = usePhotos(vehicle.id);
  const addPhotos = useAddVehiclePhotos(vehicle.id);
  const columnCount = useIsTablet() ? 4 : 2;
  const { paddingHorizontal } = useContentStyle('wide');
  const maxCount = Math.min(MAX_SELECTION_COUNT, MAX_PHOTOS_PER_VEHICLE - photos.length);
  const footer =
    maxCount > 0 ? (
      <PhotoSourceButtons maxCount={maxCount} onPick={addPhotos} />
    ) : (
      <Notice message={t('errors.photo_limit_reached')} />
    );

  return (
    <VehicleTabScreen
      vehicle={vehicle}
      tabStrip={tabStrip}
      scrollable={photos.length === 0}
      footer={canEditVehicle(vehicle) && footer}
    >
      {photos.length === 0 ? (
        <EmptyState
          drawing={<PhotoDrawing vehicle={vehicle} />}
          title={t('photos.empty.title')}
          description={t('photos.empty.description')}
        />
      ) : (
        <FlashList
          data={photos}
          numColumns={columnCount}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <PhotoTile photo={item} isCover={item.id === vehicle.coverPhotoId} />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: paddingHorizontal - CELL_PADDING,
            paddingVertical: spacing.lg - CELL_PADDING,
          }}
        />
      )}
    </VehicleTabScreen>
  );
}

const styles = StyleSheet.create({ cell: { padding: CELL_PADDING } });
