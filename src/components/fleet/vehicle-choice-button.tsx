import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { OptionList } from '@/components/ui/option-list';
import { SearchField } from '@/components/ui/search-field';
import { buildVehicleOption, searchVehicles, useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { MIN_SEARCHABLE_COUNT } from '@/lib/search';

interface VehicleChoiceButtonProps {
  label: string;
  /** Without it, the user chooses among the fleet's vehicles first. */
  vehicleId: string | undefined;
  pathname: '/fleet/trips/new' | '/fleet/damages/new';
}

export function VehicleChoiceButton({ label, vehicleId, pathname }: VehicleChoiceButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [query, setQuery] = useState('');
  const vehicles = useFleetVehicles();
  const onlyVehicleId = vehicleId ?? (vehicles.length === 1 ? vehicles[0]?.id : undefined);

  function openForm(selectedId: string) {
    setIsDialogOpen(false);
    router.push({ pathname, params: { vehicleId: selectedId } });
  }

  if (vehicles.length === 0) return null;
  return (
    <>
      <Button
        label={label}
        icon={Plus}
        onPress={() => (onlyVehicleId ? openForm(onlyVehicleId) : setIsDialogOpen(true))}
      />
      {isDialogOpen && (
        <Dialog title={label} onClose={() => setIsDialogOpen(false)}>
          {vehicles.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField initialQuery={query} onSearch={setQuery} />
          )}
          <OptionList
            options={searchVehicles(vehicles, query).map(buildVehicleOption)}
            value={null}
            onChange={openForm}
          />
        </Dialog>
      )}
    </>
  );
}
