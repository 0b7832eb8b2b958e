import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { OptionDialog } from '@/components/ui/option-dialog';
import { buildVehicleOption, getOnlyVehicleId, useFleetVehicles } from '@/lib/fleet/fleet-vehicles';

import { AddFleetVehicleButton } from './add-fleet-vehicle-button';

interface VehicleChoiceButtonProps {
  label: string;
  /** Without it, the user chooses among the fleet's vehicles first. */
  vehicleId: string | undefined;
  pathname: '/fleet/trips/new' | '/fleet/damages/new';
}

export function VehicleChoiceButton({ label, vehicleId, pathname }: VehicleChoiceButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const vehicles = useFleetVehicles();
  const onlyVehicleId = vehicleId ?? getOnlyVehicleId(vehicles);

  function openForm(selectedId: string) {
    router.navigate({ pathname, params: { vehicleId: selectedId } });
  }

  if (vehicles.length === 0) return <AddFleetVehicleButton />;
  return (
    <>
      <Button
        label={label}
        icon={Plus}
        onPress={() => (onlyVehicleId ? openForm(onlyVehicleId) : setIsDialogOpen(true))}
      />
      {isDialogOpen && (
        <OptionDialog
          title={label}
          options={vehicles.map(buildVehicleOption)}
          value={null}
          onChange={openForm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
