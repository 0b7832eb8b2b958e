import type { FleetContact } from '@/lib/api/generated';
import { useAccount } from '@/lib/auth/use-account';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { useLocale } from '@/lib/i18n/use-locale';

import { useFleet } from './use-fleet';

export type GetPersonName = (userId: string | null) => string;

export function getMemberName({ name, email }: FleetContact): string {
  return name ?? email;
}

/** The server sets createdBy, so a record that has never synced is the account's own. */
export function getAuthorId(record: RecordMetadata, accountId: string): string | null {
  return record.version === 0 ? accountId : record.createdBy;
}

/** A driver knows only their own name and those of the admins. */
export function usePersonNames(): GetPersonName {
  const { t } = useLocale();
  const account = useAccount();
  const fleet = useFleet();
  const organization = fleet?.organization;
  const people = [...(organization?.admins ?? []), ...(fleet?.members ?? [])];
  const names = new Map(people.map((person) => [person.userId, getMemberName(person)]));
  return (userId) => {
    if (userId === account.id) return organization?.memberName ?? account.email;
    if (userId === null) return t('fleet.formerDriver');
    return (
      names.get(userId) ??
      t(organization?.role === 'admin' ? 'fleet.formerDriver' : 'fleet.colleague')
    );
  };
}
