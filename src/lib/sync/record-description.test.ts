import { findDifferences } from './record-description';

function buildDescription(values: Record<string, string | null>) {
  const fields = Object.entries(values).map(([label, value]) => ({ label, value }));
  return { title: 'Golf', fields };
}

it('returns only the fields that differ', () => {
  const descriptions = [
    buildDescription({ Year: '2019', Colour: 'Blue' }),
    buildDescription({ Year: '2019', Colour: 'Red' }),
  ];

  expect(findDifferences(descriptions)).toEqual([{ label: 'Colour', values: ['Blue', 'Red'] }]);
});

it('includes a field that only one version has', () => {
  const descriptions = [buildDescription({}), buildDescription({ Litres: '41.5' })];

  expect(findDifferences(descriptions)).toEqual([{ label: 'Litres', values: [null, '41.5'] }]);
});

it('treats empty text and null as equal', () => {
  const descriptions = [buildDescription({ Note: '' }), buildDescription({ Note: null })];

  expect(findDifferences(descriptions)).toEqual([]);
});
