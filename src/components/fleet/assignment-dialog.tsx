import { useState } from 'react';

import { MultiSelectDialog } from '@/components/ui/multi-select-dialog';
import type { Option } from '@/components/ui/option';
import type { AssignVehicleData } from '@/lib/api/generated';
import { saveAssignments } from '@/lib/fleet/assignments';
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
  const mutation = useFleetMutation((selectedIds: string[]) =>
    saveAssignments(initialIds, selectedIds, buildPath),
  );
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
