import { usePreferencesStore } from '@/lib/preferences/preferences-store';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

import { useSpots } from './use-spots';

export function selectVehicle(vehicleId: string | null): void {
  usePreferencesStore.setState({ parkingVehicleId: vehicleId });
}

/** The last selection, else the vehicle of the newest spot, else the first unsold vehicle. */
export function useSelectedVehicleId(): string | null {
  const selectedId = usePreferencesStore((state) => state.parkingVehicleId);
  const parkedIds = useSpots().map(({ vehicleId }) => vehicleId);
  const unsoldIds = useVehicles()
    .filter(({ isSold }) => !isSold)
    .map(({ id }) => id);
  const selectableIds = new Set<typeof selectedId>([...unsoldIds, null]);
  return [selectedId, ...parkedIds, ...unsoldIds].find((id) => selectableIds.has(id)) ?? null;
}
