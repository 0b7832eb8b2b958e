const BASE_PORT = Number(process.env.TEST_BASE_PORT ?? 8100);

/** Each Playwright worker has its own API server, because tests configure the stand-ins. */
export function getApiPort(workerIndex: number) {
  return BASE_PORT + 1 + workerIndex;
}

export const API_PORT = getApiPort(Number(process.env.TEST_PARALLEL_INDEX ?? 0));
export const PREVIEW_PORT = BASE_PORT;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
