import { getLocales, type Locale as DeviceLocale, useLocales } from 'expo-localization';
import { createContext, use } from 'react';

import { type LanguagePreference, usePreferencesStore } from '@/lib/preferences/preferences-store';

import { type Locale, locales } from './locale';

function resolveLocale(preference: LanguagePreference, deviceLocales: DeviceLocale[]): Locale {
  if (preference !== 'system') return locales[preference];
  const languageCodes = deviceLocales.map((deviceLocale) => deviceLocale.languageCode);
  return locales[languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en'];
}

export const LocaleContext = createContext(locales.en);

/** Translation and formatting for the current language. */
export function useLocale(): Locale {
  return use(LocaleContext);
}

/** The value for LocaleContext; it follows the preference and the device's languages. */
export function useResolvedLocale(): Locale {
  return resolveLocale(
    usePreferencesStore((state) => state.language),
    useLocales(),
  );
}

/** For code outside React. */
export function getCurrentLocale(): Locale {
  return resolveLocale(usePreferencesStore.getState().language, getLocales());
}
