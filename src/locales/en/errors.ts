import type { AppErrorCode } from '@/lib/api/errors';

export const errors: Record<AppErrorCode, string> = {
  network: 'Radstand can’t be reached. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
  payload_too_large: 'That is too large to send. Choose a smaller file.',
  invalid_request: 'Some of the details aren’t valid. Please check them.',
  not_found: 'This item no longer exists.',
  rate_limited: 'Too many attempts. Please try again later.',
  database_unavailable: 'Radstand is briefly unavailable. Please try again in a moment.',
  invalid_token: 'Your session has ended. Please sign in again.',
  invalid_code: 'This code is wrong or has expired.',
  mail_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
};
