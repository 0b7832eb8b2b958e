import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { FleetMember } from '@/lib/api/generated';
import { getMemberName } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';

import { AssignmentDialog } from './assignment-dialog';

interface VehicleDriversRowProps {
  vehicleId: string;
  members: FleetMember[];
}

export function VehicleDriversRow({ vehicleId, members }: VehicleDriversRowProps) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const drivers = members.filter(({ vehicleIds }) => vehicleIds.includes(vehicleId));
  return (
    <>
      <ListRow
        icon={Users}
        title={t('fleet.members.title')}
        subtitle={drivers.map(getMemberName).join(', ') || t('fleet.members.noDriver')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AssignmentDialog
          title={t('fleet.members.assignDrivers')}
          options={members.map((member) => ({ value: member.id, label: getMemberName(member) }))}
          assignedIds={drivers.map(({ id }) => id)}
          buildPath={(memberId) => ({ member_id: memberId, vehicle_id: vehicleId })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
