export const vehicleNames = {
  make: 'Marke',
  model: 'Modell',
  year: 'Baujahr',
  example: 'z. B. {{value}}',
  yearHint: 'Oder das Jahr der Erstzulassung.',
  invalidYear: 'Gib ein Jahr von {{minYear}} bis {{maxYear}} ein.',
};
