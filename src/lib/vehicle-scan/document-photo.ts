/** Keeps the photo of a registration document for as long as its fresh result is open. */
import { useEffect } from 'react';

import type { ResearchRecord, ScanResult } from '@/lib/api/generated';
import { openVehicleForm } from '@/lib/vehicles/vehicle-draft';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

const photoByResearchId = new Map<string, LocalFile>();

export function retainDocumentPhoto(
  { id, kind, result }: ResearchRecord,
  photos: LocalFile[],
): LocalFile | undefined {
  if (kind !== 'scan' || !result || result.documentPhotoIndex === null) return undefined;
  const photo = photos[result.documentPhotoIndex];
  if (photo) photoByResearchId.set(id, photo);
  return photo;
}

export function openScannedVehicleForm(researchId: string, result: ScanResult): void {
  openVehicleForm({
    values: result.vehicle,
    doubtfulFields: result.doubtfulFields,
    registrationPhoto: photoByResearchId.get(researchId),
  });
}

export function useDocumentPhotoCleanup(researchId: string): void {
  const { camera } = useServices();
  useEffect(
    () => () => {
      const photo = photoByResearchId.get(researchId);
      photoByResearchId.delete(researchId);
      if (photo) camera.discardPhoto(photo.uri);
    },
    [camera, researchId],
  );
}
