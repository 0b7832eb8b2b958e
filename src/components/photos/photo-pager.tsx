import { useState } from 'react';
import { FlatList, type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { Photo } from '@/lib/photos/use-photos';

import { PhotoImage } from './photo-image';
import { ZoomableView } from './zoomable-view';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.pager}>
      {layout && (
        <FlatList
          // A rotation mounts the list again, at the current photo.
          key={layout.width}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: layout.width,
            offset: layout.width * itemIndex,
          })}
          onScroll={(event) =>
            onIndexChange(Math.round(event.nativeEvent.contentOffset.x / layout.width))
          }
          renderItem={({ item }) => (
            <ZoomableView
              width={layout.width}
              height={layout.height}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            >
              <PhotoImage photo={item} contentFit="contain" />
            </ZoomableView>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
