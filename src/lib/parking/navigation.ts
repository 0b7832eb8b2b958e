import { router } from 'expo-router';

/** The route names the vehicle, so it follows a spot that is replaced while it is open. */
export function openFindScreen(vehicleId: string | null): void {
  router.navigate({ pathname: '/parking/find', params: vehicleId ? { vehicleId } : {} });
}

export function closeFindScreen(): void {
  router.dismissTo('/parking');
}
