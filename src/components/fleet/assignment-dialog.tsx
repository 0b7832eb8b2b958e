import { useState } from 'react';

import { MultiSelectDialog } from '@/components/ui/multi-select-dialog';
import type { Option } from '@/components/ui/option';
import { assignVehicle, type AssignVehicleData, unassignVehicle } from '@/lib/api/generated';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';

interface AssignmentDialogProps {
  title: string;
  /** The vehicles of one member, or the members of one vehicle. */
  options: Option<string>[];
  assignedIds: string[];
  buildPath(optionId: string): AssignVehicleData['path'];
  onClose(): void;
}

export function AssignmentDialog({ assignedIds, buildPath, ...props }: AssignmentDialogProps) {
  // A refresh while the dialog is open must not count as the user's change.
  const [initialIds] = useState(assignedIds);
  const mutation = useFleetMutation(async (selectedIds: string[]) => {
    const addedIds = selectedIds.filter((id) => !initialIds.includes(id));
    const removedIds = initialIds.filter((id) => !selectedIds.includes(id));
    for (const id of removedIds) await unassignVehicle({ path: buildPath(id) });
    for (const id of addedIds) await assignVehicle({ path: buildPath(id) });
  });
  return (
    <MultiSelectDialog
      {...props}
      initialValues={initialIds}
      loading={mutation.isPending}
      error={mutation.error}
      onSave={(selectedIds) => mutation.mutate(selectedIds, { onSuccess: props.onClose })}
    />
  );
}
