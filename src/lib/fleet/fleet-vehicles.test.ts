import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { formatVehicleSubtitle } from './fleet-vehicles';

const CADDY = { make: 'VW', model: 'Caddy', year: 2021, nickname: null, plate: null } as Vehicle;

it.each([
  [{ nickname: 'Service 1' }, 'VW Caddy'],
  [{ plate: 'M BH 101' }, 'M BH 101'],
  [{}, '2021'],
])('does not repeat the name of a vehicle with %j in its subtitle', (values, expectedSubtitle) => {
  expect(formatVehicleSubtitle({ ...CADDY, ...values })).toBe(expectedSubtitle);
});
