import { useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { usePhotos } from '@/lib/photos/use-photos';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function PhotoScreen() {
  const { vehicleId, photoId } = useLocalSearchParams<{ vehicleId: string; photoId: string }>();
  const vehicle = useVehicle(vehicleId);
  const photos = usePhotos(vehicleId);
  const index = photos.findIndex(({ id }) => id === photoId);
  if (!vehicle || index === -1) return <MissingVehicleScreen />;
  return <PhotoViewer vehicle={vehicle} photos={photos} initialIndex={index} />;
}
