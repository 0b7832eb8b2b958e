import { router } from 'expo-router';

import { useCreditBalance } from '@/lib/credits/use-credits';

/** False while the balance is unknown; the server then decides. */
export function useIsOutOfCredits(): boolean {
  const balance = useCreditBalance();
  return balance !== undefined && balance <= 0;
}

/** Returns a function that runs action, or opens Credits if the balance is used up. */
export function usePaidAction(): (action: () => void) => void {
  const isOutOfCredits = useIsOutOfCredits();
  return (action) => (isOutOfCredits ? router.navigate('/credits') : action());
}
