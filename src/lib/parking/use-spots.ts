import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase } from '@/lib/database/database';
import { type ParkingSpot, parkingSpots } from '@/lib/database/schema/parking';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showErrorToast, showUndoToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

import { deleteSupersededSpots, readSpots, replaceSpot, type SpotValues } from './spots';

export function useSpots(): ParkingSpot[] {
  return useLocalQuery({ key: ['parkingSpots'], tables: [parkingSpots], read: readSpots });
}

export function useSupersededSpotDeletion(): void {
  const database = useDatabase();
  const spots = useSpots();
  useEffect(() => deleteSupersededSpots(database), [database, spots]);
}

/** Saves the spot of vehicleId, or deletes it for null, and offers to undo that. */
export function useSpotReplacement(vehicleId: string | null) {
  const { t } = useLocale();
  const database = useDatabase();
  const mutationFn = async (values: SpotValues | null) => replaceSpot(database, vehicleId, values);
  const { mutate: restoreSpot } = useMutation({ mutationFn, onError: showErrorToast });
  return useMutation({
    mutationFn,
    onSuccess(previousSpot, values) {
      playSuccessHaptic();
      showUndoToast(t(values ? 'parking.saved' : 'parking.deleted'), () =>
        restoreSpot(previousSpot),
      );
    },
    onError: showErrorToast,
  });
}
