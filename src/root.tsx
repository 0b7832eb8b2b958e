import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/app-providers';
import type { Services } from '@/services/services';

// The root layout hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
