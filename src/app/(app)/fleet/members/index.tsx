import { useState } from 'react';

import { InviteButton } from '@/components/fleet/invite-button';
import { LapsedNotice } from '@/components/fleet/lapsed-notice';
import { MemberRow } from '@/components/fleet/member-row';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { VirtualizedList } from '@/components/ui/virtualized-list';
import { getMemberName } from '@/lib/fleet/people';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { matchesSearch, MIN_SEARCHABLE_COUNT } from '@/lib/search';

export default function MembersScreen() {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const fleet = useAdminFleet();
  if (!fleet) return <MissingFleetScreen />;

  const matches = fleet.members
    .filter(({ name, email }) => matchesSearch([name, email], query))
    .sort((first, second) => getMemberName(first).localeCompare(getMemberName(second)));
  return (
    <Screen
      title={t('fleet.members.title')}
      scrollable={false}
      footer={!fleet.organization.isLapsed && <InviteButton />}
    >
      <VirtualizedList
        items={matches}
        renderRow={(member) => <MemberRow member={member} />}
        header={
          <>
            <LapsedNotice />
            {fleet.members.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField initialQuery={query} onSearch={setQuery} />
            )}
            {matches.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
          </>
        }
      />
    </Screen>
  );
}
