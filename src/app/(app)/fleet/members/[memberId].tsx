import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';

import { MemberBadge } from '@/components/fleet/member-badge';
import { MemberMenu } from '@/components/fleet/member-menu';
import { MemberVehicles } from '@/components/fleet/member-vehicles';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { PendingInvitationNotice } from '@/components/fleet/pending-invitation-notice';
import { Avatar } from '@/components/ui/avatar';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { getMemberName } from '@/lib/fleet/people';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export default function MemberScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { t } = useLocale();
  const fleet = useAdminFleet();
  const member = fleet?.members.find(({ id }) => id === memberId);
  if (!fleet || !member) return <MissingFleetScreen />;

  const name = getMemberName(member);
  return (
    <Screen
      title={t(`fleet.roles.${member.role}`)}
      actions={<MemberMenu member={member} organization={fleet.organization} />}
    >
      <List bordered>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          titleAccessory={<MemberBadge member={member} />}
          subtitle={member.name && member.email}
        />
        <ListRow
          icon={KeyRound}
          title={t(`fleet.roles.${member.role}`)}
          subtitle={t(`fleet.roleHints.${member.role}`)}
        />
      </List>
      {member.status === 'invited' && <PendingInvitationNotice member={member} />}
      <MemberVehicles member={member} />
    </Screen>
  );
}
