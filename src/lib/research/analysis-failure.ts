import type { AppErrorCode } from '@/lib/api/error-code';
import { getErrorCode } from '@/lib/api/errors';
import type { ResearchRecord } from '@/lib/api/generated';

/** The server has settled research as failed, so a new attempt needs a new researchId. */
export class FailedResearchError extends Error {
  constructor(readonly research: ResearchRecord) {
    super(`researchId=${research.id} failed with errorCode=${research.errorCode}`);
  }
}

export interface AnalysisFailure {
  code: AppErrorCode;
  wasRefunded: boolean;
}

/** A holiday check's own record is free, so it has nothing to refund. */
export function isRefunded({ kind, status }: Pick<ResearchRecord, 'kind' | 'status'>): boolean {
  return status === 'failed' && kind !== 'holiday';
}

export function toAnalysisFailure(error: Error): AnalysisFailure {
  return error instanceof FailedResearchError
    ? { code: error.research.errorCode ?? 'unexpected', wasRefunded: isRefunded(error.research) }
    : { code: getErrorCode(error), wasRefunded: false };
}
