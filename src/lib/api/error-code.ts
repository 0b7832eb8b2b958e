import type { ErrorCode } from './generated';

export type AppErrorCode =
  ErrorCode | 'download_interrupted' | 'download_limit_reached' | 'network' | 'server_unavailable';
