import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

const claimedPhotos = new WeakSet<LocalFile>();

/** Lets photos outlive their screen. The caller must discard or release them. */
export function claimPhotos(photos: LocalFile[]): void {
  for (const photo of photos) claimedPhotos.add(photo);
}

export function releasePhotos(photos: LocalFile[]): void {
  for (const photo of photos) claimedPhotos.delete(photo);
}

/** The state of a PhotoInput. It discards the unclaimed photos on unmount. */
export function usePickedPhotos() {
  const { camera } = useServices();
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const discardUnclaimedPhotos = useEffectEvent(() => {
    for (const photo of photos) if (!claimedPhotos.has(photo)) camera.discardPhoto(photo.uri);
  });
  useEffect(() => () => discardUnclaimedPhotos(), []);
  return [photos, setPhotos] as const;
}
