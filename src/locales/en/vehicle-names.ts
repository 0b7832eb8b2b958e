export const vehicleNames = {
  make: 'Make',
  model: 'Model',
  year: 'Year',
  example: 'e.g. {{value}}',
  yearHint: 'The year it was built or first registered.',
  invalidYear: 'Enter a year from {{minYear}} to {{maxYear}}.',
};
