import { router } from 'expo-router';

import { useCreditBalance } from '@/lib/credits/use-credits';

/** Returns a function that runs action, or opens Credits if the balance is used up. */
export function usePaidAction(): (action: () => void) => void {
  const balance = useCreditBalance();
  return (action) => (balance !== undefined && balance <= 0 ? router.push('/credits') : action());
}
