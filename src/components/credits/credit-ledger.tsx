import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCreditLedger } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';

export function CreditLedger() {
  const { t, formatDate } = useLocale();
  const ledger = useCreditLedger();
  if (ledger.isPending) return <Skeleton heights={[56, 56, 56]} />;
  if (ledger.isError) return <ErrorState error={ledger.error} onRetry={ledger.refetch} />;

  const entries = ledger.data.pages.flatMap((page) => page.entries);
  return (
    <Section title={t('credits.history')} gap="xs">
      <List>
        {entries.map(({ id, reason, delta, createdAt }) => (
          <ListRow
            key={id}
            title={t(`credits.reasons.${reason}`)}
            subtitle={formatDate(createdAt, 'dateTime')}
            trailing={
              <Text variant="bodyStrong" tone={delta > 0 ? 'success' : 'default'}>
                {delta > 0 ? `+${delta}` : `−${-delta}`}
              </Text>
            }
          />
        ))}
      </List>
      {ledger.hasNextPage && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          loading={ledger.isFetchingNextPage}
          onPress={ledger.fetchNextPage}
        />
      )}
    </Section>
  );
}
