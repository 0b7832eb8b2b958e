const DEV_SERVER_PORT = 8000;

/** End-to-end tests store their own server's address under this key. */
export const API_URL_STORAGE_KEY = 'api-url';

export function buildDevApiUrl(hostname: string): string {
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
