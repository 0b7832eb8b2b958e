import {
  acceptInvitation,
  addFleetVehicle,
  createOrganization,
  inviteMember,
  type Plan,
  unassignVehicle,
} from '@/lib/api/generated';
import type { RecordValues } from '@/lib/sync/record-types';

import { buildRequestOptions, createAccount } from './dev-api';

const VAN_VALUES = {
  nickname: 'Service 1',
  make: 'VW',
  model: 'Caddy',
  year: 2021,
  plate: 'M BH 101',
  mileageKm: 1000,
  bodyType: 'van',
} as const;

export async function createFleetOwner(plan: Plan = 'business_pro') {
  const owner = await createAccount({ plan });
  await createOrganization({ ...buildRequestOptions(owner), body: { name: 'Brandl GmbH' } });
  return owner;
}

/** An organization with one vehicle, which is assigned to one driver. */
export async function seedFleet({ isAccepted = true } = {}) {
  const [admin, driver] = await Promise.all([createFleetOwner(), createAccount()]);
  const options = buildRequestOptions(admin);
  const vehicleId = (await addFleetVehicle({ ...options, body: VAN_VALUES })).data.id;
  const body = { email: driver.account.email, name: 'Jonas Weber', vehicleIds: [vehicleId] };
  const memberId = (await inviteMember({ ...options, body })).data.id;
  if (isAccepted)
    await acceptInvitation({ ...buildRequestOptions(driver), path: { invitation_id: memberId } });
  return {
    admin,
    driver,
    vehicleId,
    memberId,
    unassignVehicle: () =>
      unassignVehicle({ ...options, path: { member_id: memberId, vehicle_id: vehicleId } }),
    setPlan: (plan: Plan) => createAccount({ email: admin.account.email, plan }),
  };
}

export function buildTrip(
  vehicleId: string,
  overrides: Partial<RecordValues<'trip'>> = {},
): RecordValues<'trip'> {
  return {
    vehicleId,
    date: '2026-03-02',
    startKm: 1000,
    endKm: 1040,
    purpose: 'private',
    revision: 0,
    isCancellation: false,
    ...overrides,
  };
}

export function buildDamage(
  vehicleId: string,
  overrides: Partial<RecordValues<'damage'>> = {},
): RecordValues<'damage'> {
  return {
    vehicleId,
    date: '2026-03-02',
    area: 'rear',
    description: 'Dent',
    photoIds: [],
    isRepaired: false,
    ...overrides,
  };
}
