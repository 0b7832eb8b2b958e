import catalog from '../../../server/radstand/vehicle_names/catalog.json';

const MAX_SUGGESTION_COUNT = 7;

type Make = (typeof catalog)[number];

function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

function listMakeKeys(make: Make): string[] {
  return [make.name, make.fullName, ...make.aliases].map(normalizeName);
}

function listModelKeys(make: Make): string[] {
  return make.models.map(normalizeName);
}

/** Returns the makes that start with makeText, or else those with such a model; most common first. */
export function suggestMakes(makeText: string): string[] {
  const typedKey = normalizeName(makeText);
  const findMakes = (listKeys: (make: Make) => string[]) =>
    catalog.filter((make) => listKeys(make).some((key) => key.startsWith(typedKey)));
  const namedMakes = findMakes(listMakeKeys);
  const makes = namedMakes.length > 0 ? namedMakes : findMakes(listModelKeys);
  return makes.map((make) => make.name).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the make's models that start with modelText, then those that contain it. */
export function suggestModels(makeText: string, modelText: string): string[] {
  const makeKey = normalizeName(makeText);
  const typedKey = normalizeName(modelText);
  const models = catalog.find((make) => listMakeKeys(make).includes(makeKey))?.models ?? [];
  return [
    ...models.filter((model) => normalizeName(model).startsWith(typedKey)),
    ...models.filter((model) => normalizeName(model).indexOf(typedKey) > 0),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
