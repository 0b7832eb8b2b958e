import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { LocalFile } from '@/services/upload-part';

import type { PartialVehicleValues, VehicleValues } from './vehicle-schema';

export interface VehicleDraft {
  values: PartialVehicleValues;
  /** The form asks the user to check these. */
  doubtfulFields?: (keyof VehicleValues)[];
  /** The form stores a copy if the user chooses to. The caller discards this file. */
  registrationPhoto?: LocalFile;
}

const EMPTY_DRAFT: VehicleDraft = { values: {} };

const draftStore = createStore<{ draft: VehicleDraft }>(() => ({ draft: EMPTY_DRAFT }));

export function openVehicleForm(draft: VehicleDraft): void {
  draftStore.setState({ draft });
  router.navigate('/vehicles/new');
}

/** Returns the draft that the form was opened with. The next form starts empty again. */
export function useVehicleDraft(): VehicleDraft {
  const [draft] = useState(() => draftStore.getState().draft);
  useEffect(() => draftStore.setState({ draft: EMPTY_DRAFT }), []);
  return draft;
}
