import { PhotoTile } from '@/components/photos/photo-tile';
import { TileGrid } from '@/components/ui/tile-grid';
import type { Photo } from '@/lib/photos/use-photos';

export function DamagePhotos({ photos }: { photos: Photo[] }) {
  if (photos.length === 0) return null;
  return (
    <TileGrid tabletColumnCount={2}>
      {photos.map((photo) => (
        <PhotoTile key={photo.id} photo={photo} />
      ))}
    </TileGrid>
  );
}
