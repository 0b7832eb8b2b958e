import { renderHook } from '@testing-library/react-native';

import { useNewestVersion } from './use-newest-version';

it.each([
  ['ignores an older version', { id: 'a', version: 1 }, { id: 'a', version: 2 }],
  ['returns a newer version', { id: 'a', version: 3 }, { id: 'a', version: 3 }],
  ['returns another record', { id: 'b', version: 1 }, { id: 'b', version: 1 }],
])('%s', (_title, nextRecord, expectedRecord) => {
  const { result, rerender } = renderHook(useNewestVersion<typeof nextRecord>, {
    initialProps: { id: 'a', version: 2 },
  });

  rerender(nextRecord);

  expect(result.current).toEqual(expectedRecord);
});
