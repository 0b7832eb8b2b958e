import { assignVehicle, type AssignVehicleData, unassignVehicle } from '@/lib/api/generated';

/** The ids are either a member's vehicles or a vehicle's members. Repeating a call is safe. */
export async function saveAssignments(
  currentIds: string[],
  newIds: string[],
  buildPath: (id: string) => AssignVehicleData['path'],
): Promise<void> {
  for (const id of newIds) {
    if (!currentIds.includes(id)) await assignVehicle({ path: buildPath(id) });
  }
  for (const id of currentIds) {
    if (!newIds.includes(id)) await unassignVehicle({ path: buildPath(id) });
  }
}
