import { ErrorNotice } from '@/components/ui/error-notice';
import { ErrorState } from '@/components/ui/error-state';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Skeleton } from '@/components/ui/skeleton';
import { useCreditLedger } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';

import { LedgerRow } from './ledger-row';

export function CreditLedger() {
  const { t } = useLocale();
  const ledger = useCreditLedger();
  if (ledger.isPending) return <Skeleton heights={[56, 56, 56]} />;
  if (!ledger.data) return <ErrorState error={ledger.error} onRetry={ledger.refetch} />;

  // An entry posted between two requests shifts the offsets, so pages can overlap.
  const entries = ledger.data.pages.flatMap((page) => page.entries);
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  return (
    <Section title={t('credits.history')} gap="xs">
      <List>
        {uniqueEntries.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
      </List>
      {ledger.isFetchNextPageError && <ErrorNotice error={ledger.error} />}
      {ledger.hasNextPage && (
        <ShowMoreButton loading={ledger.isFetchingNextPage} onPress={ledger.fetchNextPage} />
      )}
    </Section>
  );
}
