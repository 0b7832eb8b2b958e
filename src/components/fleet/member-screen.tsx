import CarFront from 'lucide-react-native/icons/car-front';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { DriverDistance } from '@/components/trips/driver-distance';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { DetailScreen } from '@/components/ui/detail-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import type { FleetMember, FleetOrganization } from '@/lib/api/generated';
import { buildVehicleOption, isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { getMemberName } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import { useVehicles, type Vehicle } from '@/lib/vehicles/use-vehicles';

import { AssignedVehicleTile } from './assigned-vehicle-tile';
import { AssignmentDialog } from './assignment-dialog';
import { IncompleteSyncNotice } from './incomplete-sync-notice';
import { MemberMenu } from './member-menu';
import { PendingInvitationNotice } from './pending-invitation-notice';
import { VanDrawing } from './van-drawing';

const PAGE_SIZE = 8;

interface MemberScreenProps {
  member: FleetMember;
  organization: FleetOrganization;
}

export function MemberScreen({ member, organization }: MemberScreenProps) {
  const { t } = useLocale();
  const [isAssigning, setIsAssigning] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const name = getMemberName(member);
  const isAssigned = ({ id }: Vehicle) => member.vehicleIds.includes(id);
  // A sold vehicle stays listed while it is assigned, so that it can be unassigned.
  const vehicles = useVehicles().filter(
    (vehicle) => isAssigned(vehicle) || (isFleetVehicle(vehicle) && !vehicle.isSold),
  );
  const assignedVehicles = vehicles.filter(isAssigned);
  const columnCount = Math.min(assignedVehicles.length, 2);

  const profile = (
    <>
      <IncompleteSyncNotice />
      <Row gap="md">
        <Avatar name={name} />
        <Column grow>
          <Text role="heading" variant={member.name === null ? 'bodyStrong' : 'title'}>
            {name}
          </Text>
          {member.name !== null && (
            <Text variant="small" tone="muted" selectable>
              {member.email}
            </Text>
          )}
        </Column>
      </Row>
      {member.userId === null ? (
        <PendingInvitationNotice member={member} />
      ) : (
        <DriverDistance driverId={member.userId} />
      )}
    </>
  );
  const assignments = (
    <>
      {assignedVehicles.length > 0 && (
        <Section title={t('fleet.vehicles')}>
          <TileGrid phoneColumnCount={columnCount} tabletColumnCount={columnCount}>
            {assignedVehicles.slice(0, visibleCount).map((vehicle) => (
              <AssignedVehicleTile
                key={vehicle.id}
                vehicle={vehicle}
                layout={columnCount === 1 ? 'wide' : 'tile'}
              />
            ))}
          </TileGrid>
          {assignedVehicles.length > visibleCount && (
            <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
          )}
        </Section>
      )}
      <Notice icon={KeyRound} message={t(`fleet.roleHints.${member.role}`)} />
    </>
  );

  return (
    <DetailScreen
      title={t(`fleet.roles.${member.userId === organization.ownerId ? 'owner' : member.role}`)}
      primary={profile}
      secondary={assignments}
      actions={<MemberMenu member={member} organization={organization} />}
      footer={
        vehicles.length > 0 && (
          <Button
            label={t('fleet.members.assignVehicles')}
            icon={CarFront}
            onPress={() => setIsAssigning(true)}
          />
        )
      }
    >
      {assignedVehicles.length === 0 && (
        <EmptyState
          drawing={<VanDrawing />}
          title={t('fleet.members.noVehicle')}
          description={t(`fleet.members.noVehicleHints.${member.role}`)}
        />
      )}
      {isAssigning && (
        <AssignmentDialog
          title={t('fleet.members.assignVehicles')}
          options={vehicles.map(buildVehicleOption)}
          assignedIds={member.vehicleIds}
          buildPath={(vehicleId) => ({ member_id: member.id, vehicle_id: vehicleId })}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </DetailScreen>
  );
}
