import { suggestMakes, suggestModels } from './suggestions';

it.each([
  ['sko', ['Škoda']],
  ['volks', ['VW']],
  ['MG4', ['MG']],
  ['octa', ['Škoda']],
  ['xyz', []],
])('suggests makes for "%s"', (makeText, expectedMakes) => {
  expect(suggestMakes(makeText)).toEqual(expectedMakes);
});

it.each([
  ['Volkswagen', 'gol', ['Golf', 'Golf Plus', 'Golf Sportsvan']],
  ['land rover', 'evo', ['Range Rover Evoque']],
  ['Unknown', '', []],
])('suggests models of "%s" for "%s"', (makeText, modelText, expectedModels) => {
  expect(suggestModels(makeText, modelText)).toEqual(expectedModels);
});
