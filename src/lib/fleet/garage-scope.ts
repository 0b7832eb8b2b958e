import { create } from 'zustand';

import { useAccount } from '@/lib/auth/use-account';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

import { isFleetVehicle } from './fleet-vehicles';
import { useEditableOrganization, useOrganization } from './use-fleet';

export type GarageScope = 'personal' | 'fleet';

const useScopesByAccount = create<Partial<Record<string, GarageScope>>>(() => ({}));

/** A fleet member without a personal vehicle starts on the fleet. */
export function useGarageScope() {
  const accountId = useAccount().id;
  const organization = useOrganization();
  const selectedScope = useScopesByAccount((scopes) => scopes[accountId]);
  const defaultScope = useVehicles().every(isFleetVehicle) ? 'fleet' : 'personal';
  const scope: GarageScope = organization ? (selectedScope ?? defaultScope) : 'personal';
  return { scope, setScope: (newScope: GarageScope) => storeScope(accountId, newScope) };
}

function storeScope(accountId: string, scope: GarageScope): void {
  useScopesByAccount.setState({ [accountId]: scope });
}

/** Whether a new vehicle goes to the fleet unless the user chooses otherwise. */
export function useAddsToFleet(): boolean {
  const { scope } = useGarageScope();
  return useEditableOrganization() !== null && scope === 'fleet';
}
