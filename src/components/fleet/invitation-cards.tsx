import { useFleet } from '@/lib/fleet/use-fleet';

import { InvitationCard } from './invitation-card';

export function InvitationCards() {
  return useFleet()?.invitations.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
