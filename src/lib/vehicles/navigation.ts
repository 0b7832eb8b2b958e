import { router } from 'expo-router';

/** tab is a name from the vehicle screen's tab list; the default is the profile. */
export function openVehicle(vehicleId: string, tab?: string): void {
  router.navigate({ pathname: '/vehicles/[vehicleId]', params: { vehicleId, tab } });
}

export function openVehicleEditor(vehicleId: string): void {
  router.navigate({ pathname: '/vehicles/[vehicleId]/edit', params: { vehicleId } });
}

export function openCustomFieldForm(vehicleId: string, fieldId?: string): void {
  router.navigate({
    pathname: '/vehicles/[vehicleId]/custom-field',
    params: { vehicleId, fieldId },
  });
}

/** Preselects the cheapest plan without a vehicle limit. */
export function openUnlimitedPlan(): void {
  router.navigate('/credits?plan=personal_pro');
}
