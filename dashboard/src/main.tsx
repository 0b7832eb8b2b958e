import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';

import { configureApiClient } from '@/lib/api/client';
import { App } from '~/components/shell/app';
import { applyDesignTokens } from '~/lib/design-tokens';
import { usePreferencesStore } from '~/lib/preferences';
import { clearSession, queryClient, useSessionStore } from '~/lib/session';

import './styles/index.css';

// The Content-Security-Policy forbids the code that zod would generate.
z.config({ jitless: true });
applyDesignTokens(document.documentElement);
configureApiClient({
  baseUrl: location.origin,
  getToken: () => useSessionStore.getState().credentials?.token,
  getLanguage: () => usePreferencesStore.getState().language,
  onInvalidToken: () => clearSession({ hasExpired: true }),
});

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <App />
    </QueryClientProvider>
  </StrictMode>,
);
