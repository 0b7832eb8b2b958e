import { AiNotice } from '@/components/research/ai-notice';
import { ModelChecks } from '@/components/research/model-checks';
import { ResultScreen } from '@/components/research/result-screen';
import { VehicleBanner } from '@/components/research/vehicle-banner';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import type { ResearchRecord, ScanResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openScannedVehicleForm, useDocumentPhotoCleanup } from '@/lib/vehicle-scan/document-photo';
import {
  buildScanDocument,
  formatScannedName,
  groupScanFacts,
} from '@/lib/vehicle-scan/presentation';
import { useIsWideTablet } from '@/theme/use-theme';

import { DocumentFacts } from './document-facts';
import { ScanFacts } from './scan-facts';

interface ScanResultScreenProps {
  research: ResearchRecord;
  result: ScanResult;
}

export function ScanResultScreen({ research, result }: ScanResultScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const isWideTablet = useIsWideTablet();
  const { vehicle, source, typeCodeStatus } = result;
  const { vehicleFacts, documentFacts } = groupScanFacts(result, locale);
  useDocumentPhotoCleanup(research.id);
  const overview = (
    <>
      <VehicleBanner
        vehicle={vehicle}
        title={formatScannedName(vehicle)}
        subtitle={t(`vehicleScan.sources.${source}`)}
      />
      <ScanFacts facts={vehicleFacts} />
    </>
  );
  const details = (
    <>
      <DocumentFacts facts={documentFacts} />
      {typeCodeStatus !== null && (
        <Notice
          status={typeCodeStatus === 'confirmed' ? 'success' : 'warning'}
          message={t(`vehicleScan.typeCodes.${typeCodeStatus}`)}
        />
      )}
      <Section title={t('vehicleScan.moreChecks')} gap="none">
        <ModelChecks car={vehicle} />
      </Section>
    </>
  );
  return (
    <ResultScreen
      research={research}
      buildDocument={() => buildScanDocument(result, locale)}
      primaryAction={{
        label: t('vehicleScan.addToGarage'),
        onPress: () => openScannedVehicleForm(research.id, result),
      }}
    >
      <SplitLayout stacked={!isWideTablet} primary={overview} secondary={details} />
      <AiNotice message={t('vehicleScan.disclaimer')} />
    </ResultScreen>
  );
}
