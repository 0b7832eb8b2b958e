import { subHours } from 'date-fns/subHours';
import { and, eq } from 'drizzle-orm';

import { checkCommonIssues, type CommonIssuesForm, type ResearchRecord } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { researchRecords } from '@/lib/database/schema/research';
import { useLocalQuery } from '@/lib/database/use-local-query';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { useAnalysis } from '@/lib/research/use-analysis';
import { readResearch } from '@/lib/research/use-research';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { formatModelFacts } from './presentation';

// The server applies the same limit.
const MAX_AGE_HOURS = 30 * 24;
const CLOCK_INTERVAL_MS = 60_000;

export function useCommonIssuesAnalysis() {
  return useAnalysis<Omit<CommonIssuesForm, 'researchId'>>({
    kind: 'common_issues',
    send: (body) => checkCommonIssues({ body, ...multipartOptions }),
  });
}

/** Returns the vehicle's latest result, if it is under 30 days old and for its current model. */
export function useRecentCommonIssues(vehicle: Vehicle): ResearchRecord | null {
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const { vehicleId, kind, status } = researchRecords;
  const condition = and(
    eq(vehicleId, vehicle.id),
    eq(kind, 'common_issues'),
    eq(status, 'succeeded'),
  );
  const [research] = useLocalQuery({
    key: ['latestCommonIssues', vehicle.id],
    tables: [researchRecords],
    read: (database) => readResearch(database, condition, 1),
  });
  if (research?.kind !== 'common_issues' || !research.result) return null;
  const isRecent = new Date(research.createdAt) > subHours(currentTime, MAX_AGE_HOURS);
  const isSameModel = formatModelFacts(research.result.vehicle) === formatModelFacts(vehicle);
  return isRecent && isSameModel ? research : null;
}
