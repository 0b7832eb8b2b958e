import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { FleetMember } from '@/lib/api/generated';
import { buildVehicleOption, isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';
import { openVehicle } from '@/lib/vehicles/navigation';
import { useVehicles, type Vehicle } from '@/lib/vehicles/use-vehicles';

import { AssignmentDialog } from './assignment-dialog';
import { FleetVehicleRow } from './fleet-vehicle-row';

export function MemberVehicles({ member }: { member: FleetMember }) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isAssigned = ({ id }: Vehicle) => member.vehicleIds.includes(id);
  // A sold vehicle stays listed while it is assigned, so that it can be unassigned.
  const vehicles = useVehicles().filter(
    (vehicle) => isAssigned(vehicle) || (isFleetVehicle(vehicle) && !vehicle.isSold),
  );
  const assignedVehicles = vehicles.filter(isAssigned);
  return (
    <Section title={t('fleet.vehicles')} gap="sm">
      {assignedVehicles.length === 0 && <Text tone="muted">{t('fleet.members.noVehicle')}</Text>}
      <List>
        {assignedVehicles.map((vehicle) => (
          <FleetVehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            onPress={() => openVehicle(vehicle.id)}
          />
        ))}
      </List>
      {vehicles.length > 0 && (
        <Button
          label={t('fleet.members.assignVehicles')}
          icon={CarFront}
          variant="secondary"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <AssignmentDialog
          title={t('fleet.members.assignVehicles')}
          options={vehicles.map(buildVehicleOption)}
          assignedIds={member.vehicleIds}
          buildPath={(vehicleId) => ({ member_id: member.id, vehicle_id: vehicleId })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
