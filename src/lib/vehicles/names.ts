import type { Vehicle } from './use-vehicles';

/** "VW Golf 1.4 TSI" */
export function getModelName(vehicle: Pick<Vehicle, 'make' | 'model' | 'engine'>): string {
  const { make, model, engine } = vehicle;
  const repeatsMake = `${model} `.toLowerCase().startsWith(`${make} `.toLowerCase());
  return [!repeatsMake && make, model, engine].filter(Boolean).join(' ');
}

/** The nickname, or else make and model. */
export function getVehicleName(vehicle: Pick<Vehicle, 'nickname' | 'make' | 'model'>): string {
  return vehicle.nickname ?? getModelName({ ...vehicle, engine: null });
}
