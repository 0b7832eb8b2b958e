import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Storefront } from '@/components/billing/storefront';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { SplitLayout } from '@/components/ui/split-layout';
import type { Plan } from '@/lib/api/generated';
import { refreshBillingQueries, useBillingOverview } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';

export default function CreditsScreen() {
  const { t } = useLocale();
  const { plan } = useLocalSearchParams<{ plan?: Plan }>();
  const queryClient = useQueryClient();
  const overview = useBillingOverview();
  return (
    <Screen
      title={t('credits.title')}
      width="wide"
      onRefresh={() => refreshBillingQueries(queryClient)}
    >
      {overview.isPending && (
        <SplitLayout
          primary={<Skeleton heights={[160, 56, 56, 56]} />}
          secondary={<Skeleton heights={[220, 132]} />}
        />
      )}
      {overview.isLoadingError && <ErrorState error={overview.error} onRetry={overview.refetch} />}
      {overview.data && <Storefront {...overview.data} suggestedPlan={plan} />}
    </Screen>
  );
}
