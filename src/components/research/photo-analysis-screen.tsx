import { type ReactNode, useState } from 'react';

import { PhotoInput } from '@/components/photo-input/photo-input';
import { VehiclePicker } from '@/components/vehicles/vehicle-picker';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePickedPhotos } from '@/lib/photo-input/use-picked-photos';
import { getSyncedVehicleId } from '@/lib/research/synced-vehicle';
import type { Analysis } from '@/lib/research/use-analysis';
import { useVehicle, useVehicles } from '@/lib/vehicles/use-vehicles';

import { AnalysisScreen } from './analysis-screen';
import { OutlineSection } from './outline-section';
import { PhotoPrivacyNote } from './photo-privacy-note';

interface PhotoAnalysisScreenProps {
  analysis: Analysis<{ vehicleId: string | null }>;
  submitLabel: string;
  initialVehicleId: string | undefined;
  /** Shown while there is no photo. */
  guide: ReactNode;
}

/** The input screen of an analysis that takes photos and, optionally, one of the user's cars. */
export function PhotoAnalysisScreen({
  analysis,
  submitLabel,
  initialVehicleId,
  guide,
}: PhotoAnalysisScreenProps) {
  const { t } = useLocale();
  const [photos, setPhotos] = usePickedPhotos();
  const [selectedId, setSelectedId] = useState<string | null | undefined>(initialVehicleId);
  const unsoldVehicles = useVehicles().filter(({ isSold }) => !isSold);
  const defaultId = unsoldVehicles.length === 1 ? unsoldVehicles[0]?.id : null;
  const vehicle = useVehicle(selectedId === undefined ? defaultId : selectedId);
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={submitLabel}
      canSubmit={photos.length > 0}
      onSubmit={() => analysis.start({ vehicleId: getSyncedVehicleId(vehicle) }, photos)}
    >
      <PhotoInput photos={photos} onChange={setPhotos} placeholder={guide} />
      <PhotoPrivacyNote />
      <VehiclePicker
        vehicleId={vehicle?.id ?? null}
        noneLabel={t('research.otherVehicle')}
        onChange={(selectedVehicle) => setSelectedId(selectedVehicle?.id ?? null)}
      />
      <OutlineSection kind={analysis.kind} />
    </AnalysisScreen>
  );
}
