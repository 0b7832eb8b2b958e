import { useAccount } from '@/lib/auth/use-account';

import { useVehicles } from './use-vehicles';

// The server enforces the same limit.
export const FREE_VEHICLE_LIMIT = 3;

export function useIsVehicleLimitReached(): boolean {
  const { plan } = useAccount();
  const countedVehicles = useVehicles().filter(({ role, isSold }) => role === 'owner' && !isSold);
  return plan === 'free' && countedVehicles.length >= FREE_VEHICLE_LIMIT;
}
