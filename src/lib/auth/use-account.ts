import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { type Account, renewSession } from '@/lib/api/generated';

import { getToken, storeCredentials } from './session-store';

/** Invalidate this key after a change of plan or e-mail address. */
export const ACCOUNT_QUERY_KEY = ['account'];

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account as last received from the server; available offline. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}

async function renewCredentials(): Promise<Account> {
  const previousToken = getToken();
  const { data: credentials } = await renewSession();
  // The user can sign out while the request is in flight.
  if (getToken() === previousToken) storeCredentials(credentials);
  return credentials.account;
}

/** Renews the token and the account on start, foreground and reconnect. */
export function useSessionRenewal(): void {
  useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: renewCredentials });
}
