import { useState } from 'react';

import { OptionDialog } from '@/components/ui/option-dialog';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { ResultScreen, type ResultScreenProps } from './result-screen';

interface VehicleResultScreenProps extends Omit<ResultScreenProps, 'primaryAction'> {
  /** The vehicles on which the user may perform the action. */
  vehicles: Vehicle[];
  actionLabel: string;
  onAction(vehicleId: string): void;
}

/** A result whose main action needs a vehicle. It asks for one if the analysis had none. */
export function VehicleResultScreen({
  research,
  buildDocument,
  vehicles,
  actionLabel,
  onAction,
  children,
}: VehicleResultScreenProps) {
  const { t } = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);
  const analyzedVehicle = vehicles.find(({ id }) => id === research.vehicleId);
  const choices = analyzedVehicle ? [analyzedVehicle] : vehicles.filter(({ isSold }) => !isSold);
  const action = {
    label: actionLabel,
    onPress: () => (analyzedVehicle ? onAction(analyzedVehicle.id) : setIsChoosing(true)),
  };

  return (
    <ResultScreen
      research={research}
      buildDocument={buildDocument}
      primaryAction={choices.length > 0 ? action : undefined}
    >
      {children}
      {isChoosing && (
        <OptionDialog
          title={t('research.chooseVehicle')}
          options={choices.map((vehicle) => ({
            value: vehicle.id,
            label: getVehicleName(vehicle),
            description: vehicle.plate ?? undefined,
            leading: <VehicleThumbnail vehicle={vehicle} />,
          }))}
          value={null}
          onChange={onAction}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ResultScreen>
  );
}
