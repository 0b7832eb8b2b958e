import { useLocalSearchParams } from 'expo-router';

import { MemberScreen } from '@/components/fleet/member-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useAdminFleet } from '@/lib/fleet/use-fleet';

export default function FleetMemberScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const fleet = useAdminFleet();
  const member = fleet?.members.find(({ id }) => id === memberId);
  if (!fleet || !member) return <MissingFleetScreen />;
  return <MemberScreen member={member} organization={fleet.organization} />;
}
