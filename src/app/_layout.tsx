import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { NavigationTheme } from '@/components/navigation/navigation-theme';
import { ToastHost } from '@/components/ui/toast-host';
import { useSessionStore } from '@/lib/auth/session-store';
import { revokePendingTokens } from '@/lib/auth/sign-out';
import { useIsOnline } from '@/lib/connectivity';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.credentials !== null);
  const isOnline = useIsOnline();

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    if (isOnline) void revokePendingTokens();
  }, [isOnline]);

  return (
    <NavigationTheme>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationTheme>
  );
}
