import { useLocalSearchParams } from 'expo-router';

import { AnalysisScreen } from '@/components/research/analysis-screen';
import { OutlineSection } from '@/components/research/outline-section';
import { PhotoPrivacyNote } from '@/components/research/photo-privacy-note';
import { ScanLimitNotice } from '@/components/vehicle-scan/scan-limit-notice';
import { ScanPhotoInput } from '@/components/vehicle-scan/scan-photo-input';
import { scanVehicle } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useAddsToFleet } from '@/lib/fleet/garage-scope';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePickedPhotos } from '@/lib/photo-input/use-picked-photos';
import { openResult } from '@/lib/research/navigation';
import { useAnalysis } from '@/lib/research/use-analysis';
import { openScannedVehicleForm, retainDocumentPhoto } from '@/lib/vehicle-scan/document-photo';
import { useIsVehicleLimitReached } from '@/lib/vehicles/vehicle-limit';

export default function VehicleScanScreen() {
  const { t } = useLocale();
  const addsVehicle = useLocalSearchParams<{ purpose?: string }>().purpose === 'add-vehicle';
  const addsToFleet = useAddsToFleet();
  const isLimitReached = useIsVehicleLimitReached() && !addsToFleet;
  const [photos, setPhotos] = usePickedPhotos();
  const analysis = useAnalysis<{ addsVehicle: boolean }>({
    kind: 'scan',
    send: (body) => scanVehicle({ body, ...multipartOptions }),
    retainPhoto: retainDocumentPhoto,
    onSuccess: (research) => {
      openResult(research);
      if (addsVehicle && research.kind === 'scan' && research.result) {
        openScannedVehicleForm(research.id, research.result);
      }
    },
  });
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('vehicleScan.submit')}
      canSubmit={photos.length > 0 && !(addsVehicle && isLimitReached)}
      onSubmit={() => analysis.start({ addsVehicle }, photos)}
    >
      {isLimitReached && <ScanLimitNotice />}
      <ScanPhotoInput photos={photos} onChange={setPhotos} />
      <PhotoPrivacyNote text={t('vehicleScan.privacy')} />
      <OutlineSection kind="scan" />
    </AnalysisScreen>
  );
}
