import { Stack } from 'expo-router';

import { BackgroundTasks } from '@/components/background-tasks';
import { QueryProvider } from '@/components/query-provider';
import { DatabaseProvider } from '@/components/sync/database-provider';
import { DialogHost } from '@/components/ui/dialog-host';
import { useSessionStore } from '@/lib/auth/session-store';
import { AccountContext } from '@/lib/auth/use-account';

// A screen opened by a deep link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const account = useSessionStore((state) => state.credentials?.account);
  if (!account) return null;

  return (
    // Each account has its own query cache.
    <QueryProvider key={account.id}>
      <AccountContext value={account}>
        <DatabaseProvider>
          <BackgroundTasks />
          <DialogHost>
            <Stack screenOptions={{ headerShown: false }} />
          </DialogHost>
        </DatabaseProvider>
      </AccountContext>
    </QueryProvider>
  );
}
