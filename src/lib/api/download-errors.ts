import type { AppErrorCode } from './error-code';

// expo-file-system discards the body of an error response, and names its status only in the message.
const STATUS_PATTERN = /response has status:? (\d{3})/;

export function getDownloadErrorCode(message: string, isOnline: boolean): AppErrorCode {
  const status = STATUS_PATTERN.exec(message)?.[1];
  if (!status) return isOnline ? 'download_interrupted' : 'network';
  if (status === '401') return 'invalid_token';
  if (status === '429') return 'download_limit_reached';
  return status.startsWith('5') ? 'server_unavailable' : 'unexpected';
}
