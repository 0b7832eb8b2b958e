import { createSyncScheduler } from './scheduler';

function createScheduler(runSync: jest.Mock, isOnline = true) {
  return createSyncScheduler({ runSync, isOnline: () => isOnline, onActivityChange: jest.fn() });
}

function createFailingSync(startTimes: number[]) {
  return jest.fn(async () => {
    startTimes.push(Date.now());
    throw new Error('HTTP 500');
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the delay after each failure', async () => {
  const startTimes: number[] = [];

  createScheduler(createFailingSync(startTimes)).requestSync();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 1000, 3000, 7000]);
});

it('limits the delay to five minutes', async () => {
  const startTimes: number[] = [];

  createScheduler(createFailingSync(startTimes)).requestSync();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(startTimes.slice(-3)).toEqual([511_000, 811_000, 1_111_000]);
});

it('stops retrying after a success', async () => {
  const runSync = jest.fn().mockRejectedValueOnce(new Error('HTTP 500'));

  createScheduler(runSync).requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('merges the requests during a run into one further run', async () => {
  const runSync = jest.fn();
  const { requestSync } = createScheduler(runSync);

  for (let index = 0; index < 5; index++) requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('starts no run while offline', () => {
  const runSync = jest.fn();

  createScheduler(runSync, false).requestSync();

  expect(runSync).not.toHaveBeenCalled();
});

it('aborts the current run when it is stopped', () => {
  const runSync = jest.fn();
  const { requestSync, stopScheduler } = createScheduler(runSync);
  requestSync();

  stopScheduler();

  expect(runSync.mock.calls[0][0].aborted).toBe(true);
});
