import { getResearch, type ResearchRecord } from '@/lib/api/generated';
import { sleep } from '@/lib/sleep';

import { FailedResearchError } from './analysis-failure';

const POLL_INTERVAL_MS = 2000;

export async function fetchResearch(researchId: string): Promise<ResearchRecord> {
  return (await getResearch({ path: { research_id: researchId } })).data;
}

/** Resolves to the succeeded record, also if the response to request is lost. */
export async function waitForResult(
  researchId: string,
  request: Promise<{ data: ResearchRecord }>,
): Promise<ResearchRecord> {
  let research: ResearchRecord;
  try {
    research = (await request).data;
  } catch (requestError) {
    // Only the record tells whether the request was charged, refunded or completed.
    research = await fetchResearch(researchId).catch(() => Promise.reject(requestError));
  }
  while (research.status === 'pending') {
    await sleep(POLL_INTERVAL_MS);
    research = await fetchResearch(researchId);
  }
  if (research.status === 'failed') throw new FailedResearchError(research);
  return research;
}
