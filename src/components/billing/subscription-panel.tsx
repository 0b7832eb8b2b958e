import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import type { Subscription } from '@/lib/api/generated';
import { describeRenewal } from '@/lib/billing/describe-renewal';
import { openStorePage } from '@/lib/billing/store-links';
import { useLocale } from '@/lib/i18n/use-locale';

export function SubscriptionPanel({ subscription }: { subscription: Subscription }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <List bordered>
      <ListRow
        icon={subscription.renewalPlan ? BadgeCheck : CalendarClock}
        iconStatus={subscription.renewalPlan ? 'success' : 'warning'}
        title={t(`billing.plans.${subscription.plan}`)}
        subtitle={describeRenewal(subscription, locale)}
      />
      <ListRow
        title={t('billing.manage')}
        trailing={<Icon icon={ArrowUpRight} tone="muted" />}
        onPress={() => openStorePage(subscription.store, 'subscriptions')}
      />
    </List>
  );
}
