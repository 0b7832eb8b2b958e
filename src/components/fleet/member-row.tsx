import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import type { FleetMember } from '@/lib/api/generated';
import { formatVehicleNames, useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { getMemberName } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';

import { MemberBadge } from './member-badge';

export function MemberRow({ member }: { member: FleetMember }) {
  const { t } = useLocale();
  const name = getMemberName(member);
  const vehicles = useFleetVehicles().filter(({ id }) => member.vehicleIds.includes(id));
  const vehicleText = formatVehicleNames(vehicles, t);
  const emptyText = t(
    member.role === 'admin' ? 'fleet.members.allVehicles' : 'fleet.members.noVehicle',
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      titleAccessory={<MemberBadge member={member} />}
      subtitle={vehicleText || emptyText}
      trailing={vehicles[0] && <VehicleThumbnail vehicle={vehicles[0]} />}
      onPress={() => router.navigate(`/fleet/members/${member.id}`)}
    />
  );
}
