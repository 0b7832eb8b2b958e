import { useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { VehiclePicker } from '@/components/vehicles/vehicle-picker';
import { useDatabase } from '@/lib/database/database';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { type Prefill, readVehicleFacts, type VehicleFacts } from '@/lib/tools/prefill';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

interface GaragePrefillProps<Changes> {
  buildPrefill(facts: VehicleFacts): Prefill<NoInfer<Changes>>;
  onPrefill(changes: Changes): void;
}

/** Renders nothing if the garage is empty. */
export function GaragePrefill<Changes>({ buildPrefill, onPrefill }: GaragePrefillProps<Changes>) {
  const { t } = useLocale();
  const database = useDatabase();
  const [selection, setSelection] = useState<{ vehicleId: string; message: string } | null>(null);

  function selectVehicle(vehicle: Vehicle | null) {
    if (!vehicle) return;
    const { changes, scope } = buildPrefill(readVehicleFacts(database, vehicle, getToday()));
    setSelection({ vehicleId: vehicle.id, message: t(`tools.prefill.${scope}`) });
    onPrefill(changes);
  }

  return (
    <>
      <VehiclePicker
        label={t('tools.prefill.label')}
        vehicleId={selection?.vehicleId ?? null}
        onChange={selectVehicle}
      />
      {selection && <Notice message={selection.message} />}
    </>
  );
}
