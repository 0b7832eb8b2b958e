const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncActivity {
  isRunning: boolean;
  hasFailed: boolean;
}

interface SchedulerOptions {
  runSync(signal: AbortSignal): Promise<void>;
  isOnline(): boolean;
  onActivityChange(activity: SyncActivity): void;
}

/** Doubles with each failure. The jitter prevents simultaneous retries after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Runs one sync at a time. A request during a run leads to one further run. */
export function createSyncScheduler({ runSync, isOnline, onActivityChange }: SchedulerOptions) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setRunning(value: boolean): void {
    isRunning = value;
    onActivityChange({ isRunning, hasFailed: failureCount > 0 });
  }

  async function startRun(): Promise<void> {
    clearTimeout(retryTimer);
    isRequested = false;
    setRunning(true);
    try {
      await runSync(signal);
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    if (signal.aborted) return;
    setRunning(false);
    if (isRequested) requestSync();
    else if (failureCount > 0) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
  }

  function requestSync(): void {
    isRequested = true;
    if (!isRunning && !signal.aborted && isOnline()) void startRun();
  }

  function stopScheduler(): void {
    clearTimeout(retryTimer);
    abortController.abort();
  }

  return { requestSync, stopScheduler };
}
