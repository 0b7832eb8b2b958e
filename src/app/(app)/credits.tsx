import { useQueryClient } from '@tanstack/react-query';

import { Storefront } from '@/components/billing/storefront';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { refreshBillingQueries, useBillingOverview } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';

export default function CreditsScreen() {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const overview = useBillingOverview();
  return (
    <Screen
      title={t('credits.title')}
      width="wide"
      onRefresh={() => refreshBillingQueries(queryClient)}
    >
      {overview.isPending && <Skeleton heights={[160, 56, 56, 56, 220]} />}
      {overview.isLoadingError && <ErrorState error={overview.error} onRetry={overview.refetch} />}
      {overview.data && <Storefront {...overview.data} />}
    </Screen>
  );
}
