import type { FleetOrganization } from '@/lib/api/generated';
import { fleetSnapshots } from '@/lib/database/schema/fleet';
import { useLocalQuery } from '@/lib/database/use-local-query';

type Fleet = typeof fleetSnapshots.$inferSelect;
type AdminFleet = Fleet & { organization: FleetOrganization };

/** Available offline; null until this device has loaded it once. */
export function useFleet(): Fleet | null {
  return useLocalQuery({
    key: ['fleet'],
    tables: [fleetSnapshots],
    read: (database) => database.select().from(fleetSnapshots).get() ?? null,
  });
}

export function useOrganization(): FleetOrganization | null {
  return useFleet()?.organization ?? null;
}

/** Null unless the account is an admin. Omits the removed members. */
export function useAdminFleet(): AdminFleet | null {
  const fleet = useFleet();
  if (fleet?.organization?.role !== 'admin') return null;
  const members = fleet.members.filter(({ status }) => status !== 'removed');
  return { ...fleet, organization: fleet.organization, members };
}

/** Null unless the account is an admin and the organization's plan is active. */
export function useEditableOrganization(): FleetOrganization | null {
  const organization = useOrganization();
  return organization?.role === 'admin' && !organization.isLapsed ? organization : null;
}
