import type { DriverRow } from '@/lib/api/generated';
import { TextPair } from '~/components/ui/text-pair';

export function MemberCell({ member: { name, email } }: { member: DriverRow }) {
  const title = name ?? email;
  const initials = title.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return (
    <span className="row">
      <span aria-hidden className="avatar" data-status="neutral">
        {initials}
      </span>
      <TextPair title={title} subtitle={name && email} />
    </span>
  );
}
