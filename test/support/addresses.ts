const BASE_PORT = Number(process.env.TEST_BASE_PORT ?? 8100);

export const API_PORT = BASE_PORT;
export const PREVIEW_PORT = BASE_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
