import { useMutation } from '@tanstack/react-query';

import { useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { navigateBack } from '@/lib/navigation';
import type { RecordValues } from '@/lib/sync/record-types';
import { deleteRecords, updateRecord } from '@/lib/sync/records';

import type { Vehicle } from './use-vehicles';

type VehicleChange = Partial<RecordValues<'vehicle'>>;

export function useUpdateVehicle(vehicle: Vehicle): (values: VehicleChange) => void {
  const database = useDatabase();
  return useMutation({
    mutationFn: async (values: VehicleChange) => updateRecord(database, 'vehicle', vehicle, values),
    onSuccess: playSuccessHaptic,
    onError: showErrorToast,
  }).mutate;
}

/** The returned function also leaves the vehicle's screen. */
export function useDeleteVehicle(vehicleId: string): () => void {
  const database = useDatabase();
  return useMutation({
    mutationFn: async () => deleteRecords(database, 'vehicle', [vehicleId]),
    onSuccess: navigateBack,
    onError: showErrorToast,
  }).mutate;
}
