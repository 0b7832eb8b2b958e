import { HttpStatusCode, isAxiosError } from 'axios';

import type { Translate } from '@/lib/i18n/locale';
import { errors } from '@/locales/en/errors';

import type { AppErrorCode } from './error-code';
import type { ErrorResponse } from './generated';

/** A failure outside the generated client whose cause is known. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError) return error.code;
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return 'unexpected';
  if (!error.response) return 'network';
  // A proxy sends no code, and a newer server can send one that this version lacks.
  const code = error.response.data?.code;
  if (code && code in errors) return code;
  return error.response.status === HttpStatusCode.PayloadTooLarge
    ? 'payload_too_large'
    : 'unexpected';
}

export function getErrorMessage(error: unknown, t: Translate): string {
  return t(`errors.${getErrorCode(error)}`);
}
