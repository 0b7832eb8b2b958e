import type { ErrorCode } from './generated';

export type AppErrorCode = ErrorCode | 'network';
