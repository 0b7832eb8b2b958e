import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/lib/i18n/language';
import { createPersistOptions } from '@/lib/store-persistence';

export type LanguagePreference = Language | 'system';

interface Preferences {
  language: LanguagePreference;
  /** Null for "No vehicle"; undefined until the user has selected an option. */
  parkingVehicleId?: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'system' }), createPersistOptions('preferences')),
);
