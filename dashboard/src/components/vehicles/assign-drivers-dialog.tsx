import { useForm } from 'react-hook-form';

import type { VehicleRow } from '@/lib/api/generated';
import { saveAssignments } from '@/lib/fleet/assignments';
import { getIds } from '@/lib/ids';
import { PickerField } from '~/components/picker/picker-field';
import { FormDialog } from '~/components/ui/form-dialog';
import { useLocale } from '~/lib/preferences';

import { VehicleHeading } from './vehicle-heading';

export function AssignDriversDialog({ row, onClose }: { row: VehicleRow; onClose(): void }) {
  const { t } = useLocale();
  const form = useForm({ defaultValues: { memberIds: getIds(row.drivers) } });
  const buildPath = (memberId: string) => ({ member_id: memberId, vehicle_id: row.id });

  return (
    <FormDialog
      title={t('fleet.members.assignDrivers')}
      form={form}
      onSave={({ memberIds }) => saveAssignments(getIds(row.drivers), memberIds, buildPath)}
      onClose={onClose}
    >
      <VehicleHeading vehicle={row.vehicle} />
      <PickerField
        control={form.control}
        name="memberIds"
        source="drivers"
        label={t('fleet.members.title')}
      />
    </FormDialog>
  );
}
