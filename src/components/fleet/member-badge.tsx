import { Badge } from '@/components/ui/badge';
import type { FleetMember } from '@/lib/api/generated';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function MemberBadge({ member }: { member: FleetMember }) {
  const { t } = useLocale();
  const ownerId = useOrganization()?.ownerId;
  if (member.status === 'invited')
    return <Badge status="info" label={t('fleet.members.invited')} />;
  if (member.userId === ownerId) return <Badge label={t('fleet.roles.owner')} />;
  return member.role === 'admin' && <Badge label={t('fleet.roles.admin')} />;
}
