import type { AppErrorCode } from '@/lib/api/error-code';
import { getErrorCode } from '@/lib/api/errors';
import type { ResearchRecord } from '@/lib/api/generated';

/** The server charged for the analysis, could not finish it, and refunded the credit. */
export class RefundedAnalysisError extends Error {
  readonly code: AppErrorCode;

  constructor(research: ResearchRecord) {
    super(`researchId=${research.id} failed with errorCode=${research.errorCode}`);
    this.code = research.errorCode ?? 'unexpected';
  }
}

export interface AnalysisFailure {
  code: AppErrorCode;
  wasRefunded: boolean;
}

export function toAnalysisFailure(error: Error): AnalysisFailure {
  return error instanceof RefundedAnalysisError
    ? { code: error.code, wasRefunded: true }
    : { code: getErrorCode(error), wasRefunded: false };
}
