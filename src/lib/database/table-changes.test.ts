import { photos } from './schema/photos';
import { vehicles } from './schema/vehicles';
import { deferTableChanges, reportTableChange, subscribeToTableChanges } from './table-changes';

const listener = jest.fn();
subscribeToTableChanges(listener);

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});

afterEach(() => jest.useRealTimers());

it('reports the deferred changes of one second together', async () => {
  for (const table of [vehicles, photos]) {
    deferTableChanges(() => reportTableChange(table));
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(listener.mock.calls).toEqual([[[vehicles, photos]]]);
});

it('reports a deferred change with the next immediate one', async () => {
  deferTableChanges(() => reportTableChange(vehicles));

  reportTableChange(photos);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[[vehicles, photos]]]);
});
