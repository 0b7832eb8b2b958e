import { useAccount } from '@/lib/auth/use-account';

import { useVehicles, type Vehicle } from './use-vehicles';

// The server enforces the same limit.
export const FREE_VEHICLE_LIMIT = 3;

/** The vehicles that count toward FREE_VEHICLE_LIMIT. */
export function useCountedVehicles(): Vehicle[] {
  return useVehicles().filter(({ role, isSold }) => role === 'owner' && !isSold);
}

export function useIsVehicleLimitReached(): boolean {
  const { plan } = useAccount();
  const countedVehicles = useCountedVehicles();
  return plan === 'free' && countedVehicles.length >= FREE_VEHICLE_LIMIT;
}
