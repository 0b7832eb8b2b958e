import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useEffect } from 'react';

import { type FleetMember, getFleetStatus, listMembers } from '@/lib/api/generated';
import { type Database, useDatabase } from '@/lib/database/database';
import { fleetSnapshots } from '@/lib/database/schema/fleet';
import { pendingChanges } from '@/lib/database/schema/sync';
import { replaceRows } from '@/lib/database/statements';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { retryChanges } from '@/lib/sync/rejections';
import { requestSync } from '@/lib/sync/sync-store';
import { useLastSyncedAt } from '@/lib/sync/use-last-synced-at';

const FLEET_QUERY_KEY = ['fleetSnapshot'];
const MEMBER_PAGE_SIZE = 200;

async function fetchMembers(signal: AbortSignal): Promise<FleetMember[]> {
  const members: FleetMember[] = [];
  let page: FleetMember[];
  do {
    page = (
      await listMembers({ query: { offset: members.length, limit: MEMBER_PAGE_SIZE }, signal })
    ).data;
    members.push(...page);
  } while (page.length === MEMBER_PAGE_SIZE);
  return members;
}

function retryLapsedChanges(database: Database): void {
  const changes = database
    .select()
    .from(pendingChanges)
    .where(eq(pendingChanges.rejectionReason, 'plan_lapsed'))
    .all();
  if (changes.length > 0) retryChanges(database, changes);
}

async function refreshFleet(database: Database, signal: AbortSignal): Promise<null> {
  const { organization, invitations } = (await getFleetStatus({ signal })).data;
  const members = organization?.role === 'admin' ? await fetchMembers(signal) : [];
  replaceRows(database, fleetSnapshots, [{ id: 1, organization, invitations, members }]);
  if (organization && !organization.isLapsed) retryLapsedChanges(database);
  return null;
}

/** Refreshes what useFleet returns. */
export function useFleetQuery() {
  const database = useDatabase();
  return useQuery({
    queryKey: FLEET_QUERY_KEY,
    queryFn: ({ signal }) => refreshFleet(database, signal),
  });
}

/** Refreshes after each sync, which can bring records of a new member. */
export function useAutomaticFleetRefresh(): void {
  const { refetch } = useFleetQuery();
  const lastSyncedAt = useLastSyncedAt();
  useEffect(() => {
    if (lastSyncedAt) void refetch({ cancelRefetch: false });
  }, [lastSyncedAt, refetch]);
}

/** A mutation that calls a fleet route, and stays pending until useFleet shows its effect. */
export function useFleetMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: playSuccessHaptic,
    onSettled: () => {
      requestSync();
      return queryClient.invalidateQueries({ queryKey: FLEET_QUERY_KEY });
    },
  });
}
