import type { vehicleNames as english } from '../en/vehicle-names';

export const vehicleNames: typeof english = {
  make: 'Marke',
  model: 'Modell',
  year: 'Baujahr',
  example: 'z. B. {{value}}',
  yearHint: 'Oder das Jahr der Erstzulassung.',
  invalidYear: 'Gib ein Jahr von {{minYear}} bis {{maxYear}} ein.',
};
