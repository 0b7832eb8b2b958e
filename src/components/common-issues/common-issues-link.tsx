import { router } from 'expo-router';

import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { usePaidAction } from '@/lib/research/use-paid-action';

/** Opens the form for a model that is not in the garage. */
export function CommonIssuesLink() {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <List bordered>
      <ListRow
        icon={KIND_ICONS.common_issues}
        title={t('research.kinds.common_issues')}
        trailing={<CreditCostBadge />}
        onPress={() => runPaidAction(() => router.push('/common-issues'))}
      />
    </List>
  );
}
