import { useSessionRenewal } from '@/lib/auth/use-account';

/** Work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useSessionRenewal();
  return null;
}
