import { useState } from 'react';

import { ChecklistScreen } from '@/components/checklists/checklist-screen';
import { InspectionCard } from '@/components/checklists/inspection-card';
import { Text } from '@/components/ui/text';
import { VehiclePicker } from '@/components/vehicles/vehicle-picker';
import { buildChecklistSections } from '@/lib/checklists/sections';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { useLocale } from '@/lib/i18n/use-locale';
import { getModelName } from '@/lib/vehicles/names';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

export default function InspectionPreparationScreen() {
  const locale = useLocale();
  const { t } = locale;
  const vehicles = useVehicles().filter(({ isSold }) => !isSold);
  // The checklist without a vehicle opens first if it has entries.
  const hasGeneralEntries = Object.keys(useChecklist('inspection').entries).length > 0;
  const [vehicleId, setVehicleId] = useState(hasGeneralEntries ? undefined : vehicles[0]?.id);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const checklist = useChecklist('inspection', vehicle?.id);

  return (
    <ChecklistScreen
      title={t('tools.checklists.inspectionTitle')}
      subject={vehicle && getModelName(vehicle)}
      sections={buildChecklistSections('inspection', locale)}
      checklist={checklist}
    >
      <InspectionCard vehicle={vehicle} />
      <VehiclePicker
        vehicleId={vehicle?.id ?? null}
        noneLabel={t('tools.checklists.otherCar')}
        onChange={(selectedVehicle) => setVehicleId(selectedVehicle?.id)}
      />
      <Text variant="caption" tone="muted">
        {t('tools.checklists.inspectionBasis')}
      </Text>
    </ChecklistScreen>
  );
}
