import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityTracking } from '@/lib/connectivity';
import { LocaleContext, useResolvedLocale } from '@/lib/i18n/use-locale';
import { initializeApp } from '@/lib/initialize-app';
import { type Services, ServicesContext } from '@/services/services';
import { fontFiles } from '@/theme/fonts';

import { QueryProvider } from './query-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the stored session and the fonts have loaded. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [isInitialized, setIsInitialized] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const locale = useResolvedLocale();
  useConnectivityTracking();

  useEffect(() => {
    void initializeApp(services).then(() => setIsInitialized(true));
  }, [services]);

  if (!isInitialized || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <LocaleContext value={locale}>
        <QueryProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </QueryProvider>
      </LocaleContext>
    </ServicesContext>
  );
}
