import { AiNotice } from '@/components/research/ai-notice';
import { VehicleResultScreen } from '@/components/research/vehicle-result-screen';
import type { ResearchRecord, WarningLightResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { useVehicles } from '@/lib/vehicles/use-vehicles';
import { openMaintenanceForm } from '@/lib/warning-light/navigation';
import { buildWarningLightDocument, getMostUrgentLight } from '@/lib/warning-light/presentation';

import { LightDetails } from './light-details';

interface WarningLightResultScreenProps {
  research: ResearchRecord;
  result: WarningLightResult;
}

export function WarningLightResultScreen({ research, result }: WarningLightResultScreenProps) {
  const locale = useLocale();
  const vehicles = useVehicles().filter(canEditVehicle);
  return (
    <VehicleResultScreen
      research={research}
      buildDocument={() => buildWarningLightDocument(result, locale)}
      vehicles={vehicles}
      actionLabel={locale.t('warningLight.addMaintenance')}
      onAction={(vehicleId) => openMaintenanceForm(vehicleId, getMostUrgentLight(result))}
    >
      {result.lights.map((light, index) => (
        <LightDetails key={index} light={light} />
      ))}
      <AiNotice message={locale.t('warningLight.disclaimer')} />
    </VehicleResultScreen>
  );
}
